/** The non-consumable product's id in App Store Connect and the Play Console. */
export const UNLOCK_PRODUCT_ID = 'com.nameplate.app.unlock';
