import { z } from 'zod';
import { MAX_LEAD_DAYS, MAX_NAME_LENGTH, MAX_REPEAT_EVERY } from '../../constants/limits';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  idSchema,
  makeOptional,
  timeOfDaySchema,
} from './fields';

const LEAD_DAYS_MESSAGE = `Enter a number from 0 to ${MAX_LEAD_DAYS}`;

const reminderFieldsSchema = z.object({
  kind: z.enum(['filter', 'maintenance', 'warranty', 'custom']),
  title: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a title'),
  /** The day of the notification. For a warranty reminder, `leadDays` is already subtracted. */
  dueDate: calendarDateSchema,
  timeOfDay: timeOfDaySchema,
  repeatUnit: z.enum(['none', 'days', 'months']),
  /** Ignored when `repeatUnit` is `none`. */
  repeatEvery: z.int('Enter a whole number'),
  leadDays: z
    .int(LEAD_DAYS_MESSAGE)
    .min(0, LEAD_DAYS_MESSAGE)
    .max(MAX_LEAD_DAYS, LEAD_DAYS_MESSAGE),
  state: z.enum(['active', 'done', 'off']),
});

export type ReminderInput = z.output<typeof reminderFieldsSchema>;

function validateRepeat({ repeatUnit, repeatEvery }: ReminderInput, context: z.RefinementCtx) {
  if (repeatUnit !== 'none' && (repeatEvery < 1 || repeatEvery > MAX_REPEAT_EVERY[repeatUnit])) {
    context.addIssue({
      code: 'custom',
      path: ['repeatEvery'],
      message: `Enter a number from 1 to ${MAX_REPEAT_EVERY[repeatUnit]}`,
    });
  }
}

/** The fields that a user enters. */
export const reminderInputSchema = reminderFieldsSchema.superRefine(validateRepeat);

export const reminderSchema = z
  .object({
    id: idSchema,
    applianceId: idSchema,
    ...reminderFieldsSchema.shape,
    /** Part of the stored format, and always `null`: a notification's id derives from `id`. */
    notificationId: makeOptional(z.string()),
  })
  .superRefine(validateRepeat);

export type Reminder = z.output<typeof reminderSchema>;
