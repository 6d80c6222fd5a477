import { useWatch } from 'react-hook-form';
import { Notice } from '../../../components/Notice';
import type { CalendarDate } from '../../../domain/dates/calendarDate';
import { getReminderGroup } from '../../../domain/reminders';
import { useAppStore } from '../../../hooks/appContext';
import type { ReminderFormState } from './reminderFormSchema';

export function OverdueNotice({
  form,
  dueDate,
}: {
  form: ReminderFormState;
  dueDate: CalendarDate;
}) {
  const now = useAppStore(store => store.now);
  const [state, timeOfDay] = useWatch({ control: form.control, name: ['state', 'timeOfDay'] });

  if (getReminderGroup({ state, dueDate, timeOfDay }, now) !== 'overdue') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message="This time has passed, so it shows as overdue with no new notification."
    />
  );
}
