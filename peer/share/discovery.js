import { object, string } from 'yup';
import { readDeviceName, versionSchema } from '../../domain/share/payloadFields.js';
import { decodeJson } from '../radio/framing.js';

const EXPIRY_TIMEOUT_MS = 10_000;
// A paired device advertises continuously, so only its info shows whether it is receiving.
const UNLISTED_READ_INTERVAL_MS = 3000;
const LISTED_READ_INTERVAL_MS = 10_000;

const infoSchema = object({
  v: versionSchema,
  id: string().required(),
  crosscheck: object({ v: versionSchema }),
});

/** Resolves to the info of the connected device, or to null when it is not receiving. */
export const readInfo = async (connection, service, logger) =>
  decodeJson(await connection.read(service.characteristics.info), infoSchema, logger);

/**
 * Reports the devices that are receiving on `service`, as `[{ id, name, address }]` in order of
 * discovery. Returns a stop function.
 */
export function startDiscovery({ radio, logger }, service, onDevicesChanged) {
  const entries = new Map();
  const devices = new Map();

  /** Lists `info` under its id, which outlives a rotating address. A null `info` removes it. */
  function updateDevice(address, info) {
    for (const device of devices.values()) {
      if (device.address === address && device.id !== info?.id) devices.delete(device.id);
    }
    if (info) devices.set(info.id, { id: info.id, name: readDeviceName(info.name), address });
    onDevicesChanged([...devices.values()]);
  }

  async function refreshEntry(address, entry) {
    let connection;
    let info;
    entry.nextReadAt = Infinity;
    try {
      connection = await radio.connect(address);
      info = await readInfo(connection, service, logger);
      if (entries.get(address) === entry) updateDevice(address, info);
    } catch (error) {
      // A later advertisement retries the read.
      logger.logError('share/discover', error);
    } finally {
      connection?.release();
      entry.nextReadAt = Date.now() + (info ? LISTED_READ_INTERVAL_MS : UNLISTED_READ_INTERVAL_MS);
    }
  }

  function expireEntry(address) {
    entries.delete(address);
    updateDevice(address, null);
  }

  const stopScan = radio.scan(({ address, serviceUuids }) => {
    if (!serviceUuids.includes(service.uuid)) return;
    const entry = entries.get(address) ?? { nextReadAt: 0 };
    entries.set(address, entry);
    clearTimeout(entry.expiryTimeoutId);
    entry.expiryTimeoutId = setTimeout(() => expireEntry(address), EXPIRY_TIMEOUT_MS);
    if (Date.now() >= entry.nextReadAt) refreshEntry(address, entry);
  });

  return () => {
    stopScan();
    entries.forEach(({ expiryTimeoutId }) => clearTimeout(expiryTimeoutId));
    entries.clear();
  };
}
