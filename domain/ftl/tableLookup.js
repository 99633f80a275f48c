import { getZonedMinuteOfDay } from '../time/timeZones.js';

function isInClockBand({ fromMinute, toMinute }, minuteOfDay) {
  return fromMinute <= toMinute
    ? minuteOfDay >= fromMinute && minuteOfDay <= toMinute
    : minuteOfDay >= fromMinute || minuteOfDay <= toMinute;
}

/**
 * Returns the lowest cell of `table` among `lookupInstants`, as `{ lookupAt, minutes }`.
 * `minutes` is null for a cell that is not allowed, which counts as the lowest.
 */
export function findLowestCell(table, { lookupInstants, referenceZone, sectorCount }) {
  return lookupInstants
    .map((lookupAt) => {
      const minuteOfDay = getZonedMinuteOfDay(lookupAt, referenceZone);
      const { maxFdpMinutes } = table.bands.find((band) => isInClockBand(band, minuteOfDay));
      return { lookupAt, minutes: maxFdpMinutes[sectorCount - 1] ?? null };
    })
    .reduce((lowest, cell) => ((cell.minutes ?? 0) < (lowest.minutes ?? 0) ? cell : lowest));
}

export const findDifferenceRow = (table, differenceMinutes) =>
  table.rows.findLast((row) => differenceMinutes >= row.fromDifferenceMinutes);

export const findElapsedColumnIndex = (table, elapsedMinutes) =>
  table.elapsedBands.findLastIndex((band) => elapsedMinutes >= band.fromMinutes);
