import { pressButton, waitForText } from '../../browser/pageActions';
import {
  createTabScenes,
  openDetailTab,
  openSearchResult,
  SAMPLE_PARAMETERS,
} from '../detailActions';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  ...createTabScenes('Parts'),
  {
    name: 'parts-match',
    parameters: SAMPLE_PARAMETERS,
    async prepareScene(preview) {
      await openSearchResult(preview, 'AAP736', /AAP736/);
      await waitForText(preview.page, 'Search match');
    },
  },
  {
    name: 'parts-editor-invalid',
    parameters: SAMPLE_PARAMETERS,
    async prepareScene(preview) {
      await openDetailTab(preview, 'Fridge', 'Parts');
      await pressButton(preview.page, 'Add part');
      await pressButton(preview.page, 'Save');
    },
  },
  {
    name: 'parts-editor-existing',
    parameters: SAMPLE_PARAMETERS,
    async prepareScene(preview) {
      await openDetailTab(preview, 'Fridge', 'Parts');
      await pressButton(preview.page, /Water filter/);
      await waitForText(preview.page, 'Delete part');
    },
  },
];
