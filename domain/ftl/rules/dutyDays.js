import { sumValues } from '../../lists.js';
import { getMinutesBetween, listWindowOverlaps } from '../../time/intervals.js';
import { MINUTES_PER_DAY } from '../../time/units.js';
import { getDayIndex } from '../calendarDates.js';
import { isDutyEndKnown } from '../dutyTimes.js';
import { hasSectors, hasSectorTimes, listOperatedSectors } from '../sectors.js';
import tables from '../tables.json' with { type: 'json' };
import { describeMissing } from './dutyPeriods.js';
import { findAirportZone } from './locations.js';

const WHOLE_DAY = { startMinute: 0, endMinuteExclusive: MINUTES_PER_DAY };
// CS FTL.1.225(b)(3) and 230(b).
const DUTY_PERCENT = { otherStandby: tables.standby.other.dutyPercent, reserve: 0 };

const getOverlapMinutes = (day, startAt, endAt) =>
  Math.max(0, getMinutesBetween(Math.max(day.startAt, startAt), Math.min(day.endAt, endAt)));

function findMissingTimes(entry, flights) {
  const { duty } = entry;
  const missingEnd = describeMissing(hasSectors(duty) ? 'sectorTimes' : 'endTime', entry);
  const missingReport = duty.reportAt === null ? describeMissing('reportTime', entry) : null;
  const dutyMinutes = isDutyEndKnown(duty) ? missingReport : missingEnd;
  const flightMinutes = flights.every(hasSectorTimes) ? null : missingEnd;
  return (dutyMinutes ?? flightMinutes) && { dutyMinutes, flightMinutes };
}

/**
 * Divides the `entries` of one duty at each midnight at home base. Returns
 * `[{ day, dutyMinutes, flightMinutes, flights, missing }]`. `flights` have the days of departure, under
 * which a logbook can hold them. `missing` says which minutes are only a lower bound.
 */
export function splitIntoDays(entries, { home, airportTimeZones }) {
  const entry = entries.at(-1);
  const flights = entry.type === 'flight' ? listOperatedSectors(entry.duty.sectors) : [];
  const missing = findMissingTimes(entry, flights);
  // A duty without an end still has its day.
  const interval = { startAt: entries[0].startAt, endAt: Math.max(entry.endAt, entry.startAt + 1) };

  return listWindowOverlaps(interval, WHOLE_DAY, home.timeZone).map((day) => {
    const getFlownMinutes = (sector) =>
      getOverlapMinutes(day, sector.offBlocksAt, sector.onBlocksAt);
    const getDutyMinutes = ({ type, startAt, endAt }) =>
      Math.ceil((getOverlapMinutes(day, startAt, endAt) * (DUTY_PERCENT[type] ?? 100)) / 100);
    const dayFlights = flights.filter(
      (sector) => hasSectorTimes(sector) && getFlownMinutes(sector) > 0,
    );

    return {
      day: getDayIndex(day.startAt, home.timeZone),
      dutyMinutes: sumValues(entries, getDutyMinutes),
      flightMinutes: sumValues(dayFlights, getFlownMinutes),
      flights: dayFlights.map((sector) => ({
        minutes: getFlownMinutes(sector),
        utcDay: getDayIndex(sector.offBlocksAt, 0),
        localDay: getDayIndex(
          sector.offBlocksAt,
          findAirportZone(sector.from, airportTimeZones) ?? home.timeZone,
        ),
      })),
      missing,
    };
  });
}
