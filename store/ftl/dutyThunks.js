import { getDutyStartAt } from '../../domain/ftl/dutyTimes.js';
import { followSenderReport } from '../../domain/ftl/senderReport.js';
import { noticeDismissed, noticeShown, selectNotice } from '../notices/noticeSlice.js';
import { dutiesChanged, selectDuties } from './dutiesSlice.js';
import { dutySettingsChanged, selectDutySettings } from './dutySettingsSlice.js';
import { dutySelected, dutyViewChosen } from './dutyViewSlice.js';

const selectDutyById = (state, dutyId) => selectDuties(state).findLast(({ id }) => id === dutyId);

export const showDuty = (dutyId) => (dispatch) => {
  dispatch(dutySelected(dutyId));
  dispatch(dutyViewChosen('duty'));
};

/** Stores and selects `duty`. With a `notice`, the user can undo the change. */
export const saveDuty = (duty, notice) => (dispatch, getState) => {
  const savedDuty = selectDutyById(getState(), duty.id);
  // The undo of an earlier edit would overwrite this one.
  if (dutiesChanged.match(selectNotice(getState())?.undoAction)) dispatch(noticeDismissed());
  dispatch(dutiesChanged({ saved: [{ ...duty, savedAt: Date.now() }] }));
  dispatch(dutySelected(duty.id));
  if (notice) {
    const undoAction = dutiesChanged(
      savedDuty ? { saved: [savedDuty] } : { deletedIds: [duty.id] },
    );
    dispatch(noticeShown({ ...notice, undoAction }));
  }
};

export const deleteDuty = (duty) => (dispatch) => {
  const hasAlarm = duty.restPlan.periods.some(
    ({ alarmOn, endAt }) => alarmOn && endAt > Date.now(),
  );
  dispatch(dutiesChanged({ deletedIds: [duty.id] }));
  dispatch(
    noticeShown({ code: 'dutyDeleted', hasAlarm, undoAction: dutiesChanged({ saved: [duty] }) }),
  );
};

/** Sets the user's role, also in the duties that are still to come or unconfirmed. */
export const chooseCrewType = (crewType) => (dispatch, getState) => {
  const saved = selectDuties(getState())
    .filter((duty) => duty.needsConfirmation || getDutyStartAt(duty) > Date.now())
    .map((duty) => ({ ...duty, ...followSenderReport(duty, { crewType }) }));
  dispatch(dutySettingsChanged({ crewType }));
  dispatch(dutiesChanged({ saved }));
};

/** Records the user's word that no duty is missing in `gaps`. */
export const closeRosterGaps = (gaps) => (dispatch, getState) => {
  const { rosterGaps } = selectDutySettings(getState());
  const staysOpen = ({ firstDate }) => gaps.every((gap) => gap.firstDate !== firstDate);
  dispatch(dutySettingsChanged({ rosterGaps: rosterGaps.filter(staysOpen) }));
  dispatch(
    noticeShown({ code: 'rosterGapsClosed', undoAction: dutySettingsChanged({ rosterGaps }) }),
  );
};

export const askForDutySetup = () => (dispatch) => {
  dispatch(dutyViewChosen('duty'));
  dispatch(noticeShown({ code: 'dutySetupNeeded' }));
};
