import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

// Plain JavaScript, because both Jest and the Vite config, an ES module, import this file.

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const executablePath =
    CHROMIUM_PATH ||
    PATH.split(path.delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
      .find(candidatePath => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(', ')}, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({ executablePath: findChromium() });
}
