import { Mutex } from 'async-mutex';
import { COMPANION_SERVICE } from './gatt.js';

const RETRY_DELAY_MS = 3000;

/** Keeps the single advertisement in line with the current requests. */
export function createAdvertiser({ bluetooth, logger }, startServer) {
  const requests = new Set();
  const mutex = new Mutex();
  // Null while Bluetooth is off, which also removes the services and the advertisement.
  let peripheral = null;
  let retryTimeoutId;

  // The companion app scans only for its own UUID, whereas Crosscheck scans for both.
  function getRequestedUuid() {
    const uuids = [...requests].map(({ uuid }) => uuid);
    return uuids.includes(COMPANION_SERVICE.uuid) ? COMPANION_SERVICE.uuid : uuids[0];
  }

  async function applyRequests(target) {
    const uuid = getRequestedUuid();
    if (!target || uuid === target.advertisedUuid) return;
    if (!target.hasServer) await startServer();
    target.hasServer = true;

    await bluetooth.stopAdvertising();
    target.advertisedUuid = undefined;
    if (uuid && target === peripheral) await bluetooth.startAdvertising(uuid);
    target.advertisedUuid = uuid;
  }

  function queueUpdate() {
    clearTimeout(retryTimeoutId);
    mutex
      .runExclusive(() => applyRequests(peripheral))
      .catch((error) => {
        logger.logError('bluetooth/advertise', error);
        if (peripheral) retryTimeoutId = setTimeout(queueUpdate, RETRY_DELAY_MS);
      });
  }

  return {
    advertise({ uuid }) {
      const request = { uuid };
      requests.add(request);
      queueUpdate();
      return () => {
        requests.delete(request);
        queueUpdate();
      };
    },

    setPoweredOn(isPoweredOn) {
      peripheral = isPoweredOn ? { hasServer: false, advertisedUuid: undefined } : null;
      queueUpdate();
    },
  };
}
