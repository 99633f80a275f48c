import { createSelector } from '@reduxjs/toolkit';
import {
  DEFAULT_ALTITUDE_INPUTS,
  isValidAltitudeInput,
} from '../../domain/altitude/altitudeInputs.js';
import { createSyncedSlice } from '../syncedState/createSyncedSlice.js';

const syncedInputs = createSyncedSlice('altitude', isValidAltitudeInput);

export const {
  slice: altitudeSlice,
  schema: altitudeSchema,
  topic: altitudeTopic,
  setValue: setAltitudeInput,
} = syncedInputs;

export const selectAltitudeInputs = createSelector([syncedInputs.selectValues], (editedInputs) => ({
  ...DEFAULT_ALTITUDE_INPUTS,
  ...editedInputs,
}));

/** Returns undefined for an input that has its default value. */
export const selectAltitudeEntry = (state, name) => altitudeTopic.selectEntries(state)[name];

export function migrateAltitude({ altitude: { inputs } }) {
  const entries = Object.entries(inputs).map(([key, input]) => [
    key,
    { ...input, key, enteredAt: input.updatedAt },
  ]);
  return { entries: Object.fromEntries(entries) };
}
