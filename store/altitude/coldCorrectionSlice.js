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

/** Returns `{ value: { temperatureC }, enteredAt }`, or null without one for this aerodrome. */
export function selectTemperatureEntry(state) {
  const entry = selectEntries(state).temperature;
  return entry?.value.elevationFeet === selectApproach(state).elevationFeet ? entry : null;
}
