import { strToU8 } from 'fflate';
import { pickFile, pressButton, waitForText } from '../../browser/pageActions';
import type { PreviewPage } from '../../browser/previewPage';
import { createPdfDocument } from '../../datasets/pdfDocument';
import { createTabScenes, openDetailTab, SAMPLE_PARAMETERS } from '../detailActions';
import type { Scene } from '../scene';

async function pressOnFilesTab(preview: PreviewPage, buttonName: string | RegExp) {
  await openDetailTab(preview, 'Fridge', 'Files');
  await pressButton(preview.page, buttonName);
}

async function pickDocument(preview: PreviewPage, name: string, bytes: Uint8Array) {
  await pressOnFilesTab(preview, 'Add file');
  await pickFile(preview.page, 'Choose document', name, bytes);
  await waitForText(preview.page, 'What is it?');
}

export const scenes: Scene[] = [
  ...createTabScenes('Files'),
  {
    name: 'files-picker-sources',
    parameters: SAMPLE_PARAMETERS,
    prepareScene: preview => pressOnFilesTab(preview, 'Add file'),
  },
  {
    name: 'files-picker-denied',
    parameters: { ...SAMPLE_PARAMETERS, camera: 'denied' },
    async prepareScene(preview) {
      await pressOnFilesTab(preview, 'Add file');
      await pressButton(preview.page, 'Take photo');
    },
  },
  {
    name: 'files-picker-details',
    parameters: SAMPLE_PARAMETERS,
    prepareScene: preview =>
      pickDocument(
        preview,
        'Kühlschrank Rechnung #2.pdf',
        createPdfDocument([{ title: 'Rechnung', lines: [] }]),
      ),
  },
  {
    name: 'files-viewer-image',
    parameters: SAMPLE_PARAMETERS,
    prepareScene: preview => pressOnFilesTab(preview, /^Store receipt/),
  },
  {
    name: 'files-viewer-pdf',
    parameters: SAMPLE_PARAMETERS,
    async prepareScene(preview) {
      await pressOnFilesTab(preview, /^Invoice/);
      await waitForText(preview.page, /^Page 1 of/);
    },
  },
  {
    name: 'files-viewer-edit',
    parameters: SAMPLE_PARAMETERS,
    async prepareScene(preview) {
      await pressOnFilesTab(preview, /^Store receipt/);
      await pressButton(preview.page, 'Edit file');
    },
  },
  {
    name: 'files-viewer-missing',
    parameters: SAMPLE_PARAMETERS,
    async prepareScene(preview) {
      await openDetailTab(preview, 'Fridge', 'Files');
      await preview.callControl('deleteAttachmentFiles');
      await pressButton(preview.page, /^Invoice/);
    },
  },
  {
    name: 'files-viewer-unreadable',
    parameters: SAMPLE_PARAMETERS,
    allowsLoggedErrors: true,
    async prepareScene(preview) {
      await pickDocument(preview, 'Damaged receipt.pdf', strToU8('%PDF-1.4'));
      await pressButton(preview.page, 'Attach');
      await pressButton(preview.page, /^Damaged receipt/);
      await waitForText(preview.page, 'This file can’t be shown');
    },
  },
];
