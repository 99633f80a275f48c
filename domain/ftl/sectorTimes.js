// A duty's block times form one ascending sequence. `timeIndex` 0 is the first off-blocks, 1 the
// first on-blocks, 2 the second off-blocks, and so on. A time that is not entered is null.
import { getNextClockInstant } from '../time/intervals.js';
import { HOUR_MS } from '../time/units.js';
import { getActualReportAt } from './delayedReporting.js';

// No sector or turnaround is this long, so a longer interval is a time typed out of order.
const MAX_INTERVAL_MS = 20 * HOUR_MS;

export const getOffBlocksIndex = (sectorIndex) => 2 * sectorIndex;
export const getOnBlocksIndex = (sectorIndex) => 2 * sectorIndex + 1;
export const getSectorIndex = (timeIndex) => Math.floor(timeIndex / 2);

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

const mapSectorTimes = (sectors, mapTime) =>
  sectors.map((sector, index) => ({
    ...sector,
    offBlocksAt: mapTime(sector.offBlocksAt, getOffBlocksIndex(index)),
    onBlocksAt: mapTime(sector.onBlocksAt, getOnBlocksIndex(index)),
  }));

export const shiftSectorTimes = (sectors, { firstTimeIndex, shiftMs }) =>
  mapSectorTimes(sectors, (instant, index) =>
    isEntered(instant) && index >= firstTimeIndex ? instant + shiftMs : instant,
  );

export const clearSectorTimes = (sectors, { firstTimeIndex }) =>
  mapSectorTimes(sectors, (instant, index) => (index >= firstTimeIndex ? null : instant));

/**
 * Dates a typed clock time against the previous time. Returns null when it is out of order.
 * When it passes a later time, `conflict` is `{ firstTimeIndex, shiftMs }` and `sectors` must go
 * through shiftSectorTimes or clearSectorTimes before they are stored.
 */
export function enterSectorTime(duty, { timeIndex, minuteOfDay, offsetMinutes }) {
  const previousAt = findPreviousTime(duty, timeIndex);
  const enteredAt = getNextClockInstant(previousAt, minuteOfDay, offsetMinutes);
  if (enteredAt - previousAt > MAX_INTERVAL_MS) return null;

  const sectors = mapSectorTimes(duty.sectors, (instant, index) =>
    index === timeIndex ? enteredAt : instant,
  );
  const nextAt = findFirstTime(sectors, timeIndex + 1);
  if (nextAt === null || enteredAt <= nextAt) return { enteredAt, sectors, conflict: null };

  // Shifting by the whole delay preserves the later block times and turnarounds.
  const shiftMs = enteredAt - (listSectorTimes(duty.sectors)[timeIndex] ?? nextAt);
  return { enteredAt, sectors, conflict: { firstTimeIndex: timeIndex + 1, shiftMs } };
}
