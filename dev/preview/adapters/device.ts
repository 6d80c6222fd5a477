import { Appearance } from 'react-native';
import type { ThemePreference } from '../../../src/domain/settings';
import { createDevice } from '../../standIns/device';
import { settingsStore, updateSettings } from '../settingsStore';
import { requestConfirmation } from '../views/AlertHost';

export function createBrowserDevice() {
  return {
    ...createDevice({ currency: 'USD', region: 'US' }),
    isCameraDenied: () => settingsStore.getState().camera === 'denied',

    setThemePreference(themePreference: ThemePreference): void {
      Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
    },

    async openAppSettings(): Promise<void> {
      const isAllowed = await requestConfirmation({
        title: 'Phone settings',
        message: 'Allow Nameplate to use notifications and the camera?',
        confirmLabel: 'Allow',
      });
      if (isAllowed) {
        updateSettings({ notifications: 'granted', camera: 'granted' });
      }
    },
  };
}
