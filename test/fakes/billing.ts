import { createEmitter } from '../../dev/standIns/emitter';
import type { StoreStatus } from '../../src/platform/billing';

interface BillingState {
  /** Whether the store account owns the product. */
  isOwned: boolean;
  /** While `false`, there is no product and every call answers `unavailable`. */
  isAvailable: boolean;
  price: string;
  buyCount: number;
}

/** By default a purchase succeeds, and the other calls report `state.isOwned`. */
export function createFakeBilling(isOwned: boolean) {
  const state: BillingState = { isOwned, isAvailable: true, price: '$7.99', buyCount: 0 };
  const statusEmitter = createEmitter<StoreStatus>();
  let nextAnswer: StoreStatus | Promise<StoreStatus> | null = null;

  function recordStatus(status: StoreStatus): StoreStatus {
    if (status === 'owned' || status === 'notOwned' || status === 'revoked') {
      state.isOwned = status === 'owned';
    }
    return status;
  }

  function getOwnership(): StoreStatus {
    return state.isOwned ? 'owned' : 'notOwned';
  }

  async function takeAnswer(defaultAnswer: StoreStatus): Promise<StoreStatus> {
    const answer = nextAnswer ?? (state.isAvailable ? defaultAnswer : 'unavailable');
    nextAnswer = null;
    return recordStatus(await answer);
  }

  return {
    state,
    getProduct: async () => (state.isAvailable ? { price: state.price } : null),
    restore: () => takeAnswer(getOwnership()),
    isUnlocked: async (): Promise<StoreStatus> =>
      state.isAvailable ? getOwnership() : 'unavailable',
    subscribeToStatus: statusEmitter.subscribe,
    emitStatus: (status: StoreStatus) => statusEmitter.emit(recordStatus(status)),

    buy(): Promise<StoreStatus> {
      state.buyCount += 1;
      return takeAnswer('owned');
    },

    /** Sets the answer to the next `buy` or `restore`. A promise delays it. */
    setNextAnswer(answer: StoreStatus | Promise<StoreStatus>): void {
      nextAnswer = answer;
    },
  };
}
