import { pressButton, typeInto } from '../../browser/pageActions';
import type { Scene } from '../scene';

function createSearchScene(
  name: string,
  searchText: string,
  dataset: 'sample' | 'longest' = 'sample',
): Scene {
  return {
    name,
    parameters: { dataset },
    async prepareScene({ page }) {
      await pressButton(page, 'Search');
      await typeInto(page, 'Search appliances', searchText);
    },
  };
}

export const scenes: Scene[] = [
  createSearchScene('search-prompt', ''),
  createSearchScene('search-results', '4471'),
  createSearchScene('search-no-matches', 'toaster'),
  createSearchScene('search-longest', 'e', 'longest'),
];
