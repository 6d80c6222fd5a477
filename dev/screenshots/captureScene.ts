import path from 'node:path';
import type { Browser } from 'playwright-core';
import { openPreviewPage } from '../browser/previewPage';
import { PROJECT_DIRECTORY } from '../browser/previewServer';
import { auditPage } from './auditPage';
import { VARIANTS, type Scene } from './scene';

/** Longer than the app's transitions, and shorter than a toast. */
const ANIMATION_DELAY_MS = 600;

/** Returns the problems found. A scene that fails is still captured, to show where it stopped. */
export async function captureScene(
  browser: Browser,
  serverUrl: string,
  scene: Scene,
  variantName: string,
): Promise<string[]> {
  const variant = VARIANTS[variantName];
  const preview = await openPreviewPage(browser, serverUrl, {
    ...variant,
    parameters: { ...scene.parameters, ...variant?.parameters },
    allowsLoggedErrors: scene.allowsLoggedErrors,
    deviceScaleFactor: 2,
  });
  const { page } = preview;
  const sceneErrors: string[] = [];
  await scene.prepareScene?.(preview).catch(error => sceneErrors.push(String(error)));

  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, 'screenshots', `${scene.name}.${variantName}.png`),
  });
  const auditProblems = await auditPage(page);
  await preview.closePage();
  return [...sceneErrors, ...auditProblems, ...preview.listProblems()];
}
