import { Buffer } from 'buffer';
import { BleAndroidErrorCode, BleErrorCode, ScanMode } from 'react-native-ble-plx';
import { FailureError } from '../../domain/failure.js';

const CONNECTION_OPTIONS = { requestMTU: 517, timeout: 10_000 };
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.Balanced };
const ATT_HEADER_BYTES = 3;
const MIN_CHUNK_SIZE = 20;
const MAX_CHUNK_SIZE = 512;

const getChunkSize = (mtu) =>
  Math.max(MIN_CHUNK_SIZE, Math.min(mtu - ATT_HEADER_BYTES, MAX_CHUNK_SIZE));

const decodeValue = ({ value }) => Buffer.from(value ?? '', 'base64');

/** Returns null for a link failure, whose status Android reports in the same two fields. */
function findAttResult({ errorCode, attErrorCode, androidErrorCode }) {
  const isLinkFailure =
    errorCode !== BleErrorCode.CharacteristicWriteFailed ||
    androidErrorCode === BleAndroidErrorCode.Error;
  // Android reports results from 0x80 as `androidErrorCode`.
  return isLinkFailure ? null : (attErrorCode ?? androidErrorCode);
}

function createScanError(cause) {
  const isLocationOff = cause.errorCode === BleErrorCode.LocationServicesDisabled;
  return new FailureError(isLocationOff ? 'locationOff' : 'scanFailed', { cause });
}

async function connect({ manager, logStopError }, address, onDisconnected) {
  const cancelConnection = () => manager.cancelDeviceConnection(address).catch(logStopError);
  let device;
  try {
    await manager.connectToDevice(address, CONNECTION_OPTIONS);
    // iOS reports the negotiated MTU only after discovery.
    device = await manager.discoverAllServicesAndCharacteristicsForDevice(address);
  } catch (error) {
    await cancelConnection();
    throw error;
  }
  const disconnection = manager.onDeviceDisconnected(address, () => {
    disconnection.remove();
    onDisconnected();
  });

  return {
    chunkSize: getChunkSize(device.mtu),

    read: async ({ serviceUuid, uuid }) =>
      decodeValue(await manager.readCharacteristicForDevice(address, serviceUuid, uuid)),

    /** Resolves to the peripheral's ATT result, which is 0 for success. */
    async write({ serviceUuid, uuid }, value) {
      const base64 = value.toString('base64');
      try {
        await manager.writeCharacteristicWithResponseForDevice(address, serviceUuid, uuid, base64);
        return 0;
      } catch (error) {
        const result = findAttResult(error);
        if (!result) throw error;
        return result;
      }
    },

    subscribe({ serviceUuid, uuid }, onValue) {
      const subscription = manager.monitorCharacteristicForDevice(
        address,
        serviceUuid,
        uuid,
        (_error, characteristic) => characteristic && onValue(decodeValue(characteristic)),
      );
      return () => subscription.remove();
    },

    disconnect() {
      disconnection.remove();
      return cancelConnection();
    },
  };
}

/** The central role, on the BleManager of react-native-ble-plx that `getManager` returns. */
export function createCentral(getManager, logger) {
  // Stopping rejects when the scan or connection has already ended.
  const logStopError = (error) => logger.logError('bluetooth/stop', error);

  return {
    connect: (address, onDisconnected) =>
      connect({ manager: getManager(), logStopError }, address, onDisconnected),

    startScan(serviceUuids, { onAdvertisement, onError }) {
      const reportError = (error) => onError(createScanError(error));
      function handleScanResult(error, device) {
        if (error) reportError(error);
        else onAdvertisement({ address: device.id, serviceUuids: device.serviceUUIDs ?? [] });
      }
      getManager().startDeviceScan(serviceUuids, SCAN_OPTIONS, handleScanResult).catch(reportError);
    },

    stopScan: () => getManager().stopDeviceScan().catch(logStopError),
  };
}
