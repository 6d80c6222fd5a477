import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { CalendarDate } from '../../../domain/dates/calendarDate';
import { formatAmountInput } from '../../../domain/money/amountFormat';
import { readAmountField } from '../../../domain/money/amountSchema';
import { applianceInputSchema, type Appliance } from '../../../domain/records/appliance';
import type { Reminder } from '../../../domain/records/reminder';
import { canRemindOfWarranty } from '../../../domain/warranty';

function readPrice(values: { price: string; currency: string }, context: z.RefinementCtx) {
  return readAmountField(
    { text: values.price, currency: values.currency, fieldName: 'price' },
    context,
  );
}

export const applianceFormSchema = applianceInputSchema
  .omit({ priceMinor: true })
  .extend({ price: z.string(), isWarrantyReminderEnabled: z.boolean() })
  // A transform is skipped while any field is invalid, so the refinement reports the price.
  .superRefine((values, context) => {
    readPrice(values, context);
  })
  .transform((values, context) => ({ ...values, priceMinor: readPrice(values, context) }));

interface DefaultValueSources {
  appliance: Appliance | null;
  /** The appliance is the template of a new one, which has its own serial. */
  isDuplicate: boolean;
  warrantyReminders: Reminder[];
  defaultCurrency: string;
  today: CalendarDate;
}

export function createFormValues(sources: DefaultValueSources) {
  const { appliance, isDuplicate, warrantyReminders, today } = sources;
  const currency = appliance?.currency ?? sources.defaultCurrency;
  const warrantyExpiry = appliance?.warrantyExpiry ?? null;
  const isFirstReminderOffer = isDuplicate || !canRemindOfWarranty(warrantyExpiry, today);

  return {
    name: appliance?.name ?? '',
    category: appliance?.category ?? null,
    brand: appliance?.brand ?? '',
    room: appliance?.room ?? '',
    model: appliance?.model ?? '',
    serial: (!isDuplicate && appliance?.serial) || '',
    retailer: appliance?.retailer ?? '',
    purchaseDate: appliance?.purchaseDate ?? null,
    price: formatAmountInput(appliance?.priceMinor ?? null, currency),
    currency,
    installDate: appliance?.installDate ?? null,
    warrantyExpiry,
    isWarrantyReminderEnabled:
      isFirstReminderOffer || warrantyReminders.some(({ state }) => state === 'active'),
    notes: appliance?.notes ?? '',
  };
}

type ApplianceFormValues = ReturnType<typeof createFormValues>;
export type ApplianceFormOutput = z.output<typeof applianceFormSchema>;
export type ApplianceFormState = UseFormReturn<ApplianceFormValues, unknown, ApplianceFormOutput>;
