import { createAssumedTrack, trackAcclimatisation } from './acclimatisationState.js';
import {
  checkConsecutiveNights,
  checkDisruptiveTransition,
  classifySchedule,
  INITIAL_SCHEDULE,
} from './disruptiveSchedules.js';
import {
  calculateFlight,
  checkFdpAssumptions,
  checkMaximumFdp,
  checkStandbyDuration,
} from './flightDutyPeriod.js';
import { locatePeriod } from './locations.js';
import { applyRecordedDuties } from './recordedDuties.js';
import { checkDisruptiveRecoveryRest, checkRecoveryRest, trackRecovery } from './recoveryRest.js';
import {
  checkMinimumRest,
  checkOverlap,
  checkReducedRest,
  checkRestBeforeRecordedDuty,
  describeDueRest,
} from './restBetweenDuties.js';
import { measureRest } from './restPeriods.js';
import {
  checkEastWestTransition,
  checkTimeZoneRest,
  INITIAL_ROTATIONS,
  trackRotations,
} from './rotations.js';

// Each takes `(previous, period, context)` and returns no, one or several outcomes.
const RULE_CHECKS = [
  checkOverlap,
  checkMaximumFdp,
  checkFdpAssumptions,
  checkStandbyDuration,
  checkMinimumRest,
  checkRestBeforeRecordedDuty,
  checkReducedRest,
  checkTimeZoneRest,
  checkEastWestTransition,
  checkRecoveryRest,
  checkDisruptiveTransition,
  checkDisruptiveRecoveryRest,
  checkConsecutiveNights,
];

/** Stands in for the period before the first: an endless rest at home base, of which none is known. */
export const createInitialPeriod = ({ home }) => ({
  endAt: -Infinity,
  destination: home,
  recordedCount: 0,
  acclimatisation: { track: createAssumedTrack(home.timeZone) },
  flight: { extensionDays: [] },
  schedule: INITIAL_SCHEDULE,
  recovery: { disruptiveCount: 0 },
  rotations: INITIAL_ROTATIONS,
  dueRest: null,
});

/** Adds the state of each rule group, and the rules' `outcomes`, to a period of groupIntoPeriods. */
export function checkPeriod(previousPeriod, periodTimes, context) {
  const period = { ...periodTimes, ...locatePeriod(previousPeriod, periodTimes, context) };
  const previous = applyRecordedDuties(previousPeriod, period, context);

  // No rest starts inside an earlier duty that overlaps this one.
  period.endAt = Math.max(period.endAt, previous.endAt);
  period.recordedCount = previous.recordedCount;
  period.rest = measureRest(previous, period, context);
  period.acclimatisation = trackAcclimatisation(previous, period, context);
  period.flight = calculateFlight(previous, period, context);
  period.schedule = classifySchedule(previous, period, context);
  period.recovery = trackRecovery(previous, period);
  period.rotations = trackRotations(previous, period, context);
  period.dueRest = describeDueRest(previous, period);
  period.outcomes = RULE_CHECKS.flatMap((check) => check(previous, period, context)).filter(
    Boolean,
  );
  return period;
}
