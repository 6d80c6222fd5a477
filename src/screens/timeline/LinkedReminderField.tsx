import { useState } from 'react';
import { useController } from 'react-hook-form';
import { PickerField } from '../../components/forms/PickerField';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import { SheetRows } from '../../components/sheets/SheetRows';
import { formatCalendarDate } from '../../domain/dates/dateFormat';
import type { Reminder } from '../../domain/records/reminder';
import type { EventFormState } from './eventFormSchema';

interface LinkedReminderFieldProps {
  form: EventFormState;
  reminders: Reminder[];
}

export function LinkedReminderField({ form, reminders }: LinkedReminderFieldProps) {
  const { field } = useController({ control: form.control, name: 'reminderId' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const linkedReminder = reminders.find(reminder => reminder.id === field.value);

  function selectReminder({ id, title }: Reminder) {
    field.onChange(id);
    if (form.getValues('title').trim() === '') {
      form.setValue('title', title, { shouldDirty: true, shouldValidate: true });
    }
    setIsSheetVisible(false);
  }

  return (
    <>
      <PickerField
        label="Linked reminder"
        valueText={linkedReminder?.title ?? null}
        placeholder="None"
        onPress={() => setIsSheetVisible(true)}
        onClear={() => field.onChange(null)}
      />
      <ModalSheet
        isVisible={isSheetVisible}
        title="Link a reminder"
        subtitle="When you save, you can mark it done."
        onClose={() => setIsSheetVisible(false)}
      >
        <SheetRows>
          {reminders.map(reminder => (
            <ListRow
              key={reminder.id}
              title={reminder.title}
              subtitle={
                reminder.state === 'active'
                  ? `Due ${formatCalendarDate(reminder.dueDate)}`
                  : 'No longer active'
              }
              icon="notifications-outline"
              trailing={reminder === linkedReminder && <Icon name="checkmark" color="primary" />}
              onPress={() => selectReminder(reminder)}
            />
          ))}
        </SheetRows>
      </ModalSheet>
    </>
  );
}
