import { suggestRestSector } from '../../domain/crewRest/cruiseTimes.js';
import { findNextRotation } from '../../domain/crewRest/rotations.js';
import { selectRestPeriods } from '../crewRest/crewRestSelectors.js';
import { restPeriodsReplaced } from '../crewRest/crewRestSlice.js';
import { noticeDismissed, selectNotice } from '../notices/noticeSlice.js';
import { crewRestSectorSelected, dutyEdited, dutyStarted } from './dutySlice.js';

/** Unfinished crew rest that was planned without a duty is assigned to `duty`, with its alarms. */
export const startDuty = (duty) => (dispatch, getState) => {
  const now = Date.now();
  dispatch(dutyStarted({ ...duty, savedAt: now }));
  const hasUnfinishedRest = findNextRotation(selectRestPeriods(getState()), now) !== null;
  if (hasUnfinishedRest) dispatch(crewRestSectorSelected(suggestRestSector(duty).id));
  else dispatch(restPeriodsReplaced([]));
};

/** Stores `changes` and withdraws the undo of an earlier edit, which would overwrite them. */
export const editDuty = (changes) => (dispatch, getState) => {
  if (dutyEdited.match(selectNotice(getState())?.undoAction)) dispatch(noticeDismissed());
  dispatch(dutyEdited(changes));
};
