import { startCentralAttempt } from './centralAttempt.js';

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

/**
 * Tries each advertising device until one knows `secret`, and again whenever the session ends.
 * Addresses rotate, so only the handshake identifies the peer. Attempts run concurrently, so a
 * device that does not answer cannot delay the peer. Returns a stop function.
 */
export function startCentralRole({ radio, onOpened, ...handshakeOptions }) {
  const failureCounts = new Map();
  const retryTimeoutIds = new Map();
  const endFunctions = new Map();
  let isStopped = false;
  // Null while a session is open.
  let stopScan = radio.scan(handleAdvertisement);

  function delayRetry(address) {
    const failureCount = failureCounts.get(address) ?? 0;
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCounts.set(address, failureCount + 1);
    retryTimeoutIds.set(
      address,
      setTimeout(() => retryTimeoutIds.delete(address), delayMs),
    );
  }

  function endAttemptsExcept(retainedAddress) {
    for (const [address, endAttempt] of endFunctions) {
      if (address !== retainedAddress) endAttempt();
    }
  }

  function handleAdvertisement({ address }) {
    if (endFunctions.has(address) || retryTimeoutIds.has(address)) return;
    let hasOpened = false;
    const endAttempt = startCentralAttempt(address, {
      ...handshakeOptions,
      radio,
      onOpened(session) {
        hasOpened = true;
        failureCounts.delete(address);
        stopScan();
        stopScan = null;
        endAttemptsExcept(address);
        return onOpened(session);
      },
      onEnded() {
        endFunctions.delete(address);
        if (isStopped) return;
        delayRetry(address);
        if (hasOpened) stopScan = radio.scan(handleAdvertisement);
      },
    });
    endFunctions.set(address, endAttempt);
  }

  return () => {
    isStopped = true;
    stopScan?.();
    endAttemptsExcept(null);
    retryTimeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  };
}
