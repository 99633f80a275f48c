import { Buffer } from 'buffer';
import { FailureError } from '../../domain/failure.js';
import { createFakeBluetoothNetwork } from './bluetoothNetwork.js';

const ADVERTISING_INTERVAL_MS = 250;
const SUPERVISION_TIMEOUT_MS = 6000;

/**
 * The transport of services/bluetooth/ for one device on `network`. Two devices need the same
 * `network` and different values of `address`. `setState` stands for the system's switch.
 */
export function createFakeBluetooth({
  network = createFakeBluetoothNetwork(),
  address = 'device',
} = {}) {
  const { chunkSize } = network;
  const readValues = new Map();
  const connections = new Map();
  const pendingRequests = new Map();
  let state = 'on';
  let stateListener = null;
  let scan = null;
  let server = null;
  let advertisingIntervalId;
  let requestCount = 0;

  function sendPacket(packet) {
    if (state === 'on') network.sendPacket({ ...packet, from: address });
  }

  function sendRequest(packet) {
    if (packet.value?.length > chunkSize) throw new RangeError(`value exceeds ${chunkSize} bytes`);
    requestCount += 1;
    const requestId = requestCount;
    return new Promise((resolve, reject) => {
      const timeoutId = setTimeout(
        () => settleRequest({ error: 'timeout' }),
        SUPERVISION_TIMEOUT_MS,
      );
      function settleRequest(response) {
        clearTimeout(timeoutId);
        pendingRequests.delete(requestId);
        if (response.error) reject(new Error(`${packet.type} failed: ${response.error}`));
        else resolve(response);
      }
      pendingRequests.set(requestId, settleRequest);
      sendPacket({ ...packet, requestId });
    });
  }

  function answerRequest({ type, from, uuid, value }) {
    if (type === 'notify') {
      const subscriptions = [...(connections.get(from)?.subscriptions ?? [])];
      subscriptions
        .filter((subscription) => subscription.uuid === uuid)
        .forEach(({ onValue }) => onValue(Buffer.from(value)));
      return {};
    }
    if (!server) return { error: 'no GATT server' };
    if (uuid && !server.characteristicUuids.includes(uuid)) return { error: `unknown ${uuid}` };
    if (type === 'read') return { value: readValues.get(uuid) ?? [] };
    if (type === 'write') {
      const write = { centralId: from, characteristicUuid: uuid, offset: 0, chunkSize };
      return { result: server.onWrite({ ...write, value: Buffer.from(value) }) };
    }
    return {};
  }

  network.addPacketListener(address, (packet) => {
    const { type, from, requestId, serviceUuid } = packet;
    if (state !== 'on') return;
    if (type === 'advertisement') {
      const advertisement = { address: from, serviceUuids: [serviceUuid] };
      if (scan?.serviceUuids.includes(serviceUuid)) scan.onAdvertisement(advertisement);
    } else if (type === 'response') {
      pendingRequests.get(requestId)?.(packet);
    } else if (type === 'disconnect') {
      server?.onCentralDisconnected(from);
    } else {
      sendPacket({ type: 'response', to: from, requestId, ...answerRequest(packet) });
    }
  });

  function disconnectFrom(to) {
    const connection = connections.get(to);
    if (!connection) return;
    connections.delete(to);
    sendPacket({ type: 'disconnect', to });
    connection.onDisconnected();
  }

  async function connect(to, onDisconnected) {
    // react-native-ble-plx does the same on Android.
    disconnectFrom(to);
    await sendRequest({ type: 'connect', to });
    const subscriptions = new Set();
    connections.set(to, { subscriptions, onDisconnected });

    return {
      chunkSize,
      read: async ({ uuid }) => Buffer.from((await sendRequest({ type: 'read', to, uuid })).value),
      write: async ({ uuid }, value) =>
        (await sendRequest({ type: 'write', to, uuid, value })).result,
      subscribe({ uuid }, onValue) {
        const subscription = { uuid, onValue };
        subscriptions.add(subscription);
        return () => subscriptions.delete(subscription);
      },
      disconnect: async () => disconnectFrom(to),
    };
  }

  const bluetooth = {
    address,
    permissionRequestCount: 0,
    scanStartCount: 0,
    /** The failure code of every scan that starts, or null. */
    scanFailureCode: null,
    connect,

    isStarted: () => stateListener !== null,

    setState(nextState) {
      state = nextState;
      if (state !== 'on') bluetooth.stopServer();
      stateListener?.(state);
    },
    // Android sends no event for a permission that is granted in the system settings.
    grantPermission() {
      state = 'on';
    },
    async requestPermission() {
      bluetooth.permissionRequestCount += 1;
    },
    watchState(listener) {
      stateListener = listener;
      Promise.resolve().then(() => stateListener?.(state));
      return () => {
        stateListener = null;
      };
    },
    startScan(serviceUuids, { onAdvertisement, onError }) {
      if (scan) throw new Error('A scan is already running');
      bluetooth.scanStartCount += 1;
      if (bluetooth.scanFailureCode) onError(new FailureError(bluetooth.scanFailureCode));
      else scan = { serviceUuids, onAdvertisement };
    },
    stopScan() {
      scan = null;
    },
    async startServer(services, handlers) {
      const characteristics = services.flatMap((service) => Object.values(service.characteristics));
      server = { ...handlers, characteristicUuids: characteristics.map(({ uuid }) => uuid) };
    },
    stopServer() {
      server = null;
      clearInterval(advertisingIntervalId);
    },
    async startAdvertising(serviceUuid) {
      const sendAdvertisement = () => sendPacket({ type: 'advertisement', serviceUuid });
      advertisingIntervalId = setInterval(sendAdvertisement, ADVERTISING_INTERVAL_MS);
    },
    stopAdvertising: async () => clearInterval(advertisingIntervalId),
    setReadValue: ({ uuid }, value) => readValues.set(uuid, value),
    notify: (to, { uuid }, value) => sendRequest({ type: 'notify', to, uuid, value }),
  };
  return bluetooth;
}
