import { formatCalendarDate } from '../../domain/dates/dateFormat';
import { useServices } from '../../hooks/appContext';
import { showConfirmationToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';
import type { ReminderCompletion } from '../../services/reminderCompletion';
import { useSinglePress } from './useSinglePress';

function formatCompletion({ reminder, event }: ReminderCompletion): string {
  if (reminder.state === 'active') {
    return `Done. Next on ${formatCalendarDate(reminder.dueDate)}`;
  }
  return event ? 'Done and added to the timeline' : 'Marked as done';
}

/** Returns the handler of Done, which confirms with the next date and offers Undo. */
export function useCompleteReminder() {
  const { reminderService } = useServices();

  const undoAction = useAction(
    async (completion: ReminderCompletion) => {
      const { hasLaterEdits } = await reminderService.undoCompletion(completion);
      if (hasLaterEdits) {
        showConfirmationToast('What you edited since then was kept');
      }
    },
    { failureMessage: 'Couldn’t undo that. You can edit the reminder instead.' },
  );

  const completeAction = useAction(
    async (reminderId: string) => {
      const completion = await reminderService.completeReminder(reminderId);
      if (completion === null) {
        showConfirmationToast('Already done today');
      } else {
        const onPress = () => undoAction.run(completion);
        showConfirmationToast(formatCompletion(completion), { label: 'Undo', onPress });
      }
    },
    { failureMessage: 'Couldn’t mark it as done. Try again.' },
  );

  return useSinglePress(completeAction.run);
}
