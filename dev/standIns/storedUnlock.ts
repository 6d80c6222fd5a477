import { UNLOCK_PRODUCT_ID } from '../../src/constants/store';
import type { Entitlement } from '../../src/domain/entitlement';
import type { Clock } from '../../src/platform/clock';
import type { KeyValueStore } from '../../src/platform/keyValueStore';

/** Stores the entitlement that an earlier purchase would have cached. */
export function storeUnlock(keyValueStore: KeyValueStore, clock: Clock): void {
  const entitlement: Entitlement = {
    unlocked: true,
    productId: UNLOCK_PRODUCT_ID,
    unlockedAt: new Date(clock.getTimestamp()).toISOString(),
  };
  keyValueStore.setString('entitlement', JSON.stringify(entitlement));
}
