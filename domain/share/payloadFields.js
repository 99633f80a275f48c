import { number } from 'yup';
import { createIntegerSchema } from '../schemaFields.js';

const MAX_NAME_LENGTH = 40;
const MIN_INSTANT = Date.UTC(2000, 0);
const MAX_INSTANT = Date.UTC(2100, 0);

export const sharedInstantSchema = createIntegerSchema(MIN_INSTANT, MAX_INSTANT);

export const versionSchema = number().required().integer();

/** Returns "remoteOutdated", "localOutdated", or null for equal versions. */
export function findVersionError(remoteVersion, localVersion) {
  if (remoteVersion === localVersion) return null;
  return remoteVersion < localVersion ? 'remoteOutdated' : 'localOutdated';
}

/** The companion app's device name is optional and has no length limit. */
export function readDeviceName(name) {
  const trimmedName = typeof name === 'string' ? name.trim() : '';
  return trimmedName.slice(0, MAX_NAME_LENGTH) || 'Nearby device';
}
