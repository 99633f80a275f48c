import { createAdvertiser } from './advertiser.js';
import { createConnectionPool } from './connectionPool.js';
import { createGattServer } from './gattServer.js';
import { createScanner } from './scanner.js';

/**
 * The only user of the `bluetooth` transport. It frames payloads and lets the paired link and
 * shares run at the same time. Scans and advertisements resume whenever Bluetooth turns on.
 */
export function createRadio({ bluetooth, logger }) {
  const statusListeners = new Set();
  const reportStatus = (fields) => statusListeners.forEach((listener) => listener(fields));
  const scanner = createScanner({ bluetooth, logger }, (scanFailure) =>
    reportStatus({ scanFailure }),
  );
  const connectionPool = createConnectionPool(bluetooth);
  const server = createGattServer(bluetooth);
  const advertiser = createAdvertiser({ bluetooth, logger }, server.startServer);
  let state = 'unknown';
  let stopWatchingState = null;

  function setState(nextState) {
    if (nextState === state) return;
    state = nextState;
    const isPoweredOn = state === 'on';
    scanner.setPoweredOn(isPoweredOn);
    advertiser.setPoweredOn(isPoweredOn);
    if (!isPoweredOn) {
      connectionPool.dropConnections();
      server.dropCentrals();
      bluetooth.stopServer();
    }
    reportStatus({ bluetoothState: state });
  }

  function watchState() {
    stopWatchingState?.();
    stopWatchingState = bluetooth.watchState(setState);
  }

  return {
    /** Starts the radio, or reads its state again. The user must have been asked for access. */
    watchState,

    /** Shows the system's permission prompt if it is due, then starts. */
    async requestAccess() {
      await bluetooth.requestPermission();
      watchState();
    },

    /**
     * `listener` receives `{ scanFailure }`, which is null once scanning works, or
     * `{ bluetoothState }`: "on", "off", "unauthorized", "unsupported" or "unknown".
     */
    addStatusListener: (listener) => statusListeners.add(listener),

    /** `scan(listener)` reports `{ address, serviceUuids }` repeatedly. Returns a stop function. */
    scan: scanner.scan,

    /** `connect(address, onDisconnected)` resolves to `{ read, writePayload, subscribe, release }`. */
    connect: connectionPool.connect,

    /** `advertise(service)` returns a stop function. The companion service takes precedence. */
    advertise: advertiser.advertise,

    /**
     * `receive(characteristic, { onPayload, onFrame, onCentralDisconnected })` returns a stop function.
     * `onPayload(payload, centralId, firstFrameAt)` returns the ATT result of the last write.
     */
    receive: server.receive,

    /** `notify(centralId, characteristic, payload, onFrameSent)` resolves after the last frame. */
    notify: server.notify,

    /** Sets the bytes that centrals read from `characteristic`. */
    setReadValue: (characteristic, value) => bluetooth.setReadValue(characteristic, value),

    close() {
      statusListeners.clear();
      stopWatchingState?.();
      setState('unknown');
    },
  };
}
