import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { DEFAULT_LEAD_DAYS } from '../../../constants/limits';
import {
  addCalendarDays,
  type CalendarDate,
  type TimeOfDay,
} from '../../../domain/dates/calendarDate';
import { reminderInputSchema, type Reminder } from '../../../domain/records/reminder';

const DEFAULT_REPEAT_EVERY = 3;

interface DefaultValueSources {
  reminder: Reminder | null;
  applianceId: string | undefined;
  defaultReminderTime: TimeOfDay;
  today: CalendarDate;
}

export function createFormValues(sources: DefaultValueSources) {
  const { reminder, applianceId = '', defaultReminderTime, today } = sources;
  const isRecurring = reminder !== null && reminder.repeatUnit !== 'none';

  return {
    applianceId,
    kind: reminder?.kind ?? 'filter',
    title: reminder?.title ?? '',
    dueDate: reminder?.dueDate ?? addCalendarDays(today, 1),
    timeOfDay: reminder?.timeOfDay ?? defaultReminderTime,
    repeatUnit: reminder?.repeatUnit ?? 'none',
    repeatEvery: String(isRecurring ? reminder.repeatEvery : DEFAULT_REPEAT_EVERY),
    leadDays: String(reminder?.kind === 'warranty' ? reminder.leadDays : DEFAULT_LEAD_DAYS),
    state: reminder?.state ?? 'active',
  };
}

type ReminderFormValues = ReturnType<typeof createFormValues>;

/** Returns `NaN`, which the schema rejects, unless `text` is a whole number. */
export function parseWholeNumber(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** Ignores the text of the number fields that the chosen kind and repeat unit hide. */
function convertFormValues(values: ReminderFormValues) {
  const isWarranty = values.kind === 'warranty';
  const repeatUnit = isWarranty ? 'none' : values.repeatUnit;
  return {
    ...values,
    repeatUnit,
    repeatEvery: repeatUnit === 'none' ? 0 : parseWholeNumber(values.repeatEvery),
    leadDays: isWarranty ? parseWholeNumber(values.leadDays) : 0,
  };
}

export const reminderFormSchema = z.preprocess(
  convertFormValues,
  reminderInputSchema.safeExtend({ applianceId: z.string().min(1, 'Choose an appliance') }),
);

export type ReminderFormOutput = z.output<typeof reminderFormSchema>;
export type ReminderFormState = UseFormReturn<ReminderFormValues, unknown, ReminderFormOutput>;
