import type { PreviewPage } from '../browser/previewPage';
import { pressButton, typeInto } from '../browser/pageActions';
import type { Scene } from './scene';

type TabName = 'Parts' | 'Timeline' | 'Files';

export const SAMPLE_PARAMETERS = { dataset: 'sample' } as const;

/** Opens a tab of the appliance whose name starts with `namePrefix`. */
export async function openDetailTab(preview: PreviewPage, namePrefix: string, tabName: TabName) {
  await openSearchResult(preview, namePrefix, new RegExp(`^${namePrefix}`));
  await preview.page.getByRole('tab', { name: tabName }).click();
}

export async function openSearchResult({ page }: PreviewPage, query: string, resultName: RegExp) {
  await pressButton(page, /^Search/);
  await typeInto(page, /^Search/, query);
  await pressButton(page, resultName);
}

/** Creates the full, empty, longest, loading and error scenes that every detail tab has. */
export function createTabScenes(tabName: TabName): Scene[] {
  const prefix = tabName.toLowerCase();

  async function openWithQueries(preview: PreviewPage, queries: 'stalled' | 'failing') {
    await openSearchResult(preview, 'Fridge', /^Fridge/);
    const tab = preview.page.getByRole('tab', { name: tabName });
    await tab.waitFor();
    await preview.callControl('updateSettings', { queries });
    await tab.click();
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
