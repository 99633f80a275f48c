import { FailureError } from '../failure.js';
import { getDayIndex } from './calendarDates.js';
import { createDuty } from './dutySchema.js';
import { compareDuties, getDutyStartAt } from './dutyTimes.js';
import { checkPeriod, createInitialPeriod } from './rules/checkPeriod.js';
import { checkCumulativeLimits } from './rules/cumulativeLimits.js';
import { splitIntoDays } from './rules/dutyDays.js';
import { groupIntoPeriods } from './rules/dutyPeriods.js';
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

/** A changed duty can join or shorten the period before it, so that period is not kept either. */
function listUnchangedPeriods(previousRoster, duties) {
  let sameCount = 0;
  while (sameCount < duties.length && duties[sameCount] === previousRoster.duties[sameCount]) {
    sameCount += 1;
  }
  const { periods } = previousRoster;
  return periods.slice(
    0,
    periods.findLastIndex(({ lastEntry }) => lastEntry.dutyIndex < sameCount - 1) + 1,
  );
}

/**
 * Checks complete `duties` in the order of compareDuties. Returns their `results`, with the
 * `periods` and the `ledger` that gave them. With the same `settings` object, the work that
 * `previousRoster` did before the first changed duty is reused.
 */
export function evaluateRoster(duties, settings, previousRoster = null) {
  const reused = previousRoster?.context.settings === settings ? previousRoster : null;
  const context = reused?.context ?? createContext(settings);
  const periods = reused ? listUnchangedPeriods(reused, duties) : [];
  const keptCount = periods.length > 0 ? periods.at(-1).lastEntry.dutyIndex + 1 : 0;
  const daysByDuty = reused?.daysByDuty.slice(0, keptCount) ?? [];
  const ownResults = reused?.ownResults.slice(0, keptCount) ?? [];
  // The outcomes that a period reports on a duty of an earlier period.
  const lateOutcomes =
    reused?.lateOutcomes.filter(({ sourceIndex }) => sourceIndex < keptCount) ?? [];

  const checkedDuties = [];
  for (const periodTimes of groupIntoPeriods(duties, keptCount)) {
    const period = checkPeriod(
      periods.at(-1) ?? createInitialPeriod(context),
      periodTimes,
      context,
    );
    periods.push(period);
    const sourceIndex = period.firstEntry.dutyIndex;
    for (const outcome of period.outcomes) {
      if (outcome.dutyIndex < sourceIndex) lateOutcomes.push({ ...outcome, sourceIndex });
    }
    for (let index = sourceIndex; index <= period.lastEntry.dutyIndex; index += 1) {
      const entries = period.entries.filter(({ dutyIndex }) => dutyIndex === index);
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
  const datedDuties = completeDuties.filter((duty) => Number.isFinite(getDutyStartAt(duty)));
  const { results } = evaluateRoster(datedDuties.sort(compareDuties), settings);
  const resultsByDuty = new Map(results.map((result) => [result.duty, result]));
  return completeDuties.map((duty) => resultsByDuty.get(duty) ?? createUndatedResult(duty));
}
