import { create } from 'zustand';
import type { ConfirmationRequest } from '../../../src/platform/dialogs';
import { SystemAlert } from './SystemAlert';

interface QueuedAlert {
  request: ConfirmationRequest;
  resolve(isConfirmed: boolean): void;
}

const useAlertQueue = create<QueuedAlert[]>(() => []);

export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise(resolve =>
    useAlertQueue.setState(queue => [...queue, { request, resolve }], true),
  );
}

/** Shows the requested confirmations one at a time. */
export function AlertHost() {
  const [queuedAlert, ...laterAlerts] = useAlertQueue();
  if (queuedAlert === undefined) {
    return null;
  }

  const answerAlert = (isConfirmed: boolean) => {
    useAlertQueue.setState(laterAlerts, true);
    queuedAlert.resolve(isConfirmed);
  };

  return (
    <SystemAlert
      {...queuedAlert.request}
      onConfirm={() => answerAlert(true)}
      onCancel={() => answerAlert(false)}
    >
      <p>{queuedAlert.request.message}</p>
    </SystemAlert>
  );
}
