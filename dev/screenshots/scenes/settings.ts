import { pressButton, pressTab } from '../../browser/pageActions';
import type { Scene } from '../scene';

function createSettingsScene(
  name: string,
  buttonNames: (string | RegExp)[],
  parameters?: Scene['parameters'],
): Scene {
  return {
    name,
    parameters,
    async prepareScene({ page }) {
      await pressTab(page, 'Settings');
      for (const buttonName of buttonNames) {
        await pressButton(page, buttonName);
      }
    },
  };
}

const UNLOCK_ROW = /^Free version/;

export const scenes: Scene[] = [
  createSettingsScene('settings-locked', []),
  createSettingsScene('settings-unlocked', [], { dataset: 'sample' }),
  {
    name: 'settings-delete-all',
    parameters: { dataset: 'sample' },
    async prepareScene({ page }) {
      await pressTab(page, 'Settings');
      await page.getByText('Delete all data').scrollIntoViewIfNeeded();
    },
  },
  createSettingsScene('settings-currency', [/^Currency, /]),
  createSettingsScene('settings-about', ['About']),
  createSettingsScene('settings-licences', ['About', 'Font licences']),
  createSettingsScene('unlock-offer', [UNLOCK_ROW]),
  createSettingsScene('unlock-loading', [UNLOCK_ROW], { store: 'stalled' }),
  createSettingsScene('unlock-unavailable', [UNLOCK_ROW], { store: 'unavailable' }),
  createSettingsScene('unlock-pending', [UNLOCK_ROW, /^Buy for/], { store: 'pending' }),
  createSettingsScene('unlock-success', [UNLOCK_ROW, /^Buy for/]),
];
