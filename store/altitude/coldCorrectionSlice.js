import { EMPTY_APPROACH, isValidColdInput } from '../../domain/altitude/approach.js';
import { createSyncedSlice } from '../syncedState/createSyncedSlice.js';

export const {
  slice: coldCorrectionSlice,
  schema: coldCorrectionSchema,
  topic: coldCorrectionTopic,
  setValue: setColdInput,
} = createSyncedSlice('coldCorrection', isValidColdInput);

const { selectEntries } = coldCorrectionTopic;

export const selectApproach = (state) => selectEntries(state).approach?.value ?? EMPTY_APPROACH;

/** Returns `{ value, enteredAt }`, or null without a temperature. */
export function selectTemperatureEntry(state) {
  const entry = selectEntries(state).temperatureC;
  return entry && entry.value !== null ? entry : null;
}
