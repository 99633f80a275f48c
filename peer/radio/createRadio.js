import { createAdvertiser } from './advertiser.js';
import { createConnectionPool } from './connectionPool.js';
import { createGattServer } from './gattServer.js';
import { createScanner } from './scanner.js';

/**
 * The only user of the `bluetooth` transport. It frames payloads and lets the paired link and
 * shares run at the same time. Scans and advertisements resume whenever Bluetooth turns on.
 */
export function createRadio(bluetooth) {
  const scanner = createScanner(bluetooth);
  const connectionPool = createConnectionPool(bluetooth);
  const server = createGattServer(bluetooth);
  const advertiser = createAdvertiser(bluetooth, server.start);
  const stateListeners = new Set();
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
    stateListeners.forEach((listener) => listener(state));
  }

  function start() {
    stopWatchingState?.();
    stopWatchingState = bluetooth.watchState(setState);
  }

  return {
    /** Starts, or reads the state again. Call it only once the user has been asked for access. */
    start,

    /** Shows the system's permission prompt if it is due, then starts. */
    async requestAccess() {
      await bluetooth.requestPermission();
      start();
    },

    /** `listener` receives "on", "off", "unauthorized", "unsupported" or "unknown". */
    addStateListener: (listener) => stateListeners.add(listener),

    /** `scan(listener)` reports `{ address, serviceUuids }` repeatedly. Returns a stop function. */
    scan: scanner.scan,

    /** `connect(address, onDisconnected)` resolves to `{ read, send, subscribe, release }`. */
    connect: connectionPool.connect,

    /** `advertise(service)` returns a stop function. The companion service takes precedence. */
    advertise: advertiser.advertise,

    /**
     * `receive(characteristic, { onPayload, onCentralDisconnected })` returns a stop function.
     * `onPayload(payload, centralId, firstFrameAt)` returns the ATT result of the last write.
     */
    receive: server.receive,

    /** `notify(centralId, characteristic, payload)` resolves when the last frame is sent. */
    notify: server.notify,

    /** Sets the bytes that centrals read from `characteristic`. */
    setReadValue: (characteristic, value) => bluetooth.setReadValue(characteristic, value),

    close() {
      stateListeners.clear();
      stopWatchingState?.();
      setState('unknown');
    },
  };
}
