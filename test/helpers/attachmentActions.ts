import type { AttachmentDraft } from '../../src/services/attachmentDrafts';
import { openAppliance } from './applianceActions';
import type { TestAdapters } from './createTestAdapters';
import type { TestServices } from './createTestServices';
import { PDF_BYTES } from './fileBytes';
import { pressButton, pressByRole } from './screenActions';

/** Picks a document through the service, and describes it as a receipt. */
export async function pickDraft(
  { adapters, attachmentService }: TestServices,
  displayName = 'Receipt.pdf',
  bytes = PDF_BYTES,
): Promise<AttachmentDraft> {
  adapters.filePicker.queueFile(displayName, bytes);
  const file = await attachmentService.pickFile('documents');
  if (file === null) {
    throw new Error(`The pick of displayName ${displayName} was cancelled`);
  }
  return { kind: 'receipt', displayName, file };
}

/** Opens a tab of the appliance named Fridge, from the appliance list. */
export async function openFridgeTab(tabName: 'Parts' | 'Timeline' | 'Files'): Promise<void> {
  await openAppliance('Fridge');
  await pressByRole('tab', tabName);
}

/** Answers the open picker sheet with a document, up to the step that asks for kind and name. */
export async function chooseDocument(
  { filePicker }: TestAdapters,
  name: string,
  content: Uint8Array | string = PDF_BYTES,
): Promise<void> {
  filePicker.queueFile(name, content);
  await pressButton('Choose document');
}
