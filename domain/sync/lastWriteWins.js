import { instantSchema, requiredTextSchema } from '../schemaFields.js';

export const WRITE_STAMP_FIELDS = { updatedAt: instantSchema, updatedBy: requiredTextSchema };

/** Stamps a change later than every change seen, so a clock that runs behind cannot lose it. */
export const createStamp = (deviceId, now, latestUpdatedAt) => ({
  updatedAt: Math.max(now, latestUpdatedAt + 1),
  updatedBy: deviceId,
});

/** Orders two stamps by time, then by device id. `otherStamp` may be absent. */
export function isNewer(stamp, otherStamp) {
  if (!otherStamp) return true;
  if (stamp.updatedAt !== otherStamp.updatedAt) return stamp.updatedAt > otherStamp.updatedAt;
  return stamp.updatedBy > otherStamp.updatedBy;
}
