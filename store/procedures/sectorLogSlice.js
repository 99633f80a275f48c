import { createSelector, createSlice } from '@reduxjs/toolkit';
import { object } from 'yup';
import { isAnswer } from '../../domain/checklist/checklistEntries.js';
import { isProcedure } from '../../domain/checklist/documentItems.js';
import { isValidChecklistValue, parseKey } from '../../domain/checklist/entryKeys.js';
import {
  createListSchema,
  createOptionalSchema,
  flagSchema,
  requiredTextSchema,
} from '../../domain/schemaFields.js';
import { createEntrySchema } from '../../domain/sync/lastWriteWins.js';
import { selectCrewWork } from '../checklist/checklistSelectors.js';
import { checklistEntriesMerged } from '../checklist/checklistSlice.js';
import { selectCatalog } from '../handbook/handbookApi.js';
import { aircraftSchema } from '../packages/packageSchemas.js';
import { selectActivePackageId, selectSelectedAircraft } from '../packages/packagesSlice.js';

const entriesSchema = createListSchema(
  createEntrySchema(isValidChecklistValue).shape({ isReset: flagSchema }),
);

export const sectorLogSchema = object({
  // What the reset of one checklist or procedure has removed in this sector.
  resetEntries: entriesSchema,
  previousSector: createOptionalSchema(
    object({ packageId: requiredTextSchema, aircraft: aircraftSchema, entries: entriesSchema }),
  ),
});

/** The crew's actions that the checklist slice no longer holds. Each device keeps its own. */
export const sectorLogSlice = createSlice({
  name: 'sectorLog',
  initialState: sectorLogSchema.cast({}),
  reducers: {
    entriesReset(state, { payload: entries }) {
      state.resetEntries.push(...entries.map((entry) => ({ ...entry, isReset: true })));
    },
    sectorClosed(state, { payload: { entries, ...sector } }) {
      const allEntries = [...state.resetEntries, ...entries];
      // Both pilots may press "Next sector".
      if (!allEntries.some(isAnswer)) return;
      state.previousSector = { ...sector, entries: allEntries };
      state.resetEntries = [];
    },
  },
  extraReducers: (builder) => {
    // An undo returns entries to the checklist slice.
    builder.addCase(checklistEntriesMerged, (state, { payload: entries }) => {
      const restoredEntries = entries.filter(({ enteredAt, updatedAt }) => enteredAt < updatedAt);
      if (restoredEntries.length === 0) return;
      const isStillCleared = ({ key, enteredAt }) =>
        !restoredEntries.some((entry) => entry.key === key && entry.enteredAt === enteredAt);
      state.resetEntries = state.resetEntries.filter(isStillCleared);
      if (!state.previousSector?.entries.some(isStillCleared)) state.previousSector = null;
      else state.previousSector.entries = state.previousSector.entries.filter(isStillCleared);
    });
  },
  selectors: {
    selectPreviousSector: (state) => state.previousSector,
  },
});

export const { entriesReset, sectorClosed } = sectorLogSlice.actions;
export const { selectPreviousSector } = sectorLogSlice.selectors;

export const selectCurrentSector = createSelector(
  [
    selectActivePackageId,
    selectSelectedAircraft,
    (state) => state.sectorLog.resetEntries,
    selectCrewWork,
  ],
  (packageId, aircraft, resetEntries, entries) => ({
    packageId,
    aircraft,
    entries: [...resetEntries, ...entries],
  }),
);

/** Whether the previous sector ran an emergency or abnormal procedure of the handbook in use. */
export function selectHasLoggedProcedure(state) {
  const sector = selectPreviousSector(state);
  if (sector?.packageId !== selectActivePackageId(state)) return false;
  const documentIds = new Set(sector.entries.map(({ key }) => parseKey(key).documentId));
  return (selectCatalog(state)?.documents ?? []).some(
    (summary) => isProcedure(summary) && documentIds.has(summary.id),
  );
}
