export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Shows a native alert. Resolves `false` when it is cancelled or dismissed. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}
