// Builds the release bundles into build/<platform>/ as Gradle and Xcode do, then checks them.
import { mkdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';

import { readText, resolvePath, runCommand, runReactNativeCli } from './project.mjs';
import { runChecks } from './runChecks.mjs';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 5 * BYTES_PER_MEGABYTE;
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'bench'];

/**
 * From React Native's BundleHermesCTask.kt and react-native-xcode.sh. The latter passes
 * -output-source-map because ios/.xcode.env sets SOURCEMAP_FILE. -w only hides warnings.
 */
const HERMESC_FLAGS = [
  '-w',
  '-emit-binary',
  '-max-diagnostic-width=80',
  '-O',
  '-output-source-map',
];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform) {
  const outputDirectory = resolvePath('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(resolvePath('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]), [
    ...HERMESC_FLAGS,
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return { bundlePath, sourceMapPath, bytecodePath };
}

function findForbiddenModules(sourceMapPath) {
  const prefixes = FORBIDDEN_DIRECTORIES.map(directory => resolvePath(directory) + path.sep);
  const { sources } = JSON.parse(readText(sourceMapPath));
  return sources.filter(source => prefixes.some(prefix => source.startsWith(prefix)));
}

function formatMegabytes(byteCount) {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function checkBundle(platform) {
  const { bundlePath, sourceMapPath, bytecodePath } = buildBundle(platform);
  const bytecodeBytes = statSync(bytecodePath).size;
  const bytecodeSize = formatMegabytes(bytecodeBytes);
  const bundleSize = formatMegabytes(statSync(bundlePath).size);
  console.log(`${platform}: ${bundleSize} of JavaScript, ${bytecodeSize} of bytecode`);

  const errors = findForbiddenModules(sourceMapPath).map(source => `It contains ${source}.`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(`Its ${bytecodeSize} of bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}.`);
  }
  return errors;
}

runChecks({
  'Android bundle': () => checkBundle('android'),
  'iOS bundle': () => checkBundle('ios'),
});
