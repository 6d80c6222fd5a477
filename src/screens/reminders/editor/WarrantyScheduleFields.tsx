import { useWatch } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FieldRow } from '../../../components/forms/FieldRow';
import { TextField } from '../../../components/forms/TextField';
import type { CalendarDate } from '../../../domain/dates/calendarDate';
import { formatCalendarDate } from '../../../domain/dates/dateFormat';
import { reminderInputSchema, type Reminder } from '../../../domain/records/reminder';
import { resolveWarrantyDueDate } from '../../../domain/reminders';
import { useAppStore } from '../../../hooks/appContext';
import { OverdueNotice } from './OverdueNotice';
import { parseWholeNumber, type ReminderFormState } from './reminderFormSchema';

interface WarrantyScheduleFieldsProps {
  form: ReminderFormState;
  expiry: CalendarDate;
  storedReminder: Reminder | null;
}

/** Takes the lead days, and names the day on which saving would schedule the reminder. */
export function WarrantyScheduleFields({
  form,
  expiry,
  storedReminder,
}: WarrantyScheduleFieldsProps) {
  const now = useAppStore(state => state.now);
  const [leadDaysText, timeOfDay] = useWatch({
    control: form.control,
    name: ['leadDays', 'timeOfDay'],
  });
  const leadDays = reminderInputSchema.shape.leadDays.safeParse(
    parseWholeNumber(leadDaysText),
  ).data;
  const dueDate =
    leadDays === undefined
      ? null
      : resolveWarrantyDueDate(expiry, { leadDays, timeOfDay }, storedReminder, now);

  return (
    <>
      <FieldRow>
        <TextField form={form} name="leadDays" label="Days before it ends" kind="integer" />
        <DateTimeField form={form} name="timeOfDay" label="Time" mode="time" />
      </FieldRow>
      <AppText variant="secondary">
        The warranty’s last day is {formatCalendarDate(expiry)}.
        {dueDate && ` The reminder is set for ${formatCalendarDate(dueDate)}.`}
      </AppText>
      {dueDate && <OverdueNotice form={form} dueDate={dueDate} />}
    </>
  );
}
