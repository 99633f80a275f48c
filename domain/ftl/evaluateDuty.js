import { addMinutes, getMinutesBetween } from '../time/intervals.js';
import { calculateFdp } from './calculateFdp.js';
import { evaluateRoster } from './checkRoster.js';
import { getDelayMinutes, restoreSchedule } from './delays.js';
import { compareDuties } from './dutyTimes.js';
import { calculateRestAfter } from './restAfterDuty.js';
import { buildSplitDuty, MINIMUM_IN_FLIGHT_REST } from './rules/buildFdpInput.js';
import { listCumulativeTotals } from './rules/cumulativeLimits.js';
import { canJoin } from './rules/dutyPeriods.js';
import { getRecoveryDueAt } from './rules/recoveryRest.js';

/** The limit that `request` for `option` would give, or the code that rejects it. */
function previewOption(input, option, request) {
  const { limitAt, rejections } = calculateFdp({ ...input, [option]: request });
  const code = rejections[option] ?? null;
  return { code, limitAt: code ? null : limitAt };
}

function previewOptions(duty, input) {
  const splitDuty = input.splitDuty ?? buildSplitDuty(duty, 'suitable');
  const minimumRest = { ...input.inFlightRest, ...MINIMUM_IN_FLIGHT_REST };
  return {
    extension: previewOption(input, 'plannedExtension', true),
    splitDuty: splitDuty
      ? previewOption(input, 'splitDuty', splitDuty)
      : { code: 'split_break_too_short', limitAt: null },
    // The limit that the minimum in-flight rest would give while none is planned.
    limitWithRestAt:
      input.inFlightRest?.isPlanned === false
        ? previewOption(input, 'inFlightRest', minimumRest).limitAt
        : null,
  };
}

/** The other limits that the duty keeps now, but would exceed by running to its FDP limit. */
function listLimitsAtRisk({ duty, endAt, limitAt }, totals, period) {
  const addedMinutes = getMinutesBetween(endAt, addMinutes(limitAt, duty.postFlightMinutes));
  return [
    ...totals.filter(({ field }) => field === 'dutyMinutes'),
    {
      rule: 'recoveryRest',
      leftMinutes: getMinutesBetween(endAt, getRecoveryDueAt(period.recovery)),
    },
  ]
    .filter(({ leftMinutes }) => leftMinutes >= 0 && leftMinutes < addedMinutes)
    .map(({ rule }) => rule);
}

/** The new findings of the next duty, and those of any later duty that this one's delay causes. */
function listLaterFindings(roster, index) {
  const { duties, results, context } = roster;
  const duty = duties[index];
  const isDelayed = duty.sectors.some((sector) => getDelayMinutes(sector) !== 0);
  const scheduledDuty = { ...duty, sectors: restoreSchedule(duty.sectors) };
  const scheduledResults = isDelayed
    ? evaluateRoster(duties.with(index, scheduledDuty), context.settings, roster).results
    : results;

  // Each rest and FDP has its own finding; any other that both duties have has one cause.
  const isShared = ({ rule }) =>
    rule !== 'minimumRest' && rule !== 'fdp' && results[index].violations.includes(rule);

  return results.slice(index + 1).flatMap((result, offset) =>
    result.findings
      .map((finding) => ({
        result,
        finding,
        isCausedByDelay: !scheduledResults[index + 1 + offset].violations.includes(finding.rule),
      }))
      .filter(
        ({ finding, isCausedByDelay }) => !isShared(finding) && (offset === 0 || isCausedByDelay),
      ),
  );
}

/** The totals of each limit, for whichever of the duty's `days` has the highest. */
function listHighestTotals(ledger, days) {
  const [firstTotals, lastTotals] = [days[0], days.at(-1)].map(({ day }) =>
    listCumulativeTotals(ledger, day),
  );
  return firstTotals.map((total, index) => ({
    ...(lastTotals[index].totalMinutes > total.totalMinutes ? lastTotals[index] : total),
    missing: total.missing,
  }));
}

/** The result of one duty of `roster`, from evaluateRoster, with everything that its screen explains. */
export function evaluateDuty(roster, dutyId) {
  const index = roster.duties.findLastIndex(({ id }) => id === dutyId);
  const result = roster.results[index];
  const period = roster.periods.findLast(({ firstEntry }) => firstEntry.dutyIndex <= index);
  const { input, fdp, missing } = period.flightEntry?.dutyIndex === index ? period.flight : {};
  const totals = listHighestTotals(roster.ledger, roster.daysByDuty[index]);

  return {
    ...result,
    ...(result.limitAt !== null && {
      ...previewOptions(result.duty, input),
      limitsAtRisk: listLimitsAtRisk(result, totals, period),
    }),
    input,
    fdp,
    missingInput: missing,
    acclimatisation: period.acclimatisation,
    previousResult: roster.results[index - 1] ?? null,
    rest: period.lastEntry.dutyIndex === index ? calculateRestAfter(period) : null,
    isPeriodEnd: period.lastEntry.dutyIndex === index,
    rotation: period.rotations.ended,
    totals,
    laterFindings: listLaterFindings(roster, index),
  };
}

/** The result of evaluateDuty that an unsaved `duty` would have after the earlier duties of `roster`. */
export function previewDuty(roster, duty) {
  const earlierDuties = roster.duties.filter(
    (other) => other.id !== duty.id && compareDuties(other, duty) <= 0,
  );
  return evaluateDuty(
    evaluateRoster([...earlierDuties, duty], roster.context.settings, roster),
    duty.id,
  );
}

/** The duty before that of `evaluation`, if the two can form one duty period; otherwise null. */
export function findJoinableDuty(evaluation) {
  const { previousResult, duty } = evaluation;
  if (!previousResult || !canJoin(previousResult, evaluation)) return null;
  const types = [previousResult.duty.type, duty.type];
  return types.includes('reserve') || types.every((type) => type === 'flight')
    ? null
    : previousResult.duty;
}
