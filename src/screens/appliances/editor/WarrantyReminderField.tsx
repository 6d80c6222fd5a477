import { useWatch } from 'react-hook-form';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatCalendarDate, formatTimeOfDay } from '../../../domain/dates/dateFormat';
import type { Appliance } from '../../../domain/records/appliance';
import type { Reminder } from '../../../domain/records/reminder';
import { formatCount } from '../../../domain/textFormat';
import { canRemindOfWarranty } from '../../../domain/warranty';
import { planWarrantyReminders } from '../../../domain/warrantyReminders';
import { useAppStore } from '../../../hooks/appContext';
import type { ApplianceFormState } from './applianceFormSchema';

interface WarrantyReminderFieldProps {
  form: ApplianceFormState;
  editedAppliance: Appliance | null;
  reminders: Reminder[];
}

/** Offers the warranty reminder, and names the day on which saving would schedule it. */
export function WarrantyReminderField({
  form,
  editedAppliance,
  reminders,
}: WarrantyReminderFieldProps) {
  const now = useAppStore(state => state.now);
  const defaultReminderTime = useAppStore(state => state.settings.defaultReminderTime);
  const [expiry, isEnabled] = useWatch({
    control: form.control,
    name: ['warrantyExpiry', 'isWarrantyReminderEnabled'],
  });
  const reminder = planWarrantyReminders({
    applianceId: editedAppliance?.id ?? '',
    previousExpiry: editedAppliance?.warrantyExpiry ?? null,
    expiry,
    reminders,
    isReminderEnabled: true,
    defaultReminderTime,
    now,
  }).find(({ state }) => state === 'active');

  if (!reminder || !canRemindOfWarranty(expiry, now.date)) {
    return null;
  }
  return (
    <SwitchRow
      label={
        reminder.dueDate === expiry
          ? 'Remind me on the last day'
          : `Remind me ${formatCount(reminder.leadDays, 'day')} before`
      }
      description={`${formatCalendarDate(reminder.dueDate)} at ${formatTimeOfDay(reminder.timeOfDay)}`}
      value={isEnabled}
      onChange={value => form.setValue('isWarrantyReminderEnabled', value, { shouldDirty: true })}
    />
  );
}
