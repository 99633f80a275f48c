const GOOGLE_PLAY_URL_PREFIX = 'https://play.google.com/store/apps/details?id=';
const MAX_STORE_ID_LENGTH = 160;
const MAX_STORE_LINK_LENGTH = 2000;

const NUMERIC_ID_PATTERN = /^(?:id)?\s*([1-9]\d{0,14})$/i;
const BUNDLE_ID_PATTERN = /^[a-z][\w-]*(?:\.[\w-]+)+$/i;
// A shared link can follow the name of the app.
const APP_STORE_LINK_PATTERN =
  /(?:^|\s|\/\/)(?:geo\.)?(?:apps|itunes)\.apple\.com\/(?:[^\s?#]*\/)?id([1-9]\d{0,14})(?![\w-])/i;
const GOOGLE_PLAY_LINK_PATTERN =
  /(?:^|\s|\/\/)play\.google\.com\/store\/apps\/details\?(?:\S*&)?id=(\w+(?:\.\w+)+)/i;

/** Returns the App Store number, bundle id or Google Play link in `text`, or null. */
export function normalizeStoreId(text) {
  const trimmedText = text.trim();
  if (BUNDLE_ID_PATTERN.test(trimmedText)) return trimmedText;

  const appStoreMatch =
    NUMERIC_ID_PATTERN.exec(trimmedText) ?? APP_STORE_LINK_PATTERN.exec(trimmedText);
  if (appStoreMatch) return appStoreMatch[1];

  const googlePlayMatch = GOOGLE_PLAY_LINK_PATTERN.exec(trimmedText);
  return googlePlayMatch && GOOGLE_PLAY_URL_PREFIX + googlePlayMatch[1];
}

/** The store id is optional, so empty text is valid. */
export function isValidStoreIdText(text) {
  if (!text) return true;
  if (text.length > MAX_STORE_LINK_LENGTH) return false;
  const storeId = normalizeStoreId(text);
  return storeId !== null && storeId.length <= MAX_STORE_ID_LENGTH;
}

/** Returns the number or bundle id to look up, or null. Google Play has no version API. */
export function getAppStoreId(storeId) {
  const normalizedId = normalizeStoreId(storeId ?? '');
  return normalizedId?.startsWith(GOOGLE_PLAY_URL_PREFIX) ? null : normalizedId;
}

export const isBundleId = (appStoreId) => BUNDLE_ID_PATTERN.test(appStoreId);
