import { createTheme, type ThemeMode } from '@rneui/themed';

export const LIGHT_COLORS = {
  primary: '#5B2A4A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#F3E9EF',
  background: '#FAF8F6',
  surface: '#FFFFFF',
  inputBackground: '#F0EDE8',
  selectedSegment: '#FFFFFF',
  border: '#E8E3DF',
  text: '#1C1C1E',
  textSecondary: '#655F63',
  success: '#17695F',
  successContainer: '#E1F2EE',
  warning: '#7D5000',
  warningContainer: '#FBEFD2',
  error: '#AE3820',
  errorContainer: '#FCE9E3',
  identifierCard: '#5B2A4A',
  identifierValue: '#FFFFFF',
  identifierLabel: '#E2C6D7',
  identifierOverlay: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(28, 12, 22, 0.45)',
};

type AppColors = typeof LIGHT_COLORS;
export type ColorToken = keyof AppColors;

export const DARK_COLORS: AppColors = {
  ...LIGHT_COLORS,
  primary: '#E2B5D0',
  onPrimary: '#2A1222',
  primaryContainer: '#33222D',
  background: '#0F0F12',
  surface: '#1A1A1E',
  inputBackground: '#252529',
  selectedSegment: '#4D4049',
  border: '#2C2C30',
  text: '#F0F0F0',
  textSecondary: '#A5A3AB',
  success: '#6FD6CB',
  successContainer: '#15302D',
  warning: '#EBC873',
  warningContainer: '#342B14',
  error: '#F09A8C',
  errorContainer: '#3A1F1B',
  identifierCard: '#45203A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

declare module '@rneui/themed' {
  interface Colors extends AppColors {}
}

/** Foreground and background pairs for badges, notices and icon discs. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  neutral: { foreground: 'textSecondary', background: 'inputBackground' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONES;

export const THEMES: Record<ThemeMode, ReturnType<typeof createTheme>> = {
  light: createTheme({ mode: 'light', lightColors: LIGHT_COLORS }),
  dark: createTheme({ mode: 'dark', darkColors: DARK_COLORS }),
};
