import { isFarFuture } from '../../domain/sync/clockSkew.js';
import { selectAltitudeInputChanges } from '../altitude/altitudeSlice.js';
import { selectHasChecklistEntries } from '../checklist/checklistSelectors.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { clockSetBack } from './clockActions.js';

const listStampInstants = (state) => [
  state.checklist.latestUpdatedAt,
  ...selectAltitudeInputChanges(state).map(({ updatedAt }) => updatedAt),
  ...Object.values(state.currentSteps).map(({ markedAt }) => markedAt),
];

export const discardFutureStamps = () => (dispatch, getState) => {
  const now = Date.now();
  if (!listStampInstants(getState()).some((instant) => isFarFuture(instant, now))) return;

  const hadChecklistEntries = selectHasChecklistEntries(getState());
  dispatch(clockSetBack(now));
  if (hadChecklistEntries && !selectHasChecklistEntries(getState())) {
    dispatch(noticeShown({ code: 'clockSetBack' }));
  }
};
