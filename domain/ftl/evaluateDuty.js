import { getMinutesBetween } from '../time/intervals.js';
import { getZoneOffsetMinutes } from '../time/timeZones.js';
import { resolveAcclimatisation } from './acclimatisation.js';
import { buildFdpInput, buildSplitDuty, MINIMUM_IN_FLIGHT_REST } from './buildFdpInput.js';
import { calculateFdp } from './calculateFdp.js';
import { getCalendarDate } from './calendarDates.js';
import { checkHistoryLimits } from './checkHistoryLimits.js';
import { getActualReportAt, resolveFdpStart } from './delayedReporting.js';
import { countExtensions } from './history.js';
import { calculateRestAfterDuty } from './minimumRest.js';
import { findLastOperatedIndex } from './sectors.js';
import { findPreviousTime, getOnBlocksIndex } from './sectorTimes.js';
import tables from './tables.json' with { type: 'json' };

/** The limit that `request` for `option` would give, or the code that rejects it. */
function previewOption(input, option, request) {
  const { limitAt, rejections } = calculateFdp({ ...input, [option]: request });
  const code = rejections[option] ?? null;
  return { code, limitAt: code ? null : limitAt };
}

function previewSplitDuty(duty, input) {
  const request = input.splitDuty ?? buildSplitDuty(duty, 'suitable');
  return request
    ? previewOption(input, 'splitDuty', request)
    : { code: 'split_break_too_short', limitAt: null };
}

/** The limit that the minimum in-flight rest would give while none is planned, otherwise null. */
function previewUnplannedRest(duty, input, plannedRest) {
  const ownRestMinutes =
    duty.crewType === 'CC'
      ? plannedRest.cabinRestMinutes
      : (plannedRest.landingPilotRestMinutes ?? plannedRest.reliefPilotRestMinutes);
  if (!input.inFlightRest || ownRestMinutes !== null) return null;
  return previewOption(input, 'inFlightRest', { ...input.inFlightRest, ...MINIMUM_IN_FLIGHT_REST })
    .limitAt;
}

/** CS FTL.1.225(b)(1). */
function exceedsStandbyDuration(duty) {
  if (duty.standby?.type !== 'other') return false;
  return (
    getMinutesBetween(duty.standby.startAt, getActualReportAt(duty)) >
    tables.standby.other.maxDurationMinutes
  );
}

/** Without the last on-blocks there is no margin, but an earlier time can already be too late. */
function isIncompleteDutyPastLimit(duty, { limitAt, marginMinutes }) {
  if (limitAt === null || marginMinutes !== null) return false;
  return findPreviousTime(duty, getOnBlocksIndex(findLastOperatedIndex(duty.sectors))) > limitAt;
}

/**
 * Every result of a stored duty. Returns null while the user must confirm a received duty or give
 * their state of acclimatisation.
 */
export function evaluateDuty({ duty, history, plannedRest, homeBaseTimeZone, hasFrm }) {
  const getHomeBaseOffsetMinutes = (instant) =>
    homeBaseTimeZone ? getZoneOffsetMinutes(homeBaseTimeZone, instant) : duty.localOffsetMinutes;
  const homeBaseOffsetMinutes = getHomeBaseOffsetMinutes(duty.reportAt);
  const acclimatisation = resolveAcclimatisation(duty, homeBaseOffsetMinutes);
  if (duty.needsConfirmation || acclimatisation === null) return null;

  // A duty that is received again after it was closed must not count twice.
  const otherRecords = history.filter((record) => record.dutyId !== duty.id);
  // History is dated at home base: dates from several zones would shorten 7 consecutive days.
  const dates = [resolveFdpStart(duty).fdpStartAt, findPreviousTime(duty)].map((instant) =>
    getCalendarDate(instant, homeBaseOffsetMinutes),
  );
  const otherExtensionCountIn7Days = countExtensions(otherRecords, dates);
  const input = buildFdpInput(duty, {
    acclimatisation,
    hasFrm,
    plannedRest,
    otherExtensionCountIn7Days,
  });
  const fdp = calculateFdp(input);
  const historyChecks = checkHistoryLimits({
    duty,
    history: otherRecords,
    homeBaseOffsetMinutes,
    input,
    fdp,
  });
  const violations = [
    ...historyChecks.violations,
    exceedsStandbyDuration(duty) && 'standbyDuration',
    isIncompleteDutyPastLimit(duty, fdp) && 'sectorPastLimit',
  ].filter(Boolean);

  return {
    ...historyChecks,
    homeBaseOffsetMinutes,
    input,
    fdp,
    violations,
    status: violations.length > 0 ? 'red' : fdp.marginStatus,
    extension: previewOption(input, 'plannedExtension', true),
    splitDuty: previewSplitDuty(duty, input),
    limitWithRestAt: previewUnplannedRest(duty, input, plannedRest),
    rest: calculateRestAfterDuty(duty, {
      getHomeBaseOffsetMinutes,
      // A missing or outdated rest plan does not show that the crew took no in-flight rest.
      afterInFlightRest:
        fdp.appliedOption === 'inFlightRest' ||
        fdp.rejections.inFlightRest === 'in_flight_rest_too_short',
      afterPlannedExtension: fdp.appliedOption === 'plannedExtension',
    }),
  };
}
