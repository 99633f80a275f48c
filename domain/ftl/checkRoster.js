import isEqual from 'fast-deep-equal';
import { FailureError } from '../failure.js';
import { DAY_MS } from '../time/units.js';
import { getDayIndex } from './calendarDates.js';
import { createDuty } from './dutySchema.js';
import { compareDuties, getDutyStartAt, hasDutyStart } from './dutyTimes.js';
import { checkPeriod, createInitialPeriod } from './rules/checkPeriod.js';
import { checkCumulativeLimits } from './rules/cumulativeLimits.js';
import { splitIntoDays } from './rules/dutyDays.js';
import { groupEntriesByDuty, groupIntoPeriods } from './rules/dutyPeriods.js';
import { addOutcomes, createResult } from './rules/dutyResults.js';
import { createLedger, readTotals } from './rules/ledger.js';
import { locateHomeBase } from './rules/locations.js';
import { listRecordedDuties } from './rules/recordedDuties.js';
import { describeGaps } from './rules/rosterGaps.js';

function createContext(settings) {
  const {
    homeBase,
    knownFromAt,
    airportTimeZones = {},
    dayTotals = [],
    openingBalances = [],
    rosterGaps = [],
    logbookPeriods = [],
  } = settings;
  const home = homeBase && locateHomeBase(homeBase, airportTimeZones);
  if (!home) throw new FailureError('homeBaseUnknown', { homeBase });
  const isKnown = Number.isFinite(knownFromAt);

  return {
    settings,
    home,
    airportTimeZones,
    hasFrm: settings.hasFrm === true,
    disruptiveScheduleType: settings.disruptiveScheduleType ?? 'either',
    knownFromAt: isKnown ? knownFromAt : Infinity,
    knownFromDay: isKnown ? getDayIndex(knownFromAt - 1, home.timeZone) + 1 : Infinity,
    gaps: describeGaps(rosterGaps, home.timeZone),
    totals: readTotals({ dayTotals, openingBalances, logbookPeriods }),
    recordedDuties: listRecordedDuties(dayTotals, home.timeZone),
  };
}

const EMPTY_ROSTER = { duties: [], periods: [], daysByDuty: [], ownResults: [], lateOutcomes: [] };

// A duty can join the period before it, and shares its calendar days and logbook dates with others.
const LOOKBACK_MS = 3 * DAY_MS;

/** The work of `roster` that the first changed one of `duties` cannot affect. */
function keepUnchangedWork(roster, duties) {
  let sameCount = 0;
  while (sameCount < duties.length && duties[sameCount] === roster.duties[sameCount]) {
    sameCount += 1;
  }
  const changedDuties = [duties[sameCount], roster.duties[sameCount]].filter(Boolean);
  const keptBeforeAt = Math.min(...changedDuties.map(getDutyStartAt)) - LOOKBACK_MS;
  const lastIndex = roster.periods.findLastIndex(
    ({ lastEntry, endAt }) => lastEntry.dutyIndex < sameCount && endAt < keptBeforeAt,
  );
  const keptCount = lastIndex === -1 ? 0 : roster.periods[lastIndex].lastEntry.dutyIndex + 1;

  return {
    periods: roster.periods.slice(0, lastIndex + 1),
    daysByDuty: roster.daysByDuty.slice(0, keptCount),
    ownResults: roster.ownResults.slice(0, keptCount),
    lateOutcomes: roster.lateOutcomes.filter(({ sourceIndex }) => sourceIndex < keptCount),
  };
}

/** The period of `roster` that follows `periods`, if it was checked from the same inputs; or null. */
function findUnchangedPeriod(roster, periods, { entries }) {
  const index = periods.length;
  const isUnchanged =
    isEqual(roster.periods[index]?.entries, entries) &&
    isEqual(roster.periods[index - 1], periods[index - 1]);
  return isUnchanged ? roster.periods[index] : null;
}

/** The outcomes that `period` reports on duties of earlier periods. */
const listLateOutcomes = ({ outcomes, firstEntry: { dutyIndex: sourceIndex } }) =>
  outcomes
    .filter(({ dutyIndex }) => dutyIndex < sourceIndex)
    .map((outcome) => ({ ...outcome, sourceIndex }));

/**
 * Checks complete `duties` in the order of compareDuties. Returns their `results`, with the
 * `periods` and the `ledger` that gave them. With the same `settings` object, the work of
 * `previousRoster` that no changed duty affects is reused.
 */
export function evaluateRoster(duties, settings, previousRoster = null) {
  const reused = previousRoster?.context.settings === settings ? previousRoster : EMPTY_ROSTER;
  const context = reused.context ?? createContext(settings);
  const { periods, daysByDuty, ownResults, lateOutcomes } = keepUnchangedWork(reused, duties);

  const checkedDuties = [];
  for (const periodTimes of groupIntoPeriods(duties, ownResults.length)) {
    const previous = periods.at(-1) ?? createInitialPeriod(context);
    const period =
      findUnchangedPeriod(reused, periods, periodTimes) ??
      checkPeriod(previous, periodTimes, context);
    periods.push(period);
    lateOutcomes.push(...listLateOutcomes(period));
    for (const entries of groupEntriesByDuty(period)) {
      daysByDuty.push(splitIntoDays(entries, context));
      checkedDuties.push({ entry: entries.at(-1), period });
    }
  }

  const ledger = createLedger(daysByDuty.flat(), context);
  for (const { entry, period } of checkedDuties) {
    const outcomes = [
      ...period.outcomes.filter(({ dutyIndex }) => dutyIndex === entry.dutyIndex),
      ...checkCumulativeLimits(entry, daysByDuty, ledger).filter(Boolean),
    ];
    ownResults.push(addOutcomes(createResult(entry, period), outcomes));
  }

  const results = ownResults.slice();
  for (const outcome of lateOutcomes) {
    results[outcome.dutyIndex] = addOutcomes(results[outcome.dutyIndex], [outcome]);
  }
  return { context, duties, results, periods, ledger, daysByDuty, ownResults, lateOutcomes };
}

const createUndatedResult = (duty) => ({
  duty,
  status: null,
  violations: [],
  findings: [],
  notChecked: [{ rule: 'fdp', missing: { code: 'reportTime', dutyId: duty.id } }],
});

/**
 * Checks a roster against the rules in docs/duty-rules.md, and returns one result for each of
 * `duties`, in the same order. A duty needs only its `type` and times; see dutySchema.js.
 *
 * - `homeBase` is an airport code or an IANA zone.
 * - `knownFromAt`, optional, is the instant from which `duties` omit none.
 * - `disruptiveScheduleType`, `hasFrm`, `airportTimeZones`, `dayTotals`, `openingBalances`,
 *   `rosterGaps` and `logbookPeriods` are optional; see rosterSchemas.js.
 *
 * A result has `findings`, their rule names as `violations`, the rules that are `notChecked`, and a
 * `status`: "red", "amber", "green", or null without a margin. That of a flight duty also has
 * `acclimatisationState` and `maxFdpMinutes`, which are null while they cannot be derived.
 */
export function checkRoster({ duties, ...settings }) {
  const completeDuties = duties.map(createDuty);
  const datedDuties = completeDuties.filter(hasDutyStart);
  const { results } = evaluateRoster(datedDuties.sort(compareDuties), settings);
  const resultsByDuty = new Map(results.map((result) => [result.duty, result]));
  return completeDuties.map((duty) => resultsByDuty.get(duty) ?? createUndatedResult(duty));
}
