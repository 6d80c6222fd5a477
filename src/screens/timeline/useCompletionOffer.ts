import type { CompletionOffer } from '../../domain/completionOffer';
import { formatCalendarDate } from '../../domain/dates/dateFormat';
import { useAdapters, useServices } from '../../hooks/appContext';
import { showConfirmationToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';

function describeOffer({ reminder, completionDate, nextDueDate }: CompletionOffer): string {
  if (nextDueDate === null) {
    return `“${reminder.title}” doesn’t repeat, so it won’t be due again.`;
  }
  return (
    `“${reminder.title}” was last done ${formatCalendarDate(completionDate)}. ` +
    `It will next be due ${formatCalendarDate(nextDueDate)} ` +
    `instead of ${formatCalendarDate(reminder.dueDate)}.`
  );
}

/**
 * Returns a function that offers "Mark reminder done". It never rejects: the event is already
 * saved, and a second Save would duplicate it.
 */
export function useCompletionOffer() {
  const { dialogs } = useAdapters();
  const { reminderService } = useServices();

  const offerAction = useAction(
    async (offer: CompletionOffer) => {
      const isAccepted = await dialogs.requestConfirmation({
        title: 'Update the reminder too?',
        message: describeOffer(offer),
        confirmLabel: 'Mark reminder done',
        cancelLabel: 'Leave as is',
      });
      if (isAccepted) {
        await reminderService.advanceReminder(offer.reminder.id, offer.completionDate);
        showConfirmationToast(
          offer.nextDueDate ? `Next due ${formatCalendarDate(offer.nextDueDate)}` : 'Reminder done',
        );
      }
    },
    { failureMessage: 'The event is saved, but its reminder couldn’t be updated.' },
  );

  return offerAction.run;
}
