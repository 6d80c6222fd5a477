import type { Browser, Page, ViewportSize } from 'playwright-core';
import type { PreviewControls } from '../preview/controls';
import type { PreviewParameters } from '../preview/settings';
import { monitorProblems } from './problemMonitor';

export interface PreviewPageOptions {
  parameters?: PreviewParameters;
  /** Keep the shorter side under 600 px, so the app is in the page and not in the phone frame. */
  viewport?: ViewportSize;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
  /** Errors that the app reports through its logger are expected, and are not problems. */
  allowsLoggedErrors?: boolean;
}

const DEFAULT_PARAMETERS: PreviewParameters = {
  today: '2027-01-10',
  notifications: 'granted',
  systemBars: '1',
};
const ACTION_TIMEOUT_MS = 30_000;
export const LAUNCH_TIMEOUT_MS = 120_000;

async function waitForLaunch(page: Page): Promise<void> {
  await page.waitForSelector('#root > *', { state: 'attached', timeout: LAUNCH_TIMEOUT_MS });
  const launchErrors = await page.locator('.launch-error').allTextContents();
  if (launchErrors.length > 0) {
    throw new Error(launchErrors.join('\n'));
  }
}

/** Opens the preview in a new browser context, which starts as a fresh install. */
export async function openPreviewPage(
  browser: Browser,
  serverUrl: string,
  options: PreviewPageOptions = {},
) {
  const { viewport = { width: 390, height: 844 }, colorScheme, deviceScaleFactor } = options;
  const context = await browser.newContext({
    viewport,
    colorScheme,
    deviceScaleFactor,
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LAUNCH_TIMEOUT_MS);
  const problems = await monitorProblems(context, options.allowsLoggedErrors ?? false);

  const url = new URL(serverUrl);
  for (const [name, value] of Object.entries({ ...DEFAULT_PARAMETERS, ...options.parameters })) {
    url.searchParams.set(name, String(value));
  }
  const page = await context.newPage();
  await page.goto(url.href);
  await waitForLaunch(page);

  /** Calls one of the side panel's controls in the page. */
  function callControl<Name extends keyof PreviewControls>(
    name: Name,
    ...controlArguments: Parameters<PreviewControls[Name]>
  ) {
    return page.evaluate<Awaited<ReturnType<PreviewControls[Name]>>>(
      `window.previewControls.${name}(...${JSON.stringify(controlArguments)})`,
    );
  }

  return {
    page,
    callControl,
    listProblems: () => [...problems],
    closePage: () => context.close(),

    async reloadApp(): Promise<void> {
      await page.reload();
      await waitForLaunch(page);
    },
  };
}

export type PreviewPage = Awaited<ReturnType<typeof openPreviewPage>>;
