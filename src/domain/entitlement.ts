import { z } from 'zod';
import { FREE_APPLIANCE_LIMIT } from '../constants/limits';
import { timestampSchema } from './records/fields';

export const entitlementSchema = z.object({
  unlocked: z.boolean(),
  productId: z.string(),
  unlockedAt: timestampSchema.nullable(),
});

export type Entitlement = z.output<typeof entitlementSchema>;

/** The number of appliances that can still be added. */
export function countFreeSlots(applianceCount: number, isUnlocked: boolean): number {
  return isUnlocked ? Infinity : Math.max(0, FREE_APPLIANCE_LIMIT - applianceCount);
}
