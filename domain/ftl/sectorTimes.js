// A duty's block times form one ascending sequence. `timeIndex` 0 is the first off-blocks, 1 the
// first on-blocks, 2 the second off-blocks, and so on. A time that is not entered is null.
import { getNextZonedInstant, getWallTime, listWallTimeInstants } from '../time/timeZones.js';
import { HOUR_MS } from '../time/units.js';
import { getActualReportAt } from './delayedReporting.js';

// No sector or turnaround is this long, so a longer interval is a time typed out of order.
const MAX_INTERVAL_MS = 20 * HOUR_MS;

export const getOffBlocksIndex = (sectorIndex) => 2 * sectorIndex;
export const getOnBlocksIndex = (sectorIndex) => 2 * sectorIndex + 1;
export const getSectorIndex = (timeIndex) => Math.floor(timeIndex / 2);

export const isOnBlocksIndex = (timeIndex) => timeIndex % 2 === 1;

export const listSectorTimes = (sectors) =>
  sectors.flatMap((sector) => [sector.offBlocksAt, sector.onBlocksAt]);

const isEntered = (instant) => instant !== null;

/** The last entered time before `timeIndex`, or the reporting time. */
export const findPreviousTime = (duty, timeIndex = Infinity) =>
  listSectorTimes(duty.sectors).slice(0, timeIndex).findLast(isEntered) ?? getActualReportAt(duty);

/** The first entered time at or after `timeIndex`, or null. */
export const findFirstTime = (sectors, timeIndex = 0) =>
  listSectorTimes(sectors).slice(timeIndex).find(isEntered) ?? null;

/** The interval that contains `sector`. The neighbouring times bound a time that is not entered. */
export function getSectorBounds(duty, sector) {
  const onBlocksIndex = getOnBlocksIndex(duty.sectors.indexOf(sector));
  const startAt = findPreviousTime(duty, onBlocksIndex);
  const endAt = findFirstTime(duty.sectors, onBlocksIndex) ?? startAt + MAX_INTERVAL_MS;
  return { startAt, endAt };
}

/** Dates a typed clock time against the previous time. Returns null when it is out of order. */
export function resolveSectorTime(duty, { timeIndex, minuteOfDay, zone }) {
  const previousAt = findPreviousTime(duty, timeIndex);
  // The first time of a duty without a report stays within half a day of its old value.
  const anchorAt = previousAt ?? findFirstTime(duty.sectors) - 12 * HOUR_MS;
  const enteredAt = getNextZonedInstant(anchorAt, minuteOfDay, zone);
  if (previousAt !== null && enteredAt - previousAt > MAX_INTERVAL_MS) return null;
  // Of a clock time that the end of summer time repeats, the later one has the smaller margin.
  return isOnBlocksIndex(timeIndex)
    ? listWallTimeInstants(getWallTime(enteredAt, zone), zone).at(-1)
    : enteredAt;
}
