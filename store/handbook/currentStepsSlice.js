import { createSlice } from '@reduxjs/toolkit';
import { HOUR_MS } from '../../domain/time/units.js';
import { isFullReset } from '../checklist/checklistSlice.js';
import { isHandbookChanged } from '../packages/packagesSlice.js';

// A mark left from an earlier flight would suggest that the steps above it are done.
const MARK_LIFETIME_MS = 12 * HOUR_MS;

/** The step that the reader marked in each procedure: `{ [documentId]: { itemId, markedAt } }`. */
export const currentStepsSlice = createSlice({
  name: 'currentSteps',
  initialState: {},
  reducers: {
    currentStepToggled(state, { payload: { documentId, itemId, markedAt } }) {
      if (state[documentId]?.itemId === itemId) delete state[documentId];
      else state[documentId] = { itemId, markedAt };
    },
    expiredStepsCleared(state, { payload: now }) {
      for (const [documentId, { markedAt }] of Object.entries(state)) {
        if (now - markedAt > MARK_LIFETIME_MS) delete state[documentId];
      }
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isHandbookChanged, () => ({})).addMatcher(isFullReset, () => ({}));
  },
  selectors: {
    selectCurrentStepId: (state, documentId) => state[documentId]?.itemId,
  },
});

export const { currentStepToggled, expiredStepsCleared } = currentStepsSlice.actions;
export const { selectCurrentStepId } = currentStepsSlice.selectors;
