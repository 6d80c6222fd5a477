import { Appearance, AppState, Linking } from 'react-native';

import NativeDevice from '../../../specs/NativeDevice';
import type { Device } from '../device';

/** ISO 4217's code for "no currency", which iOS reports for a locale without a country. */
const NO_CURRENCY_CODE = 'XXX';
const ALPHA_2_PATTERN = /^[A-Z]{2}$/;

export function createDeviceAdapter(): Device {
  return {
    getCurrency() {
      const currencyCode = NativeDevice.getCurrencyCode();
      return currencyCode && currencyCode !== NO_CURRENCY_CODE ? currencyCode : null;
    },
    getRegion() {
      const regionCode = NativeDevice.getRegionCode();
      return regionCode && ALPHA_2_PATTERN.test(regionCode) ? regionCode : null;
    },
    getAppVersion: () => NativeDevice.getAppVersion(),
    isCameraDenied: () => NativeDevice.isCameraDenied(),
    openAppSettings: () => Linking.openSettings(),
    setThemePreference(themePreference) {
      Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
    },
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
