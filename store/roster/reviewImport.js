// The generators here are steps, as in steps.js.
import { getMonthOfDate } from '../../domain/ftl/calendarDates.js';
import { assessImport, isChange, listDutyChanges } from '../../domain/roster/assessImport.js';
import { readCalendarEvents } from '../../domain/roster/calendar/readCalendarEvents.js';
import { MAX_DISMISSED_COUNT } from '../../domain/roster/limits.js';
import { planCalendarImport } from '../../domain/roster/planCalendarImport.js';
import { planLogbookImport } from '../../domain/roster/planLogbookImport.js';
import { planRestore, replaceByKey } from '../../domain/roster/planRestore.js';
import { mapInSteps } from '../../domain/roster/steps.js';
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
import { selectRosterData } from './importThunks.js';

/** What the user has answered in a review. Nothing of it is stored before the import is saved. */
export const NO_ANSWERS = {
  assumedZone: null,
  carrierMeanings: [],
  codeMeanings: [],
  dismissedChecksums: [],
  dutyAnswers: {},
  removesAbsentTotals: false,
  reportLeadMinutes: null,
};

function* planCalendar(state, { events, calendar, readAt }, answers) {
  const stored = selectRosterData(state);
  const { homeBase, airportTimeZones } = stored.dutySettings;
  const remembered = stored.importSettings;
  const codeMeanings = replaceByKey([...remembered.codeMeanings, ...answers.codeMeanings], 'code');
  const carrierMeanings = replaceByKey(
    [...remembered.carrierMeanings, ...answers.carrierMeanings],
    'carrier',
  );
  const assumedZone = answers.assumedZone ?? calendar?.assumedZone ?? null;
  const reportLeadMinutes = answers.reportLeadMinutes ?? remembered.reportLeadMinutes;
  const checksums = new Set([...remembered.dismissedChecksums, ...answers.dismissedChecksums]);

  const reading = yield* readCalendarEvents(events, {
    homeBase,
    airportTimeZones,
    codeMeanings,
    carrierMeanings,
    assumedZone,
  });
  const plan = yield* planCalendarImport(reading, stored, {
    dutyAnswers: answers.dutyAnswers,
    dismissedChecksums: checksums,
    reportLeadMinutes,
    isFromDevice: Boolean(calendar),
    homeZone: selectHomeBase(state).timeZone,
    now: readAt,
  });
  const importSettings = {
    codeMeanings,
    carrierMeanings,
    reportLeadMinutes,
    dismissedChecksums: [...checksums].slice(-MAX_DISMISSED_COUNT),
    ...(calendar && { calendar: { ...calendar, assumedZone, savedAt: readAt } }),
  };
  return {
    ...plan,
    changes: plan.changes && { ...plan.changes, importSettings },
    daysOff: reading.daysOff,
    carriers: reading.carriers,
    codeMeanings,
    reportLeadMinutes,
    assumedZone,
  };
}

/** What importing a source would change. Its `changes` are null when there is nothing to import. */
const PLANNERS = {
  calendar: planCalendar,
  logbook: (state, { dayTotals, readAt }, { removesAbsentTotals }) =>
    planLogbookImport(dayTotals, selectRosterData(state), {
      today: getZonedDate(readAt, selectHomeBase(state).timeZone),
      removesAbsentTotals,
    }),
  export: (state, { exported, readAt }) =>
    planRestore(exported, selectRosterData(state), { now: readAt }),
};

function* assessPlan(savedState, plan, readAt) {
  const changes = plan.changes && { ...plan.changes, duties: listDutyChanges(plan.entries) };
  const nextState = {
    duties: dutiesSlice.reducer(savedState.duties, dutiesChanged(changes?.duties ?? {})),
    dayTotals: dayTotalsSlice.reducer(
      savedState.dayTotals,
      dayTotalsChanged(changes?.dayTotals ?? {}),
    ),
    dutySettings: { ...selectDutySettings(savedState), ...changes?.dutySettings },
  };
  yield;
  const months = yield* mapInSteps(plan.entries, ({ duty, savedDuty = duty }) =>
    [duty, savedDuty].map(getDutyMonth),
  );
  const firstMonth = getFirstCheckedMonth(
    [getMonthOfDate(getZonedDate(readAt, 0)), ...months.flat()].sort()[0],
  );
  const getRosterInput = (state) => ({
    duties: listEntities(state.duties, firstMonth),
    // A new device has no home base before a restore.
    settings: selectRosterSettings(selectHomeBase(state) ? state : nextState, firstMonth),
  });
  return {
    ...plan,
    ...(yield* assessImport(plan.entries, getRosterInput(savedState), getRosterInput(nextState))),
    changes,
    readAt,
    homeBase: selectHomeBase(nextState),
    airportTimeZones: selectAirportTimeZones(nextState),
  };
}

/** The plan for `source`, with its `changes` for saveImport and the result of assessImport. */
export function* reviewImport(state, source, answers) {
  const plan = yield* PLANNERS[source.kind](state, source, answers);
  return yield* assessPlan(state, plan, source.readAt);
}

/** What waits in the calendar `source`. The rules run only when a duty has changed. */
export function* summarizeRefresh(state, source) {
  const plan = yield* planCalendar(state, source, NO_ANSWERS);
  const summary = {
    hasDuties: plan.changes !== null,
    changeCount: plan.entries.filter(isChange).length,
    unreadCount: plan.unreadEvents.length,
  };
  if (summary.changeCount === 0) return summary;

  const { entries, newFindings } = yield* assessPlan(state, plan, source.readAt);
  const lacksMargin = ({ duty, result }) => duty.type === 'flight' && result.status === null;
  return {
    ...summary,
    newFindingCount: newFindings.length,
    isChecked: summary.unreadCount === 0 && !entries.filter(isChange).some(lacksMargin),
  };
}
