import { createSelector, createSlice } from '@reduxjs/toolkit';
import { mixed, object } from 'yup';
import {
  DEFAULT_ALTITUDE_INPUTS,
  isValidAltitudeInput,
} from '../../domain/altitude/altitudeInputs.js';
import { createMapSchema } from '../../domain/schemaFields.js';
import { isFarFuture } from '../../domain/sync/clockSkew.js';
import { isNewer, WRITE_STAMP_FIELDS } from '../../domain/sync/lastWriteWins.js';
import { clockSetBack } from '../peers/clockActions.js';

export const altitudeSchema = object({
  inputs: createMapSchema(object({ value: mixed().required(), ...WRITE_STAMP_FIELDS })),
}).test('inputs', 'inputs holds a value that is invalid for its name', ({ inputs }) =>
  Object.entries(inputs).every(([name, { value }]) => isValidAltitudeInput(name, value)),
);

/** `inputs` maps the name of each input ever edited to `{ value, updatedAt, updatedBy }`. */
export const altitudeSlice = createSlice({
  name: 'altitude',
  initialState: altitudeSchema.cast({}),
  reducers: {
    altitudeInputChanged(state, { payload: { name, value, updatedAt, updatedBy } }) {
      const input = { value, updatedAt, updatedBy };
      if (isNewer(input, state.inputs[name])) state.inputs[name] = input;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(clockSetBack, (state, { payload: now }) => {
      for (const input of Object.values(state.inputs)) {
        if (isFarFuture(input.updatedAt, now)) input.updatedAt = 0;
      }
    });
  },
});

export const { altitudeInputChanged } = altitudeSlice.actions;

export const selectAltitudeInputChanges = createSelector(
  [(state) => state.altitude.inputs],
  (inputs) => Object.entries(inputs).map(([name, input]) => ({ name, ...input })),
);

export const selectAltitudeInputs = createSelector([selectAltitudeInputChanges], (changes) => ({
  ...DEFAULT_ALTITUDE_INPUTS,
  ...Object.fromEntries(changes.map(({ name, value }) => [name, value])),
}));
