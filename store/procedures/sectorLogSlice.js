import { createSelector, createSlice } from '@reduxjs/toolkit';
import { object } from 'yup';
import { listLoggedActions, loggedActionSchema } from '../../domain/checklist/sectorLog.js';
import {
  createListSchema,
  createOptionalSchema,
  requiredTextSchema,
} from '../../domain/schemaFields.js';
import { selectCrewWork } from '../checklist/checklistSelectors.js';
import { checklistEntriesMerged } from '../checklist/checklistSlice.js';
import { selectStartedDocuments } from '../checklist/progressSelectors.js';
import { aircraftSchema } from '../packages/packageSchemas.js';
import { selectActivePackage, selectSelectedAircraft } from '../packages/packagesSlice.js';

export const sectorLogSchema = object({
  // What the reset of one checklist or procedure has removed in this sector.
  resetActions: createListSchema(loggedActionSchema),
  previousSector: createOptionalSchema(
    object({
      aircraftType: requiredTextSchema,
      qrhVersion: requiredTextSchema,
      aircraft: aircraftSchema,
      actions: createListSchema(loggedActionSchema),
    }),
  ),
});

/** The crew's actions that the checklist slice no longer holds. Each device keeps its own. */
export const sectorLogSlice = createSlice({
  name: 'sectorLog',
  initialState: sectorLogSchema.cast({}),
  reducers: {
    actionsReset(state, { payload: actions }) {
      state.resetActions.push(...actions.map((action) => ({ ...action, isReset: true })));
    },
    sectorClosed(state, { payload: sector }) {
      const actions = [...state.resetActions, ...sector.actions];
      // Both pilots may press "Next sector".
      if (actions.every(({ cgText }) => cgText)) return;
      state.previousSector = { ...sector, actions };
      state.resetActions = [];
    },
  },
  extraReducers: (builder) => {
    // An undo returns entries to the checklist slice.
    builder.addCase(checklistEntriesMerged, (state, { payload: entries }) => {
      const restoredEntries = entries.filter(({ enteredAt, updatedAt }) => enteredAt < updatedAt);
      if (restoredEntries.length === 0) return;
      const isStillCleared = ({ key, enteredAt }) =>
        !restoredEntries.some((entry) => entry.key === key && entry.enteredAt === enteredAt);
      state.resetActions = state.resetActions.filter(isStillCleared);
      if (!state.previousSector?.actions.some(isStillCleared)) state.previousSector = null;
      else state.previousSector.actions = state.previousSector.actions.filter(isStillCleared);
    });
  },
  selectors: {
    selectPreviousSector: (state) => state.previousSector,
  },
});

export const { actionsReset, sectorClosed } = sectorLogSlice.actions;
export const { selectPreviousSector } = sectorLogSlice.selectors;

/** Has the form of the previous sector, and is null without a selected aircraft. */
export const selectCurrentSector = createSelector(
  [
    selectActivePackage,
    selectSelectedAircraft,
    (state) => state.sectorLog.resetActions,
    selectCrewWork,
    selectStartedDocuments,
  ],
  (qrhPackage, aircraft, resetActions, entries, documents) => {
    if (!qrhPackage || !aircraft) return null;
    const { aircraftType, qrhVersion } = qrhPackage;
    const actions = [...resetActions, ...listLoggedActions(entries, documents)];
    return { aircraftType, qrhVersion, aircraft, actions };
  },
);
