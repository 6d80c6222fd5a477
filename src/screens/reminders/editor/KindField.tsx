import { useWatch } from 'react-hook-form';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { Reminder } from '../../../domain/records/reminder';
import { WARRANTY_REMINDER_TITLE } from '../../../domain/warrantyReminders';
import type { ReminderFormState } from './reminderFormSchema';

const KIND_OPTIONS = [
  { value: 'filter', label: 'Filter' },
  { value: 'maintenance', label: 'Maintenance' },
  { value: 'warranty', label: 'Warranty' },
  { value: 'custom', label: 'Custom' },
] as const;

/** Also fills in or removes the warranty's default title. A typed title stays. */
export function changeKind(form: ReminderFormState, kind: Reminder['kind']): void {
  const title = form.getValues('title');
  form.setValue('kind', kind, { shouldDirty: true });
  if (title === '' || title === WARRANTY_REMINDER_TITLE) {
    form.setValue('title', kind === 'warranty' ? WARRANTY_REMINDER_TITLE : '', {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }
}

interface KindFieldProps {
  form: ReminderFormState;
  isWarrantyAllowed: boolean;
}

export function KindField({ form, isWarrantyAllowed }: KindFieldProps) {
  const kind = useWatch({ control: form.control, name: 'kind' });

  return (
    <FieldFrame label="Kind">
      <SegmentedControl
        label="Kind"
        options={KIND_OPTIONS.filter(({ value }) => isWarrantyAllowed || value !== 'warranty')}
        value={kind}
        onChange={selectedKind => changeKind(form, selectedKind)}
      />
    </FieldFrame>
  );
}
