import { createSelector } from '@reduxjs/toolkit';
import { calculateSectionProgress } from '../../domain/checklist/calculateSectionProgress.js';
import { findTrimTable, getCgStatus } from '../../domain/checklist/calculateTrim.js';
import { selectCatalog } from '../handbook/handbookApi.js';
import { selectSelectedAircraft } from '../packages/packagesSlice.js';

const selectItems = (state) => state.checklist.changes.items;

export const selectChecklistChanges = (state) => state.checklist.changes;

export const selectCgText = (state) => state.checklist.cgText;

/** The time at which the CG was entered, or Infinity without a CG. */
export const selectCgEnteredAt = (state) =>
  selectCgText(state) === '' ? Infinity : state.checklist.cgEnteredAt;

/** The selected aircraft's trim table; undefined without one, or until the catalog has loaded. */
export const selectTrimTable = (state) =>
  findTrimTable(selectCatalog(state)?.trimTables ?? [], selectSelectedAircraft(state)?.variant);

const selectCgStatus = createSelector([selectTrimTable, selectCgText], getCgStatus);

export const selectIsItemChecked = (state, itemId) => Boolean(selectItems(state)[itemId]?.checked);

export const selectCheckedItems = createSelector([selectItems], (items) =>
  Object.values(items).filter((item) => item.checked),
);

export const selectHasChecklistEntries = (state) =>
  selectCheckedItems(state).length > 0 || selectCgText(state) !== '';

export const selectSectionHasChecks = (state, sectionId) =>
  selectCheckedItems(state).some((item) => item.sectionId === sectionId);

/** The time of the oldest check, or Infinity when nothing is checked. */
export const selectOldestCheckAt = (state) =>
  Math.min(...selectCheckedItems(state).map((item) => item.updatedAt));

export const selectSectorStartedAt = (state) => state.checklist.changes.fullReset?.updatedAt;

export const selectExpansions = (state) => state.checklist.changes.expansions;

/** Called as `(state, section)`, where `section` is a CKL document. */
export const selectSectionProgress = createSelector(
  [(_state, section) => section, selectItems, selectCgStatus],
  calculateSectionProgress,
);
