// ORO.FTL.105(1) and (2). The `track` carried from period to period holds:
// - `timeZone`: the zone of last acclimatisation;
// - `leftAt`: the report of the first duty that ended over 2:00 from it, or null;
// - `maxDifferenceMinutes`: the farthest from it that a duty has ended since;
// - `move`: the last later duty that changed the UTC offset, with the rests and duties after it;
// - `missing`: why the track is only assumed, until 120:00 are known within one `band` of 2 hours.
import { addMinutes, getMinutesBetween } from '../../time/intervals.js';
import { getZoneDifferenceMinutes } from '../../time/timeZones.js';
import { isDistantZone, lookUpAcclimatisation } from '../acclimatisation.js';
import { calculateTimeZoneRest } from '../minimumRest.js';
import { hasSectors } from '../sectors.js';
import tables from '../tables.json' with { type: 'json' };
import { lacksDuties } from './outcomes.js';
import { startsInOtherZone } from './restPeriods.js';

const { elapsedBands } = tables.acclimatisation;
const STATE_B_MINUTES = elapsedBands[1].fromMinutes;
const SETTLED_MINUTES = elapsedBands.at(-1).fromMinutes;
const ASSUMED = { code: 'acclimatisation' };
const SETTLED = { leftAt: null, hasUnknownReport: false, maxDifferenceMinutes: 0, move: null };

export const createAssumedTrack = (timeZone) => ({
  ...SETTLED,
  timeZone,
  band: null,
  missing: ASSUMED,
});

function applyRest(previous, period, { home }) {
  const { rest, origin, startAt } = period;
  let { track } = previous.acclimatisation;

  if (startsInOtherZone(previous, period)) {
    const isSettledAtHome =
      rest.minutes >= SETTLED_MINUTES && !isDistantZone(home.timeZone, origin.timeZone, startAt);
    track = isSettledAtHome ? createAssumedTrack(home.timeZone) : { ...track, needsAnswer: true };
  }
  const hasUnknownDuties = lacksDuties(rest.missing) || rest.missing?.code === 'dutyTimes';
  if (hasUnknownDuties) track = { ...track, band: null, missing: ASSUMED };
  else if (rest.missing && track.leftAt !== null) track = { ...track, missing: rest.missing };

  const isInBand = track.band && !isDistantZone(track.band.timeZone, origin.timeZone, startAt);
  const band = isInBand ? track.band : { timeZone: origin.timeZone, startAt: rest.known.startAt };
  const isKnown = !origin.missing && getMinutesBetween(band.startAt, startAt) >= SETTLED_MINUTES;
  const { move } = track;
  return {
    ...track,
    band: origin.missing ? null : band,
    missing: isKnown ? null : track.missing,
    move: move && { ...move, nightCount: Math.max(move.nightCount, rest.nightCount) },
  };
}

/** Only "local" leaves no doubt for later duties: the other answers give no exact `leftAt`. */
function applyAnswer(track, { type, timeZone, elapsedMinutes }, { origin, startAt }, { home }) {
  if (type === 'local') return { ...track, ...SETTLED, timeZone: origin.timeZone, missing: null };
  const isUnknown = type === 'unknown';
  const zoneLeft = isUnknown ? track.timeZone : (timeZone ?? home.timeZone);
  return {
    ...createAssumedTrack(zoneLeft),
    band: track.band,
    leftAt: addMinutes(startAt, -(isUnknown ? STATE_B_MINUTES : (elapsedMinutes ?? 0))),
    hasUnknownReport: isUnknown,
    maxDifferenceMinutes: getZoneDifferenceMinutes(zoneLeft, origin.timeZone, startAt),
  };
}

function isAnswerComplete({ type, timeZone, elapsedMinutes }, { origin, startAt }, { home }) {
  if (type !== 'otherZone' || Number.isFinite(elapsedMinutes)) return true;
  return !isDistantZone(timeZone ?? home.timeZone, origin.timeZone, startAt);
}

