import type { ThemePreference } from '../domain/settings';

export interface Device {
  /** The ISO 4217 code of the device's region, or `null` when the region has none. */
  getCurrency(): string | null;
  /** The ISO 3166-1 alpha-2 code of the device's region, or `null` when it has none. */
  getRegion(): string | null;
  getAppVersion(): string;
  isCameraDenied(): boolean;
  openAppSettings(): Promise<void>;
  /** Applies the theme to system-drawn UI: alerts, pickers and the keyboard. */
  setThemePreference(themePreference: ThemePreference): void;
  subscribeToForeground(listener: () => void): () => void;
}
