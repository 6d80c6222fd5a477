import { UNLOCK_PRODUCT_ID } from '../constants/store';
import { entitlementSchema } from '../domain/entitlement';
import type { ServiceAdapters } from '../platform/adapters';
import type { StoreStatus } from '../platform/billing';
import type { ChangeNotifier } from './changeNotifier';
import { createStoredValue } from './storedValue';

export function createUnlockService(adapters: ServiceAdapters, changeNotifier: ChangeNotifier) {
  const { billing, clock, logger } = adapters;
  const entitlement = createStoredValue(adapters, {
    key: 'entitlement',
    schema: entitlementSchema,
    defaultValue: { unlocked: false, productId: UNLOCK_PRODUCT_ID, unlockedAt: null },
    onChange: changeNotifier.notifyChange,
  });

  const isUnlocked = () => entitlement.getValue().unlocked;

  function setUnlocked(unlocked: boolean): void {
    if (unlocked !== isUnlocked()) {
      const unlockedAt = unlocked ? new Date(clock.getTimestamp()).toISOString() : null;
      entitlement.updateValue({ unlocked, productId: UNLOCK_PRODUCT_ID, unlockedAt });
    }
  }

  /** Every status other than `owned` and `revoked` keeps the cached entitlement. */
  function applyStatus(status: StoreStatus): StoreStatus {
    if (status === 'owned' || status === 'revoked') {
      setUnlocked(status === 'owned');
    }
    return status;
  }

  return {
    isUnlocked,
    getProduct: () => billing.getProduct(),
    buyUnlock: async () => applyStatus(await billing.buy()),
    refreshEntitlement: async () => applyStatus(await billing.isUnlocked()),

    async restorePurchase(): Promise<StoreStatus> {
      const status = applyStatus(await billing.restore());
      if (status === 'notOwned') {
        setUnlocked(false);
      }
      return status;
    },

    /** Applies approvals and revocations until the returned function is called. */
    observeStore(): () => void {
      return billing.subscribeToStatus(status => {
        try {
          applyStatus(status);
        } catch (error) {
          logger.logError(`Caching the store status ${status} failed`, error);
        }
      });
    },
  };
}
