import { createSelector } from '@reduxjs/toolkit';
import { evaluateDuty } from '../../domain/ftl/evaluateDuty.js';
import { selectPlannedRestMinutes } from '../crewRest/crewRestSelectors.js';
import {
  selectDuty,
  selectDutyHistory,
  selectHasFrm,
  selectHomeBaseTimeZone,
} from './dutySlice.js';

/** The result of evaluateDuty for the current duty, or null. */
export const selectDutyEvaluation = createSelector(
  [selectDuty, selectDutyHistory, selectPlannedRestMinutes, selectHomeBaseTimeZone, selectHasFrm],
  (duty, history, plannedRest, homeBaseTimeZone, hasFrm) =>
    duty && evaluateDuty({ duty, history, plannedRest, homeBaseTimeZone, hasFrm }),
);

export const selectHistoryNewestFirst = createSelector([selectDutyHistory], (history) =>
  history.toReversed().sort((first, second) => Date.parse(second.date) - Date.parse(first.date)),
);

export const selectFirstHistoryDate = (state) => selectHistoryNewestFirst(state).at(-1)?.date;
