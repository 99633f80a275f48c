import { createEntries } from '../../domain/sync/lastWriteWins.js';
import { getSharedTime } from '../pairing/pairingSlice.js';
import { selectDeviceId } from '../settings/settingsSlice.js';

/** Returns `writes` as entries of this device that are newer than all of `entries`. */
export const createLocalEntries = (state, entries, writes) =>
  createEntries(writes, { entries, deviceId: selectDeviceId(state), now: getSharedTime(state) });
