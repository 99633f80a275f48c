import { createSlice } from '@reduxjs/toolkit';
import { object } from 'yup';
import { MAX_ENTRY_AGE_MS } from '../../domain/checklist/entryAge.js';
import { createKey } from '../../domain/checklist/entryKeys.js';
import { createMapSchema, instantSchema, requiredTextSchema } from '../../domain/schemaFields.js';
import { isFutureEntry } from '../../domain/sync/clockSkew.js';
import { checklistEntriesMerged } from '../checklist/checklistSlice.js';
import { clockSetBack } from '../lifecycleActions.js';
import { isHandbookChanged } from '../packages/packagesSlice.js';
import { getSharedTime } from '../pairing/pairingSlice.js';

const keepMarksAfter = (marks, instant) =>
  Object.fromEntries(Object.entries(marks).filter(([, { markedAt }]) => markedAt > instant));

export const currentStepsSchema = createMapSchema(
  object({ itemId: requiredTextSchema, markedAt: instantSchema }),
);

/** The step that the reader marked in each procedure: `{ [documentId]: { itemId, markedAt } }`. */
export const currentStepsSlice = createSlice({
  name: 'currentSteps',
  initialState: currentStepsSchema.cast({}),
  reducers: {
    currentStepToggled(state, { payload: { documentId, itemId, markedAt } }) {
      if (state[documentId]?.itemId === itemId) delete state[documentId];
      else state[documentId] = { itemId, markedAt };
    },
    // A mark left from an earlier flight would suggest that the steps above it are done.
    expiredStepsCleared: (state, { payload: now }) => keepMarksAfter(state, now - MAX_ENTRY_AGE_MS),
  },
  extraReducers: (builder) => {
    builder
      .addCase(clockSetBack, (state, { payload: now }) => {
        for (const [documentId, { markedAt }] of Object.entries(state)) {
          if (isFutureEntry({ updatedAt: markedAt }, now)) delete state[documentId];
        }
      })
      .addMatcher(isHandbookChanged, () => ({}))
      // A reset can arrive late from the paired device.
      .addMatcher(checklistEntriesMerged.match, (state, { payload: entries }) => {
        const reset = entries.find(({ key }) => key === createKey('nextSector'));
        return reset ? keepMarksAfter(state, reset.updatedAt) : state;
      });
  },
  selectors: {
    selectCurrentStepId: (state, documentId) => state[documentId]?.itemId,
    /** Infinity when no step is marked. */
    selectNextStepExpiryAt: (state) =>
      Math.min(...Object.values(state).map(({ markedAt }) => markedAt)) + MAX_ENTRY_AGE_MS,
  },
});

export const { currentStepToggled, expiredStepsCleared } = currentStepsSlice.actions;
export const { selectCurrentStepId, selectNextStepExpiryAt } = currentStepsSlice.selectors;

export const toggleCurrentStep = (documentId, itemId) => (dispatch, getState) =>
  dispatch(currentStepToggled({ documentId, itemId, markedAt: getSharedTime(getState()) }));
