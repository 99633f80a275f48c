import { createSelector } from '@reduxjs/toolkit';
import { calculateSectionProgress } from '../../domain/checklist/calculateSectionProgress.js';
import { findTrimTable, getCgStatus } from '../../domain/checklist/calculateTrim.js';
import { isAnswer } from '../../domain/checklist/checklistEntries.js';
import { createKey, parseKey } from '../../domain/checklist/entryKeys.js';
import { selectCatalog } from '../handbook/handbookApi.js';
import { selectSelectedAircraft } from '../packages/packagesSlice.js';
import { selectDeviceId } from '../settings/settingsSlice.js';

export const selectChecklistEntries = (state) => state.checklist.entries;

export const selectAnswers = createSelector([selectChecklistEntries], (entries) =>
  Object.values(entries).filter(isAnswer),
);

export const selectReceivedKeys = (state) => state.checklist.receivedKeys;

export const selectReceivedCheckCount = (state) =>
  selectAnswers(state).filter(({ key }) => selectReceivedKeys(state).includes(key)).length;

const selectItems = createSelector([selectAnswers], (answers) =>
  Object.fromEntries(
    answers.map(({ key, enteredAt }) => {
      const { id, documentId } = parseKey(key);
      return [id, { itemId: id, sectionId: documentId, checked: true, updatedAt: enteredAt }];
    }),
  ),
);

const selectOwnCg = (state) =>
  selectChecklistEntries(state)[createKey('cg', selectDeviceId(state))];

export const selectCgText = (state) => selectOwnCg(state)?.value?.text ?? '';

/** The time at which the CG was entered, or Infinity without a CG. */
export const selectCgEnteredAt = (state) =>
  selectCgText(state) === '' ? Infinity : selectOwnCg(state).enteredAt;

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

export const selectSectorStartedAt = (state) =>
  selectChecklistEntries(state)[createKey('nextSector')]?.updatedAt;

/** The first of `sections` is open until the crew closes it. */
export const selectExpandedIds = (state, sections) =>
  sections
    .map(({ id }) => id)
    .filter(
      (id, index) =>
        selectChecklistEntries(state)[createKey('expansion', id)]?.value ?? index === 0,
    );

/** Called as `(state, section)`, where `section` is a CKL document. */
export const selectSectionProgress = createSelector(
  [(_state, section) => section, selectItems, selectCgStatus],
  calculateSectionProgress,
);
