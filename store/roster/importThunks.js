import { createAction, createSelector } from '@reduxjs/toolkit';
import { writeDutyExport } from '../../domain/roster/export/writeDutyExport.js';
import { runStepsInSlices } from '../../domain/roster/steps.js';
import { getZonedDate } from '../../domain/time/timeZones.js';
import { dayTotalsChanged, selectDayTotals } from '../ftl/dayTotalsSlice.js';
import { dutiesChanged, selectDuties } from '../ftl/dutiesSlice.js';
import { dutySettingsChanged, selectDutySettings } from '../ftl/dutySettingsSlice.js';
import { dutySelected, dutyViewChosen } from '../ftl/dutyViewSlice.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { importSettingsChanged, selectImportSettings } from './importSettingsSlice.js';
import { rosteredDutiesChanged, selectRosteredDuties } from './rosteredDutiesSlice.js';

/** The `changes` of an import hold the payload of any of these actions. */
const CHANGE_ACTIONS = {
  dutySettings: dutySettingsChanged,
  dayTotals: dayTotalsChanged,
  duties: dutiesChanged,
  rosteredDuties: rosteredDutiesChanged,
  importSettings: importSettingsChanged,
};

/** Everything that an import can change, under the same names. */
export const selectRosterData = createSelector(
  [selectDutySettings, selectDayTotals, selectDuties, selectRosteredDuties, selectImportSettings],
  (dutySettings, dayTotals, duties, rosteredDuties, importSettings) => ({
    dutySettings,
    dayTotals,
    duties,
    rosteredDuties,
    importSettings,
  }),
);

export const importUndone = createAction('roster/importUndone');

/** The actions are dispatched in one turn, so the storage commits them together. */
export const applyChanges = (changes) => (dispatch) => {
  for (const [name, createChangeAction] of Object.entries(CHANGE_ACTIONS)) {
    if (changes[name]) dispatch(createChangeAction(changes[name]));
  }
};

function invertChange(stored, change) {
  if (!Array.isArray(stored)) {
    return Object.fromEntries(Object.keys(change).map((field) => [field, stored[field]]));
  }
  const savedIds = change.saved.map(({ id }) => id);
  const touchedIds = new Set([...savedIds, ...(change.deletedIds ?? [])]);
  return { deletedIds: savedIds, saved: stored.filter(({ id }) => touchedIds.has(id)) };
}

/** Stores a `review` of reviewImport, with Undo, and shows the roster at its next duty. */
export const saveImport =
  ({ changes, entries, readAt }) =>
  (dispatch, getState) => {
    const stored = selectRosterData(getState());
    const inverseChanges = Object.entries(changes).map(([name, change]) => [
      name,
      invertChange(stored[name], change),
    ]);
    const shownEntry = entries.find(({ result }) => result.endAt >= readAt) ?? entries.at(-1);

    dispatch(applyChanges(changes));
    dispatch(dutySelected(shownEntry?.duty.id ?? null));
    dispatch(dutyViewChosen('roster'));
    dispatch(
      noticeShown({
        code: entries.length > 0 ? 'rosterImported' : 'logbookImported',
        changeCount: changes.duties.saved.length + changes.duties.deletedIds.length,
        undoAction: importUndone(Object.fromEntries(inverseChanges)),
      }),
    );
  };

export const shareDutyExport =
  (signal) =>
  async (_dispatch, getState, { systemShare }) => {
    const now = Date.now();
    await systemShare.shareFile({
      fileName: `Crosscheck duties ${getZonedDate(now, 0)}.csv`,
      mimeType: 'text/csv',
      content: await runStepsInSlices(writeDutyExport(selectRosterData(getState()), now), signal),
    });
  };
