import { DeviceEventEmitter } from 'react-native';

const PERIPHERAL_ID = 'peripheral-1';
const CENTRAL_ID = 'central-1';

const waitForTransfer = () => new Promise((resolve) => setTimeout(resolve, 30));

// The Android module of react-native-ble-plx rejects with this JSON as the message.
function createWriteError(result) {
  const attErrorCode = result < 0x80 ? result : null;
  const androidErrorCode = result < 0x80 ? null : result;
  return new Error(JSON.stringify({ errorCode: 401, attErrorCode, androidErrorCode }));
}

/** The native module of react-native-ble-plx, connected to a native ble-peripheral module. */
export function createFakeNativeBluetooth({ mtu = 23 } = {}) {
  const peripheralListeners = new Map();
  const writeResponders = new Map();
  const readValues = new Map();
  const monitoredUuids = new Map();
  const device = { id: PERIPHERAL_ID, mtu };
  let services = [];
  let advertisedUuid = null;
  let scanIntervalId;

  function assertProperty(serviceUuid, uuid, expectedProperty) {
    const service = services.find((candidate) => candidate.uuid === serviceUuid);
    const characteristic = service?.characteristics.find((candidate) => candidate.uuid === uuid);
    if (characteristic?.property !== expectedProperty) throw new Error('{"errorCode":404}');
  }

  const peripheralModule = {
    addListener(eventName, listener) {
      peripheralListeners.set(eventName, listener);
      return { remove: () => peripheralListeners.delete(eventName) };
    },
    async startServer(definitions) {
      services = definitions;
    },
    async stopServer() {
      services = [];
    },
    async startAdvertising(serviceUuid) {
      advertisedUuid = serviceUuid;
    },
    async stopAdvertising() {
      advertisedUuid = null;
    },
    setReadValue: async (uuid, value) => readValues.set(uuid, value),
    respondToWrite: async (requestId, result) => writeResponders.get(requestId)(result),
    async notify(_centralId, uuid, value) {
      await waitForTransfer();
      for (const [transactionId, monitoredUuid] of monitoredUuids) {
        if (monitoredUuid === uuid) {
          DeviceEventEmitter.emit('ReadEvent', [null, { value }, transactionId]);
        }
      }
    },
  };

  function sendWriteRequest(writes) {
    const requestId = writeResponders.size;
    return new Promise((resolve) => {
      writeResponders.set(requestId, resolve);
      peripheralListeners.get('onWriteRequest')({
        requestId,
        writes: writes.map((write) => ({ centralId: CENTRAL_ID, chunkSize: mtu - 3, ...write })),
      });
    });
  }

  const centralModule = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener() {},
    removeListeners() {},
    createClient() {},
    destroyClient: async () => {},
    state: async () => 'PoweredOn',
    async startDeviceScan(serviceUuids) {
      scanIntervalId = setInterval(() => {
        if (!serviceUuids.includes(advertisedUuid)) return;
        DeviceEventEmitter.emit('ScanEvent', [null, { ...device, serviceUUIDs: [advertisedUuid] }]);
      }, 250);
    },
    stopDeviceScan: async () => clearInterval(scanIntervalId),
    connectToDevice: async () => device,
    discoverAllServicesAndCharacteristicsForDevice: async () => device,
    servicesForDevice: async () => services,
    async cancelDeviceConnection() {
      peripheralListeners.get('onCentralDisconnected')?.({ centralId: CENTRAL_ID });
      DeviceEventEmitter.emit('DisconnectionEvent', [null, device]);
      return device;
    },
    async readCharacteristicForDevice(_deviceId, serviceUuid, uuid) {
      assertProperty(serviceUuid, uuid, 'read');
      return { value: readValues.get(uuid) ?? null };
    },
    async writeCharacteristicForDevice(_deviceId, serviceUuid, uuid, value) {
      assertProperty(serviceUuid, uuid, 'write');
      await waitForTransfer();
      const result = await sendWriteRequest([{ characteristicUuid: uuid, offset: 0, value }]);
      if (result !== 0) throw createWriteError(result);
      return { value };
    },
    monitorCharacteristicForDevice(_deviceId, serviceUuid, uuid, transactionId) {
      assertProperty(serviceUuid, uuid, 'notify');
      monitoredUuids.set(transactionId, uuid);
      return new Promise(() => {});
    },
    cancelTransaction: async (transactionId) => monitoredUuids.delete(transactionId),
  };

  return { centralModule, peripheralModule, sendWriteRequest, address: PERIPHERAL_ID };
}
