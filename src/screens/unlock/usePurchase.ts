import { useState } from 'react';
import { useAppStore, useServices } from '../../hooks/appContext';
import { showConfirmationToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';
import { useInitialData } from '../../hooks/useServiceQuery';
import type { StoreStatus } from '../../platform/billing';

const ACTION_OPTIONS = {
  failureMessage: 'Couldn’t save the purchase on this phone. Tap Restore purchase.',
};

interface StoreAnswer {
  status: StoreStatus;
  /** The entitlement right after the answer. A later change makes the answer obsolete. */
  isUnlocked: boolean;
}

/** The price lookup, the Buy and Restore actions, and the store status to report. */
export function usePurchase() {
  const { unlockService } = useServices();
  const isUnlocked = useAppStore(state => state.isUnlocked);
  const productQuery = useInitialData(unlockService.getProduct, undefined);
  const [answer, setAnswer] = useState<StoreAnswer | null>(null);

  async function requestStatus(callStore: () => Promise<StoreStatus>): Promise<StoreStatus> {
    setAnswer(null);
    const status = await callStore();
    setAnswer({ status, isUnlocked: unlockService.isUnlocked() });
    return status;
  }

  const buyAction = useAction(() => requestStatus(unlockService.buyUnlock), ACTION_OPTIONS);

  const restoreAction = useAction(async () => {
    if ((await requestStatus(unlockService.restorePurchase)) === 'owned') {
      showConfirmationToast('Purchase restored');
    }
  }, ACTION_OPTIONS);

  function reloadPrice() {
    setAnswer(null);
    productQuery.retry();
  }

  const price = productQuery.data?.price;
  const isPriceLoading = productQuery.status === 'loading';

  function getStatus(): StoreStatus | null {
    if (answer?.isUnlocked === isUnlocked) {
      return answer.status;
    }
    return !isUnlocked && !isPriceLoading && price === undefined ? 'unavailable' : null;
  }

  return { price, isPriceLoading, reloadPrice, buyAction, restoreAction, status: getStatus() };
}

export type PurchaseState = ReturnType<typeof usePurchase>;
