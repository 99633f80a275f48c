// The JSON messages of pairing and sync. docs/bluetooth.md describes each one.
import { array, boolean, number, object, string } from 'yup';
import { instantSchema, matchesSchema, requiredTextSchema } from '../../domain/schemaFields.js';
import { deviceNameSchema } from '../../domain/sync/deviceName.js';
import { encodeJson } from '../radio/framing.js';

/** Raise it when a message or a topic changes. The handshake, `ack` and `profile` never change. */
export const PROTOCOL_VERSION = 2;

const MAX_BATCH_BYTES = 8192;

const revisionSchema = number().required().integer().min(0);

const handbookSchema = object({
  aircraftType: requiredTextSchema,
  qrhVersion: requiredTextSchema,
  msn: requiredTextSchema,
  contentHash: requiredTextSchema,
});

const MESSAGE_SCHEMAS = {
  profile: object({
    deviceId: string().required().max(64),
    name: deviceNameSchema,
    protocolVersion: number().integer(),
  }),
  confirm: object(),
  decline: object(),
  clock: object({ now: instantSchema }),
  handbook: object({ revision: revisionSchema, handbook: handbookSchema.nullable() }),
  entries: object({ topic: requiredTextSchema, entries: array(array().required()).required() }),
  snapshotEnd: object({ revision: revisionSchema }),
  review: object({ isPending: boolean().required() }),
};

export const isValidMessage = (message) =>
  Object.hasOwn(MESSAGE_SCHEMAS, message.type) &&
  matchesSchema(message, MESSAGE_SCHEMAS[message.type]);

export const createProfileMessage = ({ deviceId, name }) => ({
  type: 'profile',
  deviceId,
  name,
  protocolVersion: PROTOCOL_VERSION,
});

/** Returns the failure "olderPeer" or "newerPeer", or null. Protocol 1 did not state its version. */
export function findVersionFailure(remoteVersion = 1) {
  if (remoteVersion === PROTOCOL_VERSION) return null;
  return { code: remoteVersion < PROTOCOL_VERSION ? 'olderPeer' : 'newerPeer' };
}

/** Splits `values` into arrays that each fit in one message. */
export function splitIntoBatches(values) {
  const batches = [];
  let batchBytes = Infinity;
  for (const value of values) {
    const valueBytes = encodeJson(value).length;
    if (batchBytes + valueBytes > MAX_BATCH_BYTES) {
      batches.push([]);
      batchBytes = 0;
    }
    batches.at(-1).push(value);
    batchBytes += valueBytes;
  }
  return batches;
}