/** The `state` at the report, and the `basis` that gave it. */
function deriveState(track, localZone, reportAt) {
  const { timeZone, leftAt, move, maxDifferenceMinutes } = track;
  const differenceMinutes = getZoneDifferenceMinutes(timeZone, localZone, reportAt);
  const isNear = !track.hasUnknownReport && !isDistantZone(timeZone, localZone, reportAt);
  if (leftAt === null || isNear) return { state: 'D', basis: 'nearZone', differenceMinutes };

  const elapsedMinutes = getMinutesBetween(leftAt, reportAt);
  const readTable = (minutes) => ({
    state: elapsedMinutes < STATE_B_MINUTES ? 'B' : lookUpAcclimatisation(minutes, elapsedMinutes),
    basis: 'table',
    differenceMinutes: minutes,
    elapsedMinutes,
  });
  if (elapsedMinutes < STATE_B_MINUTES || move === null) return readTable(differenceMinutes);

  const { localNights } = calculateTimeZoneRest({
    maxDifferenceMinutes,
    elapsedMinutes: Math.max(0, getMinutesBetween(leftAt, move.endAt)),
  });
  if (move.nightCount >= localNights) return { state: 'D', basis: 'rested', localNights };
  if (!move.isFollowedByDuty) return { state: 'X', basis: 'moved', localNights };
  return readTable(
    Math.max(differenceMinutes, getZoneDifferenceMinutes(move.originZone, localZone, reportAt)),
  );
}

function applyTravel(track, { entries, origin, destination, endAt, missingStart }) {
  if (destination.missing) return { ...track, band: null, missing: destination.missing };
  const differenceMinutes = getZoneDifferenceMinutes(track.timeZone, destination.timeZone, endAt);
  const maxDifferenceMinutes = Math.max(track.maxDifferenceMinutes, differenceMinutes);

  if (track.leftAt === null) {
    if (!isDistantZone(track.timeZone, destination.timeZone, endAt)) return track;
    const leftAt = entries.find(hasSectors).startAt;
    return { ...track, maxDifferenceMinutes, leftAt, missing: track.missing ?? missingStart };
  }
  const hasMoved = getZoneDifferenceMinutes(origin.timeZone, destination.timeZone, endAt) > 0;
  const move = hasMoved
    ? { originZone: origin.timeZone, endAt, nightCount: 0, isFollowedByDuty: false }
    : track.move && { ...track.move, isFollowedByDuty: true };
  return { ...track, maxDifferenceMinutes, move };
}

/**
 * The state at the report of `period`, and the `track` after it. `state` is null while the user
 * has to be asked; the track then continues as after a report in an unknown state.
 */
export function trackAcclimatisation(previous, period, context) {
  const { origin, firstDutyEntry, flightEntry } = period;
  const { needsAnswer, ...trackAfterRest } = applyRest(previous, period, context);
  if (!firstDutyEntry) return { state: null, track: { ...trackAfterRest, needsAnswer } };

  const answer = flightEntry?.duty.acclimatisation;
  const isUnanswered = answer ? !isAnswerComplete(answer, period, context) : Boolean(needsAnswer);
  const appliedAnswer = isUnanswered ? { type: 'unknown' } : answer;
  const report = { origin, startAt: firstDutyEntry.startAt };
  const track = appliedAnswer
    ? applyAnswer(trackAfterRest, appliedAnswer, report, context)
    : trackAfterRest;

  const derived = deriveState(track, origin.timeZone, report.startAt);
  const state = appliedAnswer?.type === 'unknown' ? 'X' : derived.state;
  const trackAfterReport =
    state === 'D'
      ? { ...track, ...SETTLED, timeZone: origin.timeZone }
      : { ...track, hasUnknownReport: track.hasUnknownReport || state === 'X' };

  return {
    ...derived,
    state: isUnanswered || origin.missing ? null : state,
    previousTimeZone: track.timeZone,
    referenceTimeZone: state === 'X' ? null : trackAfterReport.timeZone,
    missing: origin.missing ?? (answer && !isUnanswered ? null : track.missing),
    track: applyTravel(trackAfterReport, period),
  };
}
