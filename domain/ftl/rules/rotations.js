// CS FTL.1.235(b). A rotation leaves home base, includes a flight duty and a rest away, and ends
// with the first duty period that ends at home base.
import { getMinutesBetween } from '../../time/intervals.js';
import { getZoneDifferenceMinutes, getZoneShiftMinutes } from '../../time/timeZones.js';
import { MINUTES_PER_DAY } from '../../time/units.js';
import { calculateTimeZoneRest } from '../minimumRest.js';
import tables from '../tables.json' with { type: 'json' };
import { EARLIER_DUTIES, lacksDuties, reportFinding, reportNotChecked } from './outcomes.js';
import { listLocalNightEnds } from './restPeriods.js';

const { eastWestTransitionLocalNights: TRANSITION_NIGHT_COUNT, rows } = tables.timeZoneRest;
const DISTANT_FROM_MINUTES = rows[0].fromDifferenceMinutes;
const MAX_NIGHT_COUNT = rows.at(-1).localNights.at(-1);

/** `last` holds the directions of the last distant rotation, until 3 nights at home base follow. */
export const INITIAL_ROTATIONS = {
  open: null,
  ended: null,
  last: { directions: [], missing: EARLIER_DUTIES },
};

/** 1 is east and -1 is west. A shift of 12:00 is both. */
function listDirections(shiftMinutes) {
  if (Math.abs(shiftMinutes) === MINUTES_PER_DAY / 2) return [1, -1];
  return Math.abs(shiftMinutes) >= DISTANT_FROM_MINUTES ? [Math.sign(shiftMinutes)] : [];
}

function addRestAway(rotation, { timeZone, missing }, { acclimatisation, endAt }, { home }) {
  const shiftMinutes = getZoneShiftMinutes(home.timeZone, timeZone, endAt);
  return {
    ...rotation,
    missing: rotation.missing ?? missing,
    missingZone: rotation.missingZone ?? missing,
    directions: [...new Set([...rotation.directions, ...listDirections(shiftMinutes)])],
    maxDifferenceMinutes: Math.max(
      rotation.maxDifferenceMinutes,
      Math.abs(shiftMinutes),
      getZoneDifferenceMinutes(acclimatisation.track.timeZone, timeZone, endAt),
    ),
  };
}

/** A period that starts away continues a rotation whose start is not in the roster. */
function openRotation(period, context) {
  const { firstEntry, firstDutyEntry, origin } = period;
  const rotation = {
    firstEntry,
    startAt: (firstDutyEntry ?? firstEntry).startAt,
    isStartKnown: origin.isHome,
    hasFlight: !origin.isHome,
    directions: [],
    maxDifferenceMinutes: 0,
    missing: origin.isHome ? period.missingStart : EARLIER_DUTIES,
    missingZone: null,
  };
  return origin.isHome ? rotation : addRestAway(rotation, origin, period, context);
}

/** `nightCount` is what the known duties prove, `maxNightCount` the most that can be due. */
function endRotation(rotation, { lastEntry, endAt }) {
  const { rotationDifferenceMinutes, rotationElapsedMinutes } = lastEntry.duty;
  const maxDifferenceMinutes = Math.max(rotation.maxDifferenceMinutes, rotationDifferenceMinutes);
  const elapsedMinutes = Math.max(
    getMinutesBetween(rotation.startAt, endAt),
    rotationElapsedMinutes ?? 0,
  );
  const isDerived = rotation.isStartKnown && maxDifferenceMinutes === rotation.maxDifferenceMinutes;
  const isLengthKnown = isDerived || rotationElapsedMinutes !== null;
  const countNights = (minutes) =>
    calculateTimeZoneRest({ maxDifferenceMinutes, elapsedMinutes: minutes }).localNights;

  return {
    isDerived,
    derivedDifferenceMinutes: rotation.maxDifferenceMinutes,
    maxDifferenceMinutes,
    elapsedMinutes,
    nightCount: countNights(elapsedMinutes),
    maxNightCount: countNights(isLengthKnown ? elapsedMinutes : Infinity),
    missing:
      rotationElapsedMinutes === null
        ? (rotation.missing ?? (isDerived ? null : EARLIER_DUTIES))
        : null,
  };
}

function applyHomeRest({ directions, missing }, rest) {
  const isKnown = rest.known.nightCount >= TRANSITION_NIGHT_COUNT;
  return {
    directions: rest.nightCount >= TRANSITION_NIGHT_COUNT ? [] : directions,
    missing: isKnown ? null : (rest.missing ?? missing),
  };
}

/** The rotation that `period` belongs to: it is either still `open` or has `ended` with it. */
export function trackRotations({ rotations }, period, context) {
  const { origin, destination, flightEntry, rest } = period;
  const last = origin.isHome ? applyHomeRest(rotations.last, rest) : rotations.last;
  const started = (!origin.isHome && rotations.open) || openRotation(period, context);
  const rotation = { ...started, hasFlight: started.hasFlight || flightEntry !== null };

  if (!destination.isHome) {
    const open = addRestAway(rotation, destination, period, context);
    return { current: open, open, ended: null, preceding: last, last };
  }
  const isDistant = rotation.hasFlight && rotation.directions.length > 0;
  const { directions, missing } = isDistant ? { ...rotation, missing: null } : last;
  return {
    current: rotation,
    open: null,
    ended: rotation.hasFlight ? endRotation(rotation, period) : null,
    preceding: last,
    last: { directions, missing: rotation.missingZone ?? missing },
  };
}

export function checkTimeZoneRest({ rotations: { ended } }, { firstEntry, origin, rest }) {
  if (ended && rest.nightCount < ended.nightCount) {
    const nightEnds = listLocalNightEnds({ startAt: rest.startAt }, origin.timeZone);
    return reportFinding(firstEntry, 'timeZoneRest', {
      nightCount: rest.nightCount,
      requiredNightCount: ended.nightCount,
      earliestStartAt: nightEnds[ended.nightCount - 1],
    });
  }
  if (!origin.isHome || rest.known.nightCount >= MAX_NIGHT_COUNT) return null;
  const mayFollowRotation = ended?.nightCount > 0 || lacksDuties(rest.missing);
  return reportNotChecked(
    firstEntry,
    'timeZoneRest',
    ended?.missing ?? (mayFollowRotation && rest.missing),
  );
}

export function checkEastWestTransition(_previous, { rotations: { current, preceding } }) {
  const { firstEntry, hasFlight, directions, missingZone } = current;
  const mayBeDistant = hasFlight && (directions.length > 0 || missingZone);
  const mayFollowDistant = preceding.directions.length > 0 || preceding.missing;
  if (!mayBeDistant || !mayFollowDistant) return null;
  return directions.some((direction) => preceding.directions.includes(-direction))
    ? reportFinding(firstEntry, 'eastWestTransition')
    : reportNotChecked(firstEntry, 'eastWestTransition', missingZone ?? preceding.missing);
}
