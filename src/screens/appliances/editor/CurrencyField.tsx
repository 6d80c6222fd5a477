import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { PickerField } from '../../../components/forms/PickerField';
import { CurrencySheet } from '../../../components/sheets/CurrencySheet';
import { formatAmountInput } from '../../../domain/money/amountFormat';
import { parseAmount } from '../../../domain/money/amountParser';
import {
  getFractionDigitCount,
  isRoundedByRescale,
  rescaleAmount,
} from '../../../domain/money/currencies';
import type { Appliance } from '../../../domain/records/appliance';
import { formatCount } from '../../../domain/textFormat';
import { useAdapters, useServices } from '../../../hooks/appContext';
import { useAction } from '../../../hooks/useAction';
import type { ApplianceFormState } from './applianceFormSchema';

interface CurrencyFieldProps {
  form: ApplianceFormState;
  editedAppliance: Appliance | null;
}

/** Changing the currency keeps the price and costs as typed, and asks before rounding any. */
export function CurrencyField({ form, editedAppliance }: CurrencyFieldProps) {
  const { applianceService } = useServices();
  const { dialogs } = useAdapters();
  const currency = useWatch({ control: form.control, name: 'currency' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function confirmRounding(priceMinor: number | null, newCurrency: string): Promise<boolean> {
    const roundedCostCount = editedAppliance
      ? await applianceService.countRoundedCosts(editedAppliance, newCurrency)
      : 0;
    const roundedCount =
      roundedCostCount + Number(isRoundedByRescale(priceMinor ?? 0, currency, newCurrency));
    return (
      roundedCount === 0 ||
      dialogs.requestConfirmation({
        title: `Change to ${newCurrency}?`,
        message: `${newCurrency} has ${getFractionDigitCount(newCurrency) || 'no'} decimals, so ${formatCount(roundedCount, 'amount')} for this appliance will be rounded when you save.`,
        confirmLabel: 'Change and round',
      })
    );
  }

  async function changeCurrency(newCurrency: string) {
    const price = parseAmount(form.getValues('price'), currency);
    const priceMinor = price.isValid ? price.amountMinor : null;
    if (await confirmRounding(priceMinor, newCurrency)) {
      form.setValue('currency', newCurrency, { shouldDirty: true });
      if (priceMinor !== null) {
        const rescaledPrice = rescaleAmount(priceMinor, currency, newCurrency);
        form.setValue('price', formatAmountInput(rescaledPrice, newCurrency), {
          shouldDirty: true,
        });
      }
      await form.trigger('price');
    }
  }

  const changeAction = useAction(
    (newCurrency: string) => changeCurrency(newCurrency).finally(() => setIsSheetVisible(false)),
    { failureMessage: 'Couldn’t change the currency. Try again.', failureDisplay: 'inline' },
  );

  return (
    <>
      <PickerField
        label="Currency"
        valueText={currency}
        error={changeAction.failure?.message}
        onPress={() => setIsSheetVisible(true)}
      />
      <CurrencySheet
        isVisible={isSheetVisible}
        subtitle="Amounts stay as you typed them. Nothing is converted."
        selectedCurrency={currency}
        onSelect={changeAction.run}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
