import type { ConfirmationRequest } from '../../src/platform/dialogs';

/** A confirmation stays open until `pressButton` answers it. */
export function createFakeDialogs() {
  const requests: ConfirmationRequest[] = [];
  const openDialogs: { request: ConfirmationRequest; resolve(isConfirmed: boolean): void }[] = [];

  return {
    requests,
    getOpenRequest: () => openDialogs.at(-1)?.request ?? null,

    requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
      requests.push(request);
      return new Promise(resolve => openDialogs.push({ request, resolve }));
    },

    pressButton(label: string): void {
      const dialog = openDialogs.pop();
      if (dialog === undefined) {
        throw new Error(`No confirmation is open for label "${label}"`);
      }
      const { confirmLabel, cancelLabel = 'Cancel' } = dialog.request;
      if (label !== confirmLabel && label !== cancelLabel) {
        throw new Error(`label "${label}" is neither "${confirmLabel}" nor "${cancelLabel}"`);
      }
      dialog.resolve(label === confirmLabel);
    },
  };
}
