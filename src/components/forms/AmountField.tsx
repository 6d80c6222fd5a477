import { useController, type FieldValues } from 'react-hook-form';
import { formatAmountInput, getCurrencySymbol } from '../../domain/money/amountFormat';
import { parseAmount } from '../../domain/money/amountParser';
import type { FieldProps } from './fieldProps';
import { TextField } from './TextField';

interface AmountFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output,
  string
> {
  currency: string;
}

/** Holds the amount as text. Leaving the field shows how the text was read, or its error. */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  ...fieldProps
}: AmountFieldProps<Values, Output>) {
  const { form, name } = fieldProps;
  const { field } = useController({ control: form.control, name });

  function reformatAmount() {
    const result = parseAmount(field.value, currency);
    if (result.isValid) {
      field.onChange(formatAmountInput(result.amountMinor, currency));
    }
    form.trigger(name);
  }

  return (
    <TextField
      {...fieldProps}
      kind="decimal"
      prefix={getCurrencySymbol(currency)}
      onFocusChange={isFocused => !isFocused && reformatAmount()}
    />
  );
}
