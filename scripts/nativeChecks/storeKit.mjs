import { readText } from '../project.mjs';

const CONFIGURATION_NAME = 'Nameplate.storekit';
const SCHEME_PATH = 'ios/Nameplate.xcodeproj/xcshareddata/xcschemes/Nameplate.xcscheme';
const CONSTANTS_PATH = 'src/constants/store.ts';

/** The scheme selects the configuration, which sells the product that the app requests. */
export function checkStoreKitConfiguration() {
  const { products } = JSON.parse(readText('ios', CONFIGURATION_NAME));
  const constantsSource = readText(CONSTANTS_PATH);
  const errors = [];

  if (!products.some(product => constantsSource.includes(`'${product.productID}'`))) {
    errors.push(`${CONFIGURATION_NAME} lacks the product id in ${CONSTANTS_PATH}.`);
  }
  if (!readText(SCHEME_PATH).includes(`identifier = "../${CONFIGURATION_NAME}"`)) {
    errors.push(`${SCHEME_PATH} does not select ${CONFIGURATION_NAME}.`);
  }
  return errors;
}
