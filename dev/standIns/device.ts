import { version } from '../../package.json';
import type { ThemePreference } from '../../src/domain/settings';
import { createEmitter } from './emitter';

interface DeviceState {
  currency: string | null;
  region: string | null;
  isCameraDenied: boolean;
  themePreference: ThemePreference;
  settingsOpenCount: number;
}

/** Assign to the fields of `state` to change what the device reports. */
export function createDevice(initialState: Pick<DeviceState, 'currency' | 'region'>) {
  const foregroundEmitter = createEmitter();
  const state: DeviceState = {
    isCameraDenied: false,
    themePreference: 'system',
    settingsOpenCount: 0,
    ...initialState,
  };

  return {
    state,
    getCurrency: () => state.currency,
    getRegion: () => state.region,
    getAppVersion: () => version,
    isCameraDenied: () => state.isCameraDenied,
    subscribeToForeground: foregroundEmitter.subscribe,
    emitForeground: () => foregroundEmitter.emit(),

    async openAppSettings(): Promise<void> {
      state.settingsOpenCount += 1;
    },

    setThemePreference(themePreference: ThemePreference): void {
      state.themePreference = themePreference;
    },
  };
}
