import { useWatch } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FieldRow } from '../../../components/forms/FieldRow';
import { SegmentedField } from '../../../components/forms/SegmentedField';
import { TextField } from '../../../components/forms/TextField';
import { OverdueNotice } from './OverdueNotice';
import type { ReminderFormState } from './reminderFormSchema';

const REPEAT_OPTIONS = [
  { value: 'none', label: 'Never' },
  { value: 'days', label: 'Days' },
  { value: 'months', label: 'Months' },
];

export function ScheduleFields({ form }: { form: ReminderFormState }) {
  const [dueDate, repeatUnit] = useWatch({
    control: form.control,
    name: ['dueDate', 'repeatUnit'],
  });

  return (
    <>
      <FieldRow>
        <DateTimeField form={form} name="dueDate" label="Due date" />
        <DateTimeField form={form} name="timeOfDay" label="Time" mode="time" />
      </FieldRow>
      <OverdueNotice form={form} dueDate={dueDate} />
      <SegmentedField form={form} name="repeatUnit" label="Repeat" options={REPEAT_OPTIONS} />
      {repeatUnit !== 'none' && (
        <>
          <TextField
            form={form}
            name="repeatEvery"
            label={`Every how many ${repeatUnit}?`}
            kind="integer"
          />
          <AppText variant="secondary">The next date counts from the day you mark it done.</AppText>
        </>
      )}
    </>
  );
}
