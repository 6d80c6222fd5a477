import { useController } from 'react-hook-form';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import type { Reminder } from '../../../domain/records/reminder';
import { useServices } from '../../../hooks/appContext';
import { showConfirmationToast } from '../../../hooks/toasts';
import { useDeleteAction } from '../../../hooks/useDeleteAction';
import type { Editor } from '../../../hooks/useEditor';
import type { ReminderFormState } from './reminderFormSchema';

const STATE_DESCRIPTIONS: Record<Reminder['state'], string> = {
  active: 'Switch it off to pause it.',
  off: 'It is paused and won’t notify you.',
  done: 'It is done. Switch it on to use it again.',
};

interface StoredReminderActionsProps {
  form: ReminderFormState;
  editor: Editor;
  reminder: Reminder;
}

export function StoredReminderActions({ form, editor, reminder }: StoredReminderActionsProps) {
  const { reminderService } = useServices();
  const { field } = useController({ control: form.control, name: 'state' });
  const inactiveState = reminder.state === 'done' ? 'done' : 'off';
  const deleteAction = useDeleteAction({
    title: 'Delete this reminder?',
    message: 'The work you logged for it stays in the timeline.',
    async onDelete() {
      await reminderService.deleteReminder(reminder.id);
      editor.finishEditing();
      showConfirmationToast('Reminder deleted');
    },
  });

  return (
    <>
      <Card>
        <SwitchRow
          label="Remind me"
          description={STATE_DESCRIPTIONS[field.value]}
          value={field.value === 'active'}
          onChange={isActive => field.onChange(isActive ? 'active' : inactiveState)}
        />
      </Card>
      <ActionButton label="Delete reminder" variant="dangerText" onPress={deleteAction.run} />
    </>
  );
}
