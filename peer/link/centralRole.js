import { startCentralAttempt } from './centralAttempt.js';

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

/**
 * Tries each advertising device until one knows `secret`, and again whenever the session ends.
 * Addresses rotate, so only the handshake identifies the peer. Returns a stop function.
 */
export function startCentralRole({ radio, onOpened, ...handshakeOptions }) {
  const failureCounts = new Map();
  const retryTimeoutIds = new Map();
  let endAttempt = null;
  let isStopped = false;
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

  function handleAdvertisement({ address }) {
    if (endAttempt || retryTimeoutIds.has(address)) return;
    endAttempt = startCentralAttempt(address, {
      ...handshakeOptions,
      radio,
      onOpened(session) {
        failureCounts.delete(address);
        stopScan();
        stopScan = null;
        return onOpened(session);
      },
      onEnded() {
        endAttempt = null;
        if (isStopped) return;
        delayRetry(address);
        stopScan ??= radio.scan(handleAdvertisement);
      },
    });
  }

  return () => {
    isStopped = true;
    stopScan?.();
    endAttempt?.();
    retryTimeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  };
}
