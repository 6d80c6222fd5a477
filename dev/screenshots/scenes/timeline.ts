import { pressButton, waitForText } from '../../browser/pageActions';
import type { PreviewPage } from '../../browser/previewPage';
import {
  createTabScenes,
  openDetailTab,
  openSearchResult,
  SAMPLE_PARAMETERS,
} from '../detailActions';
import type { Scene } from '../scene';

async function openNewEvent(preview: PreviewPage) {
  await openDetailTab(preview, 'Fridge', 'Timeline');
  await pressButton(preview.page, 'Log service');
  await waitForText(preview.page, 'What was done');
}

export const scenes: Scene[] = [
  ...createTabScenes('Timeline'),
  {
    name: 'timeline-match',
    parameters: SAMPLE_PARAMETERS,
    async prepareScene(preview) {
      await openSearchResult(preview, 'making ice', /making ice/);
      await waitForText(preview.page, 'Search match');
    },
  },
  { name: 'timeline-editor-new', parameters: SAMPLE_PARAMETERS, prepareScene: openNewEvent },
  {
    name: 'timeline-editor-files',
    parameters: SAMPLE_PARAMETERS,
    async prepareScene(preview) {
      await openDetailTab(preview, 'Fridge', 'Timeline');
      await pressButton(preview.page, /Ice maker replaced/);
      await preview.page.getByRole('button', { name: 'Delete event' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'timeline-editor-reminders',
    parameters: SAMPLE_PARAMETERS,
    async prepareScene(preview) {
      await openNewEvent(preview);
      await pressButton(preview.page, /^Linked reminder/);
    },
  },
  {
    name: 'timeline-editor-offer',
    parameters: SAMPLE_PARAMETERS,
    async prepareScene(preview) {
      await openNewEvent(preview);
      await pressButton(preview.page, /^Linked reminder/);
      await pressButton(preview.page, /^Replace water filter/);
      await pressButton(preview.page, 'Save');
      await waitForText(preview.page, 'Mark reminder done');
    },
  },
];
