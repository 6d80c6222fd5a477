import { createContext, use } from 'react';
import type { Appliance } from '../domain/records/appliance';

export const DetailApplianceContext = createContext<Appliance | null>(null);

/** Returns the appliance of the detail screen that contains the calling tab. */
export function useDetailAppliance(): Appliance {
  const appliance = use(DetailApplianceContext);
  if (appliance === null) {
    throw new Error('DetailApplianceContext has no provider above this component');
  }
  return appliance;
}
