/**
 * A failed server call. `code` is one of:
 * - any call: "unreachable", "refused", "invalidResponse", "signInRequired", "noAirline"
 * - sign-in: "invalidServerConfig", "invalidCredentials", "accountDisabled", "tooManyAttempts"
 * - download: "downloadInterrupted", "checksumMismatch"
 */
export class ServerError extends Error {
  constructor(code, options) {
    super(`Server call failed with code "${code}"`, options);
    this.name = 'ServerError';
    this.code = code;
  }
}
