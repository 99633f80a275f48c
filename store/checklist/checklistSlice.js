import { createSlice, original } from '@reduxjs/toolkit';
import { object } from 'yup';
import { mergeChecklistEntries } from '../../domain/checklist/checklistEntries.js';
import { createKey, isValidChecklistValue } from '../../domain/checklist/entryKeys.js';
import {
  createListSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../../domain/schemaFields.js';
import { hasFutureEntry } from '../../domain/sync/clockSkew.js';
import { createEntriesSchema } from '../../domain/sync/lastWriteWins.js';
import { clockSetBack } from '../lifecycleActions.js';
import { isHandbookChanged } from '../packages/packagesSlice.js';

export const checklistSchema = object({
  entries: createEntriesSchema(isValidChecklistValue),
  // The answers and CGs that a peer had entered while the two were not in sync, until the user keeps them.
  receivedKeys: createListSchema(requiredTextSchema),
  // The peer whose snapshot was last merged into `entries`.
  syncedPeerId: optionalTextSchema,
});

const INITIAL_STATE = checklistSchema.cast({});

export const checklistSlice = createSlice({
  name: 'checklist',
  initialState: INITIAL_STATE,
  reducers: {
    checklistEntriesMerged(state, { payload: incomingEntries }) {
      const { entries: previousEntries, receivedKeys } = original(state);
      const entries = mergeChecklistEntries(previousEntries, incomingEntries);
      if (entries === previousEntries) return;
      state.entries = entries;
      state.receivedKeys = receivedKeys.filter((key) => entries[key] === previousEntries[key]);
    },
    snapshotReceived(state, { payload: { peerId, receivedKeys } }) {
      state.syncedPeerId = peerId;
      state.receivedKeys.push(...receivedKeys);
    },
    receivedChecksKept(state) {
      state.receivedKeys = [];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(clockSetBack, (state, { payload: now }) =>
        hasFutureEntry(original(state).entries, now) ? INITIAL_STATE : state,
      )
      .addMatcher(isHandbookChanged, (state) => {
        // Without the reset, the paired device would restore the checks that it cleared.
        const reset = original(state).entries[createKey('nextSector')];
        return { ...INITIAL_STATE, entries: reset ? { [reset.key]: reset } : {} };
      });
  },
});

export const { checklistEntriesMerged, snapshotReceived, receivedChecksKept } =
  checklistSlice.actions;
