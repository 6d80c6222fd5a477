import type { PreviewPage } from '../browser/previewPage';
import { pressButton, pressTab, searchFor, waitForText } from '../browser/pageActions';
import type { Scene } from './scene';

type TabName = 'Parts' | 'Timeline' | 'Files';

export const SAMPLE_PARAMETERS = { dataset: 'sample' } as const;

/** Opens a tab of the appliance whose name starts with `namePrefix`. */
export async function openDetailTab(preview: PreviewPage, namePrefix: string, tabName: TabName) {
  await openSearchResult(preview, namePrefix, new RegExp(`^${namePrefix}`));
  await pressTab(preview.page, tabName);
}

export async function openSearchResult({ page }: PreviewPage, query: string, resultName: RegExp) {
  await searchFor(page, query);
  await pressButton(page, resultName);
}

/** Creates the full, empty, longest, loading and error scenes that every detail tab has. */
export function createTabScenes(tabName: TabName): Scene[] {
  const prefix = tabName.toLowerCase();

  async function openWithQueries(preview: PreviewPage, queries: 'stalled' | 'failing') {
    await openSearchResult(preview, 'Fridge', /^Fridge/);
    await waitForText(preview.page, tabName);
    await preview.callControl('updateSettings', { queries });
    await pressTab(preview.page, tabName);
  }

  return [
    {
      name: `${prefix}-full`,
      parameters: SAMPLE_PARAMETERS,
      prepareScene: preview => openDetailTab(preview, 'Fridge', tabName),
    },
    {
      name: `${prefix}-empty`,
      parameters: SAMPLE_PARAMETERS,
      prepareScene: preview => openDetailTab(preview, 'Wall oven', tabName),
    },
    {
      name: `${prefix}-longest`,
      parameters: { dataset: 'longest' },
      prepareScene: preview => openDetailTab(preview, 'French door', tabName),
    },
    {
      name: `${prefix}-loading`,
      parameters: SAMPLE_PARAMETERS,
      prepareScene: preview => openWithQueries(preview, 'stalled'),
    },
    {
      name: `${prefix}-error`,
      parameters: SAMPLE_PARAMETERS,
      allowsLoggedErrors: true,
      prepareScene: preview => openWithQueries(preview, 'failing'),
    },
  ];
}
