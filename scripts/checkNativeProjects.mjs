// Checks what needs no Apple or Android SDK. Nothing here compiles or type-checks native code.
import { checkAutolinking } from './nativeChecks/autolinking.mjs';
import { checkAndroidCodegen, checkIosCodegen } from './nativeChecks/codegen.mjs';
import { checkStoreKitConfiguration } from './nativeChecks/storeKit.mjs';
import { checkKotlinSyntax, checkSwiftSyntax } from './nativeChecks/syntax.mjs';
import { checkXcodeProject } from './nativeChecks/xcodeProject.mjs';
import { runChecks } from './runChecks.mjs';

runChecks({
  'Android codegen': checkAndroidCodegen,
  'iOS codegen': checkIosCodegen,
  Autolinking: checkAutolinking,
  'Kotlin syntax': checkKotlinSyntax,
  'Swift syntax': checkSwiftSyntax,
  'Xcode project': checkXcodeProject,
  'StoreKit configuration': checkStoreKitConfiguration,
});
