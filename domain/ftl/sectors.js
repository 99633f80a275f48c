import { sumValues } from '../lists.js';
import { getMinutesBetween } from '../time/intervals.js';

/** The tables end at 10 operated sectors; the rest leaves room for positioning. */
export const MAX_SECTOR_COUNT = 12;

export const hasSectors = ({ type }) => type === 'flight' || type === 'positioning';

export const hasSectorTimes = (sector) => sector.offBlocksAt !== null && sector.onBlocksAt !== null;

export const isSectorEmpty = (sector) => sector.offBlocksAt === null && sector.onBlocksAt === null;

export const areSectorsOverlapping = (first, second) =>
  [first, second].every(hasSectorTimes) &&
  first.offBlocksAt < second.onBlocksAt &&
  second.offBlocksAt < first.onBlocksAt;

export const getBlockMinutes = (sector) =>
  hasSectorTimes(sector) ? getMinutesBetween(sector.offBlocksAt, sector.onBlocksAt) : 0;

/** ORO.FTL.215: positioning is duty but not a sector. */
export const listOperatedSectors = (sectors) => sectors.filter((sector) => !sector.isPositioning);

export const findLastOperatedIndex = (sectors) =>
  sectors.findLastIndex((sector) => !sector.isPositioning);

export const sumFlightMinutes = (sectors) =>
  sumValues(listOperatedSectors(sectors), getBlockMinutes);

/** The longest time on the ground within the FDP, as `{ onBlocksAt, offBlocksAt }`, or null. */
export function findLongestGroundTime(sectors) {
  const getDurationMs = ({ onBlocksAt, offBlocksAt }) => offBlocksAt - onBlocksAt;
  const groundTimes = sectors
    .slice(1, findLastOperatedIndex(sectors) + 1)
    .map(({ offBlocksAt }, index) => ({ onBlocksAt: sectors[index].onBlocksAt, offBlocksAt }))
    .filter(hasSectorTimes)
    .sort((first, second) => getDurationMs(second) - getDurationMs(first));
  return groundTimes[0] ?? null;
}
