// When Firebase Auth starts, it reloads the stored user and deletes that user after any error
// except a network failure (`reloadAndSetCurrentUserOrClear`), without reporting the error. One
// reply with HTTP 503 would therefore sign the crew out.
import { FailureError, rethrowAs } from '../../domain/failure.js';
import { runWithTimeout } from '../../domain/server/runWithTimeout.js';

const FINAL_TOKEN_ERRORS = [
  'INVALID_REFRESH_TOKEN',
  'TOKEN_EXPIRED',
  'USER_DISABLED',
  'USER_NOT_FOUND',
];

/** Asks the Auth REST API. */
async function isTokenRevoked(tokenUrl, refreshToken, signal) {
  const response = await fetch(tokenUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
    signal,
  });
  return FINAL_TOKEN_ERRORS.includes((await response.json()).error?.message);
}

/** The result's `storage` is for Firebase Auth, and keeps the stored user until `endStartUp`. */
export function protectStoredLogin(secureStorage) {
  // The `{ key, json }` that Auth read while it started, until it is replaced or deleted.
  let storedUser = null;
  let isStarting = true;

  const storage = {
    async getItem(key) {
      const json = await secureStorage.getItem(key);
      if (isStarting && json) storedUser = { key, json };
      return json;
    },
    setItem(key, json) {
      if (key === storedUser?.key && !isStarting) storedUser = null;
      return secureStorage.setItem(key, json);
    },
    async removeItem(key) {
      if (key === storedUser?.key) {
        if (isStarting) return;
        storedUser = null;
      }
      await secureStorage.removeItem(key);
    },
  };

  return {
    storage,
    endStartUp() {
      isStarting = false;
    },

    /**
     * For an Auth instance without a user. Rejects with "unreachable" when a new instance can
     * still restore the stored user, and deletes that user otherwise.
     */
    async assertLoginEnded(tokenUrl) {
      if (!storedUser) return;
      const { key, json } = storedUser;
      const { refreshToken } = JSON.parse(json).stsTokenManager;
      const isRevoked = await runWithTimeout((signal) =>
        isTokenRevoked(tokenUrl, refreshToken, signal),
      ).catch(rethrowAs('unreachable'));
      if (!isRevoked) throw new FailureError('unreachable');
      if (storedUser) await storage.removeItem(key);
    },
  };
}
