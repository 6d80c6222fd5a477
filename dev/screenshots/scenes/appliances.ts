import { waitForText } from '../../browser/pageActions';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'appliances-empty',
    prepareScene: ({ page }) => waitForText(page, 'Add your first appliance'),
  },
  {
    name: 'appliances-list',
    parameters: { dataset: 'sample' },
    prepareScene: ({ page }) => waitForText(page, 'Dishwasher'),
  },
];
