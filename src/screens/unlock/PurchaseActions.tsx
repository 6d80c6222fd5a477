import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/appContext';
import { showConfirmationToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';
import { useInitialData } from '../../hooks/useServiceQuery';
import type { StoreStatus } from '../../platform/billing';
import { STORE_MESSAGES } from './storeMessages';

const ACTION_OPTIONS = {
  failureMessage: 'Couldn’t save the purchase on this phone. Tap Restore purchase.',
};

interface PurchaseActionsProps {
  isUnlocked: boolean;
  onDone(): void;
}

export function PurchaseActions({ isUnlocked, onDone }: PurchaseActionsProps) {
  const { unlockService } = useServices();
  const productQuery = useInitialData(unlockService.getProduct, undefined);
  const [lastStatus, setLastStatus] = useState<StoreStatus | null>(null);

  const buyAction = useAction(async () => {
    setLastStatus(null);
    setLastStatus(await unlockService.buyUnlock());
  }, ACTION_OPTIONS);

  const restoreAction = useAction(async () => {
    setLastStatus(null);
    const status = await unlockService.restorePurchase();
    setLastStatus(status);
    if (status === 'owned') {
      showConfirmationToast('Purchase restored');
    }
  }, ACTION_OPTIONS);

  function retryProductLookup() {
    setLastStatus(null);
    productQuery.retry();
  }

  function renderMainButton() {
    if (isUnlocked) {
      return <ActionButton label="Done" onPress={onDone} />;
    }
    if (productQuery.data) {
      return (
        <ActionButton
          label={buyAction.isRunning ? 'Purchasing…' : `Buy for ${productQuery.data.price}`}
          isBusy={buyAction.isRunning}
          isDisabled={restoreAction.isRunning}
          onPress={buyAction.run}
        />
      );
    }
    const isLoading = productQuery.status === 'loading';
    return (
      <ActionButton
        label={isLoading ? 'Getting the price…' : 'Try again'}
        isBusy={isLoading}
        onPress={retryProductLookup}
      />
    );
  }

  const isPriceUnavailable = !isUnlocked && productQuery.status !== 'loading' && !productQuery.data;
  const shownStatus = lastStatus ?? (isPriceUnavailable ? 'unavailable' : null);
  const isApproved = isUnlocked && shownStatus === 'pending';

  return (
    <>
      {shownStatus !== null && shownStatus !== 'owned' && !isApproved && (
        <Notice {...STORE_MESSAGES[shownStatus]} />
      )}
      <View>
        {renderMainButton()}
        <ActionButton
          label="Restore purchase"
          variant="text"
          isBusy={restoreAction.isRunning}
          isDisabled={buyAction.isRunning}
          onPress={restoreAction.run}
        />
      </View>
    </>
  );
}
