import { createSelector } from '@reduxjs/toolkit';
import { addMonths } from '../../domain/ftl/calendarDates.js';
import { evaluateRoster } from '../../domain/ftl/checkRoster.js';
import { evaluateDuty } from '../../domain/ftl/evaluateDuty.js';
import { locateHomeBase } from '../../domain/ftl/rules/locations.js';
import { getZonedInstant } from '../../domain/time/timeZones.js';
import { dayTotalsSlice } from './dayTotalsSlice.js';
import { dutiesSlice, getDutyMonth } from './dutiesSlice.js';
import { selectAirportTimeZones, selectDutySettings } from './dutySettingsSlice.js';
import { selectDuty } from './dutyViewSlice.js';
import { listEntities } from './monthPartitions.js';

/** The home base as `{ code, timeZone }`, or null until the user has given it. */
export const selectHomeBase = createSelector(
  [(state) => selectDutySettings(state).homeBase, selectAirportTimeZones],
  (homeBase, airportTimeZones) => homeBase && locateHomeBase(homeBase, airportTimeZones),
);

// A month is checked with the duties since January of the year before, which the 12-month limit
// needs, and with the month after it.
export const getFirstCheckedMonth = (month) => `${Number(month.slice(0, 4)) - 1}-01`;

/** Every input of checkRoster except `duties`, for a roster that starts in `firstMonth` or later. */
export const selectRosterSettings = createSelector(
  [
    selectDutySettings,
    dayTotalsSlice.selectSlice,
    selectHomeBase,
    (_state, firstMonth = '1970-01') => firstMonth,
  ],
  (settings, dayTotals, homeBase, firstMonth) => {
    const { knownFromDate } = settings;
    const firstKnownDate = knownFromDate > firstMonth ? knownFromDate : firstMonth;
    return {
      ...settings,
      dayTotals: listEntities(dayTotals, firstMonth),
      knownFromAt:
        homeBase && knownFromDate && getZonedInstant(firstKnownDate, 0, homeBase.timeZone),
    };
  },
);

let latestRoster = null;

/** The result of evaluateRoster around `month`, or null without a home base. */
export const selectRoster = createSelector(
  [
    dutiesSlice.selectSlice,
    (state, month) => selectRosterSettings(state, getFirstCheckedMonth(month)),
    selectHomeBase,
    (_state, month) => month,
  ],
  (partitions, settings, homeBase, month) => {
    if (!homeBase) return null;
    const duties = listEntities(partitions, getFirstCheckedMonth(month), addMonths(month, 1));
    latestRoster = evaluateRoster(duties, settings, latestRoster);
    return latestRoster;
  },
);

function selectRosterOfDuty(state) {
  const duty = selectDuty(state);
  return duty && selectRoster(state, getDutyMonth(duty));
}

/** The result of evaluateDuty for the shown duty, or null without one or without a home base. */
export const selectDutyEvaluation = createSelector(
  [selectDuty, selectRosterOfDuty],
  (duty, roster) => roster && evaluateDuty(roster, duty.id),
);
