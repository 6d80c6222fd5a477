import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { formatAmountInput } from '../../domain/money/amountFormat';
import { readAmountField } from '../../domain/money/amountSchema';
import {
  serviceEventInputSchema,
  type ServiceEvent,
  type ServiceEventInput,
} from '../../domain/records/serviceEvent';

export function createEventFormSchema(currency: string) {
  const readCost = (text: string, context: z.RefinementCtx) =>
    readAmountField({ text, currency, fieldName: 'cost' }, context);

  return (
    serviceEventInputSchema
      .omit({ costMinor: true })
      .extend({ cost: z.string() })
      // A transform is skipped while any field is invalid, so the refinement reports the cost.
      .superRefine(({ cost }, context) => {
        readCost(cost, context);
      })
      .transform(({ cost, ...values }, context) => ({
        ...values,
        costMinor: readCost(cost, context),
      }))
  );
}

export function createEventFormValues(
  event: ServiceEvent | null,
  currency: string,
  today: CalendarDate,
) {
  return {
    type: event?.type ?? 'maintenance',
    title: event?.title ?? '',
    date: event?.date ?? today,
    cost: formatAmountInput(event?.costMinor ?? null, currency),
    reminderId: event?.reminderId ?? null,
    partsUsed: event?.partsUsed ?? '',
    technician: event?.technician ?? '',
    notes: event?.notes ?? '',
  };
}

type EventFormValues = ReturnType<typeof createEventFormValues>;
export type EventFormState = UseFormReturn<EventFormValues, unknown, ServiceEventInput>;
