import type { FormEvent, PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import type { ConfirmationRequest } from '../../../src/platform/dialogs';

interface SystemAlertProps extends Omit<ConfirmationRequest, 'message'> {
  onConfirm(): void;
  onCancel(): void;
}

export function SystemAlert({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<SystemAlertProps>) {
  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    onConfirm();
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div className="system-backdrop">
        <form
          className="system-alert"
          role="alertdialog"
          aria-label={title}
          onSubmit={handleSubmit}
        >
          <h2>{title}</h2>
          {children}
          <footer>
            <button type="button" onClick={onCancel}>
              {cancelLabel}
            </button>
            <button className={isDestructive ? 'destructive' : undefined}>{confirmLabel}</button>
          </footer>
        </form>
      </div>
    </Modal>
  );
}
