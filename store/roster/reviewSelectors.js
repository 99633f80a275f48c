// These selectors load the readers, the rules and the airport table, so only screens may import them.
import { createSelector } from '@reduxjs/toolkit';
import { getMonthOfDate } from '../../domain/ftl/calendarDates.js';
import { assessImport, listDutyChanges } from '../../domain/roster/assessImport.js';
import { readCalendarEvents } from '../../domain/roster/calendar/readCalendarEvents.js';
import { MAX_DISMISSED_COUNT } from '../../domain/roster/limits.js';
import { planCalendarImport } from '../../domain/roster/planCalendarImport.js';
import { planLogbookImport } from '../../domain/roster/planLogbookImport.js';
import { planRestore, replaceByKey } from '../../domain/roster/planRestore.js';
import { getZonedDate } from '../../domain/time/timeZones.js';
import { dayTotalsChanged, dayTotalsSlice } from '../ftl/dayTotalsSlice.js';
import { dutiesChanged, dutiesSlice, getDutyMonth } from '../ftl/dutiesSlice.js';
import { selectAirportTimeZones, selectDutySettings } from '../ftl/dutySettingsSlice.js';
import { listEntities } from '../ftl/monthPartitions.js';
import {
  getFirstCheckedMonth,
  selectHomeBase,
  selectRosterSettings,
} from '../ftl/rosterSelectors.js';
import { selectImportSettings } from './importSettingsSlice.js';
import { selectRosterData } from './importThunks.js';

/** What the user has answered in a review. Nothing of it is stored before the import is saved. */
export const NO_ANSWERS = {
  assumedZone: null,
  codeMeanings: [],
  dismissedChecksums: [],
  dutyAnswers: {},
  reportLeadMinutes: null,
};

const selectCodeMeanings = createSelector(
  [
    (state) => selectImportSettings(state).codeMeanings,
    (_state, _source, answers) => answers.codeMeanings,
  ],
  (savedMeanings, meanings) => replaceByKey([...savedMeanings, ...meanings], 'code'),
);

const selectAssumedZone = (_state, source, answers) =>
  answers.assumedZone ?? source.calendar?.assumedZone ?? null;

const selectReading = createSelector(
  [
    (_state, source) => source.events,
    (state) => selectDutySettings(state).homeBase,
    selectAirportTimeZones,
    selectCodeMeanings,
    selectAssumedZone,
  ],
  (events, homeBase, airportTimeZones, codeMeanings, assumedZone) => ({
    ...readCalendarEvents(events, { homeBase, airportTimeZones, codeMeanings, assumedZone }),
    codeMeanings,
    assumedZone,
  }),
);

const PLAN_INPUTS = [selectRosterData, selectHomeBase, (_state, source) => source];

const selectCalendarPlan = createSelector(
  [...PLAN_INPUTS, selectReading, (_state, _source, answers) => answers],
  (stored, home, { calendar, readAt }, reading, answers) => {
    const { codeMeanings, assumedZone, daysOff } = reading;
    const checksums = new Set([
      ...stored.importSettings.dismissedChecksums,
      ...answers.dismissedChecksums,
    ]);
    const reportLeadMinutes = answers.reportLeadMinutes ?? stored.importSettings.reportLeadMinutes;
    const unreadEvents = reading.unreadEvents.filter(({ checksum }) => !checksums.has(checksum));
    const dismissedEvents = reading.unreadEvents.filter(({ checksum }) => checksums.has(checksum));
    const facts = {
      unreadEvents,
      dismissedEvents,
      daysOff,
      codeMeanings,
      reportLeadMinutes,
      assumedZone,
    };
    // A calendar without a duty is the wrong one, or not synchronised: it cancels and confirms nothing.
    if (reading.duties.length === 0) return { ...facts, entries: [], changes: null };

    const { entries, changes } = planCalendarImport({ ...reading, unreadEvents }, stored, {
      dutyAnswers: answers.dutyAnswers,
      reportLeadMinutes,
      isFromDevice: Boolean(calendar),
      homeZone: home.timeZone,
      now: readAt,
    });
    const importSettings = {
      codeMeanings,
      reportLeadMinutes,
      dismissedChecksums: [...checksums].slice(-MAX_DISMISSED_COUNT),
      ...(calendar && { calendar: { ...calendar, assumedZone, savedAt: readAt } }),
    };
    return { ...facts, entries, changes: { ...changes, importSettings } };
  },
);

const PLAN_SELECTORS = {
  calendar: selectCalendarPlan,
  logbook: createSelector(PLAN_INPUTS, (stored, home, { dayTotals, readAt }) =>
    planLogbookImport(dayTotals, stored, { today: getZonedDate(readAt, home.timeZone) }),
  ),
  export: createSelector(PLAN_INPUTS, (stored, _home, { exported, readAt }) =>
    planRestore(exported, stored, { now: readAt }),
  ),
};

/** What importing `source` would change. Its `changes` are null when there is nothing to import. */
export const selectImportPlan = (state, source, answers = NO_ANSWERS) =>
  PLAN_SELECTORS[source.kind](state, source, answers);

const selectDutyState = createSelector(
  [dutiesSlice.selectSlice, dayTotalsSlice.selectSlice, selectDutySettings],
  (duties, dayTotals, dutySettings) => ({ duties, dayTotals, dutySettings }),
);

/** The plan with its `changes` for saveImport and their effect on legality, from assessImport. */
export const selectImportReview = createSelector(
  [selectImportPlan, selectDutyState, (_state, source) => source.readAt],
  (plan, savedState, readAt) => {
    const changes = plan.changes && { ...plan.changes, duties: listDutyChanges(plan.entries) };
    const nextState = {
      duties: dutiesSlice.reducer(savedState.duties, dutiesChanged(changes?.duties ?? {})),
      dayTotals: dayTotalsSlice.reducer(
        savedState.dayTotals,
        dayTotalsChanged(changes?.dayTotals ?? {}),
      ),
      dutySettings: { ...savedState.dutySettings, ...changes?.dutySettings },
    };
    const months = plan.entries.flatMap(({ duty, savedDuty = duty }) =>
      [duty, savedDuty].map(getDutyMonth),
    );
    const firstMonth = getFirstCheckedMonth(
      [getMonthOfDate(getZonedDate(readAt, 0)), ...months].sort()[0],
    );
    const getRosterInput = (state) => ({
      duties: listEntities(state.duties, firstMonth),
      // A new device has no home base before a restore.
      settings: selectRosterSettings(selectHomeBase(state) ? state : nextState, firstMonth),
    });
    return {
      ...plan,
      ...assessImport(plan.entries, getRosterInput(savedState), getRosterInput(nextState)),
      changes,
      readAt,
      homeBase: selectHomeBase(nextState),
      airportTimeZones: selectAirportTimeZones(nextState),
    };
  },
);
