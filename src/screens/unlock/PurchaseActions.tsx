import { View } from 'react-native';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Notice } from '../../components/Notice';
import { STORE_MESSAGES } from './storeMessages';
import { usePurchase, type PurchaseState } from './usePurchase';

function BuyButton({ purchase }: { purchase: PurchaseState }) {
  const { price, isPriceLoading, reloadPrice, buyAction, restoreAction } = purchase;

  if (price === undefined) {
    return (
      <ActionButton
        label={isPriceLoading ? 'Getting the price…' : 'Try again'}
        isBusy={isPriceLoading}
        onPress={reloadPrice}
      />
    );
  }
  return (
    <ActionButton
      label={buyAction.isRunning ? 'Purchasing…' : `Buy for ${price}`}
      isBusy={buyAction.isRunning}
      isDisabled={restoreAction.isRunning}
      onPress={buyAction.run}
    />
  );
}

interface PurchaseActionsProps {
  isUnlocked: boolean;
  onDone(): void;
}

export function PurchaseActions({ isUnlocked, onDone }: PurchaseActionsProps) {
  const purchase = usePurchase();
  const { status, buyAction, restoreAction } = purchase;

  return (
    <>
      {status !== null && status !== 'owned' && <Notice {...STORE_MESSAGES[status]} />}
      <View>
        {isUnlocked ? (
          <ActionButton label="Done" onPress={onDone} />
        ) : (
          <BuyButton purchase={purchase} />
        )}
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
