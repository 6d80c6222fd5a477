import { rmSync } from 'node:fs';
import path from 'node:path';

import { listFiles, readText, resolvePath, runReactNativeCli } from '../project.mjs';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/nameplate/app';
const IOS_MODULES_DIRECTORY = 'ios/Nameplate/Modules';

const moduleNames = listFiles('specs', ['.ts']).map(specPath => path.basename(specPath, '.ts'));

/** Runs codegen and returns a function that reads a generated file by its base name. */
function runCodegen(platform) {
  const outputDirectory = resolvePath('build/codegen', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  runReactNativeCli(['codegen', '--platform', platform, '--outputPath', outputDirectory]);

  const generatedPaths = listFiles(outputDirectory, ['.java', '.h']);
  return fileName => {
    const filePath = generatedPaths.find(candidate => path.basename(candidate) === fileName);
    if (!filePath) {
      throw new Error(`Codegen wrote no ${fileName} in ${outputDirectory}.`);
    }
    return readText(filePath);
  };
}

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

/** Each spec generates, a Kotlin class overrides its methods, and the app registers that class. */
export function checkAndroidCodegen() {
  const readGeneratedFile = runCodegen('android');
  const kotlinSources = listFiles(KOTLIN_DIRECTORY, ['.kt']).map(filePath => readText(filePath));
  const packageSource = readText(KOTLIN_DIRECTORY, 'NameplatePackage.kt');
  const errors = [];

  if (!readText(KOTLIN_DIRECTORY, 'MainApplication.kt').includes('NameplatePackage()')) {
    errors.push('MainApplication.kt does not add NameplatePackage.');
  }
  for (const moduleName of moduleNames) {
    const specClass = `${moduleName}Spec`;
    if (!packageSource.includes(`${specClass}.NAME ->`)) {
      errors.push(`NameplatePackage.getModule does not create ${moduleName}.`);
    }
    const subclassSource = kotlinSources.find(source => source.includes(`: ${specClass}(`)) ?? '';
    const javaSource = readGeneratedFile(`${specClass}.java`);
    for (const [, methodName] of javaSource.matchAll(/public abstract .* (\w+)\(/g)) {
      if (!subclassSource.includes(`override fun ${methodName}(`)) {
        errors.push(`No Kotlin class overrides ${specClass}.${methodName}.`);
      }
    }
  }
  return errors;
}

/** Each spec generates, and its registered class repeats every signature of the protocol. */
export function checkIosCodegen() {
  const { codegenConfig } = JSON.parse(readText('package.json'));
  const header = runCodegen('ios')(`${codegenConfig.name}.h`);

  return moduleNames.flatMap(moduleName => {
    const className = codegenConfig.ios.modulesProvider[moduleName];
    if (!className) {
      return [`codegenConfig.ios.modulesProvider in package.json lacks ${moduleName}.`];
    }
    const protocol = header.match(new RegExp(`@protocol ${moduleName}Spec .*?@end`, 's'));
    if (!protocol) {
      return [`Codegen declared no protocol ${moduleName}Spec.`];
    }
    const classSource = removeWhitespace(readText(IOS_MODULES_DIRECTORY, `${className}.mm`));
    const signatures = protocol[0].match(/^- \([^;]+/gm);
    return [`@implementation ${className}`, ...signatures]
      .filter(declaration => !classSource.includes(removeWhitespace(declaration)))
      .map(declaration => `${className}.mm lacks: ${declaration}`);
  });
}
