import { MINUTE_MS } from '../../domain/time/units.js';
import { GATT_SERVICES } from './gatt.js';

// Android ignores a sixth scan start within 30 s, and stops reporting from a long-running scan.
const MIN_SCAN_DURATION_MS = 7000;
const MAX_SCAN_DURATION_MS = 4 * MINUTE_MS;

const SERVICE_UUIDS = GATT_SERVICES.map(({ uuid }) => uuid);

/** Shares the transport's single scan between any number of listeners. */
export function createScanner(bluetooth) {
  const listeners = new Set();
  let isPoweredOn = false;
  let activeScan = null;

  function startScanIfNeeded() {
    if (activeScan || !isPoweredOn || listeners.size === 0) return;
    const scan = {
      durationMs: 0,
      hasFailed: false,
      timeoutId: setTimeout(reviewScan, MIN_SCAN_DURATION_MS),
    };
    activeScan = scan;
    bluetooth.startScan(SERVICE_UUIDS, {
      onAdvertisement: (advertisement) =>
        [...listeners].forEach((listener) => listener(advertisement)),
      onError() {
        scan.hasFailed = true;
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
      if (isPoweredOn) startScanIfNeeded();
      else stopScan();
    },
  };
}
