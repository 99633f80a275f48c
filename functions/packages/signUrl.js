import { createHash } from 'node:crypto';

const URL_LIFETIME_SECONDS = 10 * 60;

/** The digest that nginx checks with `secure_link_md5 "$secure_link_expires$uri SIGNING_KEY"`. */
export function computeUrlSignature({ pathname, expiresAtSeconds, signingKey }) {
  return createHash('md5')
    .update(`${expiresAtSeconds}${decodeURIComponent(pathname)} ${signingKey}`)
    .digest('base64url');
}

export function signUrl(unsignedUrl, signingKey, now) {
  const url = new URL(unsignedUrl);
  const expiresAtSeconds = Math.floor(now / 1000) + URL_LIFETIME_SECONDS;
  const signature = computeUrlSignature({ pathname: url.pathname, expiresAtSeconds, signingKey });
  url.searchParams.set('md5', signature);
  url.searchParams.set('expires', expiresAtSeconds);
  return url.href;
}
