import { applianceTable } from '../database/applianceTable';
import { countFreeSlots } from '../domain/entitlement';
import { FreeLimitError } from '../domain/errors';
import type { ServiceContext } from './serviceContext';

/** Call it under the write lock, before committing `addedCount` new appliances. */
export async function assertFreeSlots(context: ServiceContext, addedCount: number): Promise<void> {
  const applianceCount = await applianceTable.countRows(context.database);
  if (addedCount > countFreeSlots(applianceCount, context.unlockService.isUnlocked())) {
    throw new FreeLimitError(applianceCount + addedCount);
  }
}
