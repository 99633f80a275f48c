import { createSlice } from '@reduxjs/toolkit';
import { HOUR_MS } from '../../domain/time/units.js';
import { isFullReset } from '../checklist/checklistSlice.js';
import { isHandbookChanged } from '../packages/packagesSlice.js';
import { getSharedTime } from '../peers/peersSlice.js';

// A mark left from an earlier flight would suggest that the steps above it are done.
const MARK_LIFETIME_MS = 12 * HOUR_MS;

const keepMarksAfter = (marks, instant) =>
  Object.fromEntries(Object.entries(marks).filter(([, { markedAt }]) => markedAt > instant));

/** The step that the reader marked in each procedure: `{ [documentId]: { itemId, markedAt } }`. */
export const currentStepsSlice = createSlice({
  name: 'currentSteps',
  initialState: {},
  reducers: {
    currentStepToggled(state, { payload: { documentId, itemId, markedAt } }) {
      if (state[documentId]?.itemId === itemId) delete state[documentId];
      else state[documentId] = { itemId, markedAt };
    },
    expiredStepsCleared: (state, { payload: now }) => keepMarksAfter(state, now - MARK_LIFETIME_MS),
  },
  extraReducers: (builder) => {
    builder
      .addMatcher(isHandbookChanged, () => ({}))
      // A reset can arrive late from the paired device.
      .addMatcher(isFullReset, (state, { payload: reset }) =>
        keepMarksAfter(state, reset.updatedAt),
      );
  },
  selectors: {
    selectCurrentStepId: (state, documentId) => state[documentId]?.itemId,
  },
});

export const { currentStepToggled, expiredStepsCleared } = currentStepsSlice.actions;
export const { selectCurrentStepId } = currentStepsSlice.selectors;

export const toggleCurrentStep = (documentId, itemId) => (dispatch, getState) =>
  dispatch(currentStepToggled({ documentId, itemId, markedAt: getSharedTime(getState()) }));
