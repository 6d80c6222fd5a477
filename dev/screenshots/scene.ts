import type { PreviewPage, PreviewPageOptions } from '../browser/previewPage';

/** Each file in scenes/ exports an array named `scenes`. */
export interface Scene extends Pick<PreviewPageOptions, 'parameters' | 'allowsLoggedErrors'> {
  /** Unique among all scenes. The image is screenshots/<name>.<variant>.png. */
  name: string;
  /** Brings the launched app into the state to capture. */
  prepareScene?(preview: PreviewPage): Promise<unknown>;
}

export const VARIANTS: Record<string, PreviewPageOptions> = {
  light: {},
  dark: { colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 640 } },
  landscape: { viewport: { width: 844, height: 390 } },
  'large-text': { parameters: { textScale: 2 } },
};
