import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { Semaphore } from 'async-mutex';
import { launchChromium } from '../browser/chromium.mjs';
import { startPreviewServer } from '../browser/previewServer';
import { captureScene } from './captureScene';
import { VARIANTS, type Scene } from './scene';

// Usage: npm run screenshots -- [part of a scene name]... [--variant light,dark] [--url <server>]

const MAX_OPEN_PAGE_COUNT = Math.min(3, availableParallelism());

async function loadScenes(): Promise<Scene[]> {
  const directory = path.join(__dirname, 'scenes');
  const sceneModules: { scenes: Scene[] }[] = await Promise.all(
    readdirSync(directory).map(
      fileName => import(pathToFileURL(path.join(directory, fileName)).href),
    ),
  );
  return sceneModules.flatMap(({ scenes }) => scenes);
}

function reportCapture(imageName: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'ok    ' : 'FAILED'} screenshots/${imageName}.png`);
  for (const problem of new Set(problems)) {
    console.log(`       ${problem}`);
    process.exitCode = 1;
  }
}

async function captureScenes(serverUrl: string, scenes: Scene[], variantNames: string[]) {
  const browser = await launchChromium();
  const semaphore = new Semaphore(MAX_OPEN_PAGE_COUNT);
  const captures = scenes.flatMap(scene =>
    variantNames.map(variantName =>
      semaphore.runExclusive(async () => {
        const problems = await captureScene(browser, serverUrl, scene, variantName);
        reportCapture(`${scene.name}.${variantName}`, problems);
      }),
    ),
  );
  try {
    await Promise.all(captures);
  } finally {
    await browser.close();
  }
}

async function main(): Promise<void> {
  const { values, positionals: nameFilters } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string' }, url: { type: 'string' } },
  });
  const variantNames = values.variant?.split(',') ?? Object.keys(VARIANTS);
  if (!variantNames.every(name => name in VARIANTS)) {
    throw new Error(`--variant ${values.variant} is not among ${Object.keys(VARIANTS).join(', ')}`);
  }
  const scenes = (await loadScenes()).filter(
    ({ name }) => nameFilters.length === 0 || nameFilters.some(filter => name.includes(filter)),
  );
  if (scenes.length === 0) {
    throw new Error(`No scene name contains ${nameFilters.join(' or ')}`);
  }

  if (values.url !== undefined) {
    await captureScenes(values.url, scenes, variantNames);
    return;
  }
  const server = await startPreviewServer();
  try {
    await captureScenes(server.url, scenes, variantNames);
  } finally {
    await server.stopServer();
  }
}

main().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
