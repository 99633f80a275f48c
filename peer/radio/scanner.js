import { getFailure } from '../../domain/failure.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { GATT_SERVICES } from './gatt.js';

// Android ignores a sixth scan start within 30 s, and stops reporting from a long-running scan.
const MIN_SCAN_DURATION_MS = 7000;
const MAX_SCAN_DURATION_MS = 4 * MINUTE_MS;

const SERVICE_UUIDS = GATT_SERVICES.map(({ uuid }) => uuid);

/**
 * Shares the transport's single scan between any number of listeners, and restarts a failed one.
 * `onFailureChanged` receives the failure, and null once a scan works or none is needed.
 */
export function createScanner({ bluetooth, logger }, onFailureChanged) {
  const listeners = new Set();
  let isPoweredOn = false;
  let activeScan = null;
  let failure = null;

  function setFailure(nextFailure) {
    if (nextFailure?.code === failure?.code) return;
    failure = nextFailure;
    onFailureChanged(failure);
  }

  function startScanIfNeeded() {
    if (activeScan || !isPoweredOn || listeners.size === 0) return;
    const scan = {
      durationMs: 0,
      hasFailed: false,
      timeoutId: setTimeout(reviewScan, MIN_SCAN_DURATION_MS),
    };
    activeScan = scan;
    bluetooth.startScan(SERVICE_UUIDS, {
      onAdvertisement(advertisement) {
        setFailure(null);
        [...listeners].forEach((listener) => listener(advertisement));
      },
      onError(error) {
        logger.logError('bluetooth/scan', error);
        scan.hasFailed = true;
        if (scan === activeScan) setFailure(getFailure(error));
      },
    });
  }

  function stopScan() {
    if (!activeScan) return;
    clearTimeout(activeScan.timeoutId);
    activeScan = null;
    bluetooth.stopScan();
  }

  function reviewScan() {
    if (!activeScan.hasFailed || listeners.size === 0) setFailure(null);
    activeScan.durationMs += MIN_SCAN_DURATION_MS;
    const needsRestart = activeScan.hasFailed || activeScan.durationMs >= MAX_SCAN_DURATION_MS;
    if (needsRestart || listeners.size === 0) {
      stopScan();
      startScanIfNeeded();
    } else {
      activeScan.timeoutId = setTimeout(reviewScan, MIN_SCAN_DURATION_MS);
    }
  }

  return {
    scan(listener) {
      listeners.add(listener);
      startScanIfNeeded();
      return () => listeners.delete(listener);
    },

    setPoweredOn(value) {
      isPoweredOn = value;
      setFailure(null);
      if (isPoweredOn) startScanIfNeeded();
      else stopScan();
    },
  };
}
