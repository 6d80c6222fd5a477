import { readdirSync } from 'node:fs';

import { readText, resolvePath, runReactNativeCli } from '../project.mjs';

const PLATFORMS = ['android', 'ios'];

function hasNativeCode(packageName) {
  return readdirSync(resolvePath('node_modules', packageName)).some(name =>
    name.endsWith('.podspec'),
  );
}

/** The CLI finds both projects and links every native dependency on both platforms. */
export function checkAutolinking() {
  const config = JSON.parse(runReactNativeCli(['config']));
  const nativePackageNames = Object.keys(JSON.parse(readText('package.json')).dependencies).filter(
    packageName => packageName !== 'react-native' && hasNativeCode(packageName),
  );

  return PLATFORMS.flatMap(platform => {
    if (!config.project[platform]) {
      return [`react-native config found no ${platform} project.`];
    }
    return nativePackageNames
      .filter(packageName => !config.dependencies[packageName]?.platforms[platform])
      .map(packageName => `${packageName} is not linked on ${platform}.`);
  });
}
