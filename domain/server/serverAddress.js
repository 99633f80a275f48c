const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:\/\//i;
const HOST_NAME_PATTERN = /^[a-z0-9-]+(\.[a-z0-9-]+)*$/;

export const SERVER_CONFIG_PATH = '/crosscheck.json';

/** Returns a typed address as an HTTPS URL without a trailing slash, or null when it is not one. */
export function parseServerAddress(text) {
  // A keyboard inserts a space after each full stop.
  const address = text.replace(/\s/g, '');
  const urlText = SCHEME_PATTERN.test(address) ? address : `https://${address}`;
  if (!URL.canParse(urlText)) return null;

  const url = new URL(urlText);
  // An e-mail address parses as a URL with a user name.
  const isValid =
    url.protocol === 'https:' &&
    !url.username &&
    HOST_NAME_PATTERN.test(url.hostname.toLowerCase());
  const path = url.pathname.replace(SERVER_CONFIG_PATH, '').replace(/\/+$/, '');
  return isValid ? `https://${url.host.toLowerCase()}${path}` : null;
}

export const formatServerAddress = (serverUrl) => serverUrl.replace(SCHEME_PATTERN, '');
