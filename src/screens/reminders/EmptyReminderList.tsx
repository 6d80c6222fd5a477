import { ActionButton } from '../../components/buttons/ActionButton';
import { StateMessage } from '../../components/StateMessage';

export function EmptyReminderList({ onAdd }: { onAdd(): void }) {
  return (
    <StateMessage
      icon="notifications-outline"
      title="No reminders yet"
      message="Get a notification when a filter needs changing or a service is due."
    >
      <ActionButton label="Add reminder" icon="add" onPress={onAdd} />
    </StateMessage>
  );
}
