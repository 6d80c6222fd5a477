import type { z } from 'zod';
import { parseAmount } from './amountParser';

interface AmountText {
  text: string;
  currency: string;
  /** The form field that shows the error. */
  fieldName: string;
}

/** Reads an amount inside a zod refinement or transform. Unreadable text adds an issue. */
export function readAmountField(
  { text, currency, fieldName }: AmountText,
  context: z.RefinementCtx,
) {
  const result = parseAmount(text, currency);
  if (!result.isValid) {
    context.addIssue({ code: 'custom', path: [fieldName], message: result.userMessage });
    return null;
  }
  return result.amountMinor;
}
