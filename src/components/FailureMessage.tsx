import { useAnnouncement } from '../hooks/useAnnouncement';
import { ActionButton } from './buttons/ActionButton';
import { StateMessage } from './StateMessage';

interface FailureMessageProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function FailureMessage({ title, message, onRetry }: FailureMessageProps) {
  useAnnouncement(title);

  return (
    <StateMessage icon="alert-circle-outline" tone="error" title={title} message={message}>
      <ActionButton label="Retry" icon="refresh" onPress={onRetry} />
    </StateMessage>
  );
}
