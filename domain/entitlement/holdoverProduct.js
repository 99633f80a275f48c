/** The non-consumable product in App Store Connect. */
export const HOLDOVER_PRODUCT_ID = 'app.crosscheck.qrh.holdover';
