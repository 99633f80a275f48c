import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { object } from 'yup';
import { backdateEntry, isFutureEntry } from '../../domain/sync/clockSkew.js';
import {
  createEntries,
  createEntriesSchema,
  mergeEntries,
} from '../../domain/sync/lastWriteWins.js';
import { clockSetBack } from '../lifecycleActions.js';
import { getSharedTime } from '../pairing/pairingSlice.js';
import { selectDeviceId } from '../settings/settingsSlice.js';

/** Returns `writes` as entries of this device that are newer than all of `entries`. */
export const createLocalEntries = (state, entries, writes) =>
  createEntries(writes, { entries, deviceId: selectDeviceId(state), now: getSharedTime(state) });

/**
 * Creates a slice of values by key, of which the later write wins. `isValidValue(key, value)` must
 * accept any JSON value. The returned `topic` is its row of store/sync/syncTopics.js.
 */
export function createSyncedSlice(name, isValidValue) {
  const schema = object({ entries: createEntriesSchema(isValidValue) });
  const slice = createSlice({
    name,
    initialState: schema.cast({}),
    reducers: {
      entriesMerged(state, { payload: entries }) {
        state.entries = mergeEntries(original(state).entries, entries);
      },
    },
    extraReducers: (builder) => {
      builder.addCase(clockSetBack, (state, { payload: now }) => {
        for (const entry of Object.values(original(state).entries)) {
          if (isFutureEntry(entry, now)) state.entries[entry.key] = backdateEntry(entry);
        }
      });
    },
  });
  const { entriesMerged } = slice.actions;
  const selectEntries = (state) => state[name].entries;

  return {
    slice,
    schema,
    topic: { selectEntries, isValidValue, receiveEntries: entriesMerged },
    selectValues: createSelector([selectEntries], (entries) =>
      Object.fromEntries(Object.values(entries).map(({ key, value }) => [key, value])),
    ),
    setValue: (key, value) => (dispatch, getState) => {
      const state = getState();
      dispatch(entriesMerged(createLocalEntries(state, selectEntries(state), [{ key, value }])));
    },
  };
}
