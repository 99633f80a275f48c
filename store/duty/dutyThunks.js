import { noticeDismissed, selectNotice } from '../notices/noticeSlice.js';
import { dutyEdited } from './dutySlice.js';

/** Stores `changes` and withdraws the undo of an earlier edit, which would overwrite them. */
export const editDuty = (changes) => (dispatch, getState) => {
  if (dutyEdited.match(selectNotice(getState())?.undoAction)) dispatch(noticeDismissed());
  dispatch(dutyEdited(changes));
};
