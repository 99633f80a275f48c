// Day totals have no clock times, but they interrupt rest and keep their extensions, night duties
// and recorded rest.
import { groupItems } from '../../lists.js';
import { addMinutes, getMinutesBetween } from '../../time/intervals.js';
import { getZonedInstant } from '../../time/timeZones.js';
import { MINUTES_PER_DAY } from '../../time/units.js';
import { getDayIndex, parseDayIndex } from '../calendarDates.js';
import { compareDates, sumDutyMinutes } from '../dayTotals.js';
import { trackRecovery } from './recoveryRest.js';
import { measureRest } from './restPeriods.js';

/** Without a recorded end, `startAt` is the latest possible start and `endAt` the earliest end. */
function describeRecordedDuty(totals, timeZone) {
  const [first] = totals;
  const last = totals.at(-1);
  const dutyMinutes = sumDutyMinutes(totals);
  const { rest } = last;
  return {
    last,
    dutyMinutes,
    day: parseDayIndex(last.date),
    startAt: rest
      ? addMinutes(rest.startAt, -dutyMinutes)
      : getZonedInstant(
          first.date,
          MINUTES_PER_DAY - (first.dutyMinutes ?? first.flightMinutes),
          timeZone,
        ),
    endAt:
      rest?.startAt ?? getZonedInstant(last.date, last.dutyMinutes ?? last.flightMinutes, timeZone),
  };
}

/** Groups the days of each duty in `dayTotals`, and orders the duties by their start. */
export function listRecordedDuties(dayTotals, timeZone) {
  const totalsByDuty = groupItems(
    [...dayTotals].sort(compareDates),
    (total) => total.dutyId ?? total,
  );
  return [...totalsByDuty.values()]
    .map((totals) => describeRecordedDuty(totals, timeZone))
    .sort((first, second) => first.startAt - second.startAt);
}

function applyRecordedDuty(previous, { last, dutyMinutes, day, startAt, endAt }, context) {
  const missing = last.rest ? null : { code: 'dutyTimes', day };
  const times = { startAt, origin: previous.destination, missingStart: missing };
  const rest = measureRest(previous, times, context);
  const isNight = Boolean(last.isNightDuty);
  const { extensionDays } = previous.flight;

  return {
    ...previous,
    endAt,
    lastEntry: null,
    missingEnd: missing,
    flight: { extensionDays: last.hasExtension ? [...extensionDays, day] : extensionDays },
    recovery: trackRecovery(previous, { rest, startAt, schedule: { isDisruptive: isNight } }),
    rotations: { ...previous.rotations, ended: null },
    acclimatisation: {
      track: {
        ...previous.acclimatisation.track,
        band: null,
        missing: { code: 'acclimatisation' },
      },
    },
    schedule: {
      lastNightDuty: isNight ? { entry: null, sectorCount: last.sectorCount ?? 0 } : null,
      needsLocalNight: isNight && last.flightMinutes > 0,
      missingLastDuty: null,
      missingLastFlight: { code: 'dutyTimes', day },
    },
    dueRest: {
      // This location has the lowest floor, so it adds nothing to a recorded rest.
      input: {
        location: 'home_with_accommodation',
        precedingDutyMinutes: last.rest ? 0 : dutyMinutes,
      },
      recordedMinutes: last.rest ? getMinutesBetween(endAt, last.rest.earliestReportAt) : 0,
      takenMinutes: 0,
      missingTime: missing,
    },
  };
}

/** A total dated on a day of either duty cannot be ordered, and may be the logbook's copy of it. */
function createBetweenFilter(previous, period, { home }) {
  const listDays = (instant, location) =>
    [home.timeZone, location.timeZone, 0].map((zone) => getDayIndex(instant, zone));
  const afterDay = Number.isFinite(previous.endAt)
    ? Math.max(...listDays(previous.endAt, previous.destination))
    : -Infinity;
  const beforeDay = Math.min(...listDays(period.startAt, period.origin));

  return ({ last, day, startAt, endAt }) => {
    if (last.rest) return startAt >= previous.endAt;
    const endsThatMorning = last.isNightDuty && endAt <= period.startAt;
    return day > afterDay && (day < beforeDay || endsThatMorning);
  };
}

/** Returns `previous` as it stands after the recorded duties that lie before `period`. */
export function applyRecordedDuties(previous, period, context) {
  const { recordedDuties } = context;
  let { recordedCount } = previous;
  while (recordedDuties[recordedCount]?.startAt < period.endAt) recordedCount += 1;
  if (recordedCount === previous.recordedCount) return previous;

  return recordedDuties
    .slice(previous.recordedCount, recordedCount)
    .filter(createBetweenFilter(previous, period, context))
    .reduce((state, duty) => applyRecordedDuty(state, duty, context), {
      ...previous,
      recordedCount,
    });
}
