import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import process from 'node:process';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Like every path parameter in this module, `segments` are absolute or relative to the root. */
export function resolvePath(...segments) {
  return path.resolve(PROJECT_ROOT, ...segments);
}

export function readText(...segments) {
  return readFileSync(resolvePath(...segments), 'utf8');
}

/** Returns each file under `directory` that has one of `extensions`, prefixed with `directory`. */
export function listFiles(directory, extensions) {
  return readdirSync(resolvePath(directory), { recursive: true })
    .filter(filePath => extensions.includes(path.extname(filePath)))
    .map(filePath => path.join(directory, filePath));
}

/** Returns the command's standard output. A failure throws with both output streams. */
export function runCommand(command, commandArguments) {
  try {
    return execFileSync(command, commandArguments, {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout ?? ''}`, { cause: error });
  }
}

export function runReactNativeCli(cliArguments) {
  const packageDirectory = path.dirname(require.resolve('react-native/package.json'));
  return runCommand(process.execPath, [path.join(packageDirectory, 'cli.js'), ...cliArguments]);
}
