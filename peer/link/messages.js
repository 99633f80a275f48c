// The JSON messages inside an encrypted session. docs/bluetooth.md describes each one.
import { array, boolean, lazy, mixed, number, object, string } from 'yup';
import { isValidAltitudeInput } from '../../domain/altitude/altitudeInputs.js';
import { isFarFuture } from '../../domain/sync/clockSkew.js';
import { deviceNameSchema } from '../../domain/sync/deviceName.js';
import { decodeJson, encodeJson } from '../radio/framing.js';

// Far below the payload limit, so that acknowledgements pass between batches on a slow link.
const MAX_BATCH_BYTES = 512;
const MAX_DATE_MS = 8.64e15;

const countSchema = number().required().integer().min(0);
const instantSchema = countSchema.max(MAX_DATE_MS);
const textSchema = string().required();
const STAMP_FIELDS = {
  updatedAt: instantSchema.test(
    'future',
    'updatedAt is far in the future',
    (updatedAt) => !isFarFuture(updatedAt, Date.now()),
  ),
  updatedBy: string(),
};

function createUnionSchema(fieldsByType) {
  const schemas = new Map(
    Object.entries(fieldsByType).map(([type, fields]) => [type, object(fields)]),
  );
  const unknownTypeSchema = mixed().test('type', 'type is unknown', () => false);
  return lazy((value) => schemas.get(value?.type) ?? unknownTypeSchema);
}

const checklistChangeSchema = createUnionSchema({
  item: {
    ...STAMP_FIELDS,
    sectionIndex: countSchema,
    itemKey: textSchema,
    checked: boolean().required(),
  },
  expansion: { ...STAMP_FIELDS, sectionIndex: countSchema, expanded: boolean().required() },
  sectionReset: { ...STAMP_FIELDS, sectionIndex: countSchema },
  fullReset: STAMP_FIELDS,
});

const altitudeChangeSchema = object({ ...STAMP_FIELDS, name: textSchema }).test(
  'value',
  'value is invalid for name',
  ({ name, value }) => isValidAltitudeInput(name, value),
);

const handbookSchema = object({
  aircraftType: textSchema,
  qrhVersion: textSchema,
  msn: textSchema,
  checklistHash: textSchema,
});

const messageSchema = createUnionSchema({
  ack: { count: countSchema },
  profile: { deviceId: textSchema.max(64), name: deviceNameSchema },
  confirm: {},
  decline: {},
  clock: { now: instantSchema },
  handbook: { revision: countSchema, handbook: handbookSchema.nullable() },
  checklist: { changes: array(checklistChangeSchema).required() },
  snapshotEnd: { revision: countSchema },
  altitude: { changes: array(altitudeChangeSchema).required() },
});

/** Returns the message in `plaintext`, or null when it is invalid. */
export const decodeMessage = (plaintext) => decodeJson(plaintext, messageSchema);

/** Omits `updatedBy` from the sender's own changes, which shortens a check by a quarter. */
export const omitSenderId = (changes, senderId) =>
  changes.map(({ updatedBy, ...change }) =>
    updatedBy === senderId ? change : { ...change, updatedBy },
  );

export const restoreSenderId = (changes, senderId) =>
  changes.map((change) => ({ updatedBy: senderId, ...change }));

export function splitIntoBatches(changes) {
  const batches = [];
  let batchBytes = Infinity;
  for (const change of changes) {
    const changeBytes = encodeJson(change).length;
    if (batchBytes + changeBytes > MAX_BATCH_BYTES) {
      batches.push([]);
      batchBytes = 0;
    }
    batches.at(-1).push(change);
    batchBytes += changeBytes;
  }
  return batches;
}
