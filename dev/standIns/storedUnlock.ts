import { UNLOCK_PRODUCT_ID } from '../../src/constants/store';
import type { Entitlement } from '../../src/domain/entitlement';
import type { Clock } from '../../src/platform/clock';
import type { KeyValueStore } from '../../src/platform/keyValueStore';

const ENTITLEMENT_KEY = 'entitlement';

/** Stores the entitlement that the app would have cached in an earlier launch. */
export function storeUnlock(keyValueStore: KeyValueStore, clock: Clock, isUnlocked = true): void {
  const entitlement: Entitlement = {
    unlocked: isUnlocked,
    productId: UNLOCK_PRODUCT_ID,
    unlockedAt: isUnlocked ? new Date(clock.getTimestamp()).toISOString() : null,
  };
  keyValueStore.setString(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}

export function isUnlockStored(keyValueStore: KeyValueStore): boolean {
  return JSON.parse(keyValueStore.getString(ENTITLEMENT_KEY) ?? '{}').unlocked === true;
}
