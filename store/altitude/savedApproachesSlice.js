import { createSlice } from '@reduxjs/toolkit';
import { object } from 'yup';
import { approachSchema } from '../../domain/altitude/approach.js';
import { createListSchema } from '../../domain/schemaFields.js';

export const savedApproachesSchema = object({ approaches: createListSchema(approachSchema) });

const getNameKey = ({ name }) => name.toLowerCase();

const listOtherApproaches = (approaches, approach) =>
  approaches.filter((other) => getNameKey(other) !== getNameKey(approach));

/** Ordered and identified by name, ignoring case. */
export const savedApproachesSlice = createSlice({
  name: 'savedApproaches',
  initialState: savedApproachesSchema.cast({}),
  reducers: {
    approachSaved(state, { payload: approach }) {
      state.approaches = [...listOtherApproaches(state.approaches, approach), approach].sort(
        (first, second) => (getNameKey(first) < getNameKey(second) ? -1 : 1),
      );
    },
    approachDeleted(state, { payload: approach }) {
      state.approaches = listOtherApproaches(state.approaches, approach);
    },
  },
  selectors: {
    selectSavedApproaches: (state) => state.approaches,
    selectSavedApproach: (state, name) =>
      state.approaches.find((approach) => getNameKey(approach) === getNameKey({ name })),
  },
});

export const { approachSaved, approachDeleted } = savedApproachesSlice.actions;
export const { selectSavedApproaches, selectSavedApproach } = savedApproachesSlice.selectors;
