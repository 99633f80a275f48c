// A change to one block time keeps the flight's length and moves the rest of the day.
import { getMinutesBetween } from '../time/intervals.js';
import { MINUTE_MS, roundDown } from '../time/units.js';
import { findLastOperatedIndex, hasSectorTimes } from './sectors.js';
import {
  getOffBlocksIndex,
  getOnBlocksIndex,
  getSectorIndex,
  isOnBlocksIndex,
  listSectorTimes,
} from './sectorTimes.js';

const shiftTime = (instant, shiftMs) => (instant === null ? null : instant + shiftMs);

const shiftSector = (sector, shiftMs) => ({
  ...sector,
  offBlocksAt: shiftTime(sector.offBlocksAt, shiftMs),
  onBlocksAt: shiftTime(sector.onBlocksAt, shiftMs),
});

/** Moves each sector that would start before the last time of the previous ones. */
export function separateSectors(sectors) {
  let previousAt = -Infinity;
  return sectors.map((sector) => {
    const shiftMs = previousAt - (sector.offBlocksAt ?? sector.onBlocksAt ?? Infinity);
    const separated = shiftMs > 0 ? shiftSector(sector, shiftMs) : sector;
    previousAt = separated.onBlocksAt ?? separated.offBlocksAt ?? previousAt;
    return separated;
  });
}

const getScheduledTimes = (sector) => ({
  offBlocksAt: sector.scheduledOffBlocksAt ?? sector.offBlocksAt,
  onBlocksAt: sector.scheduledOnBlocksAt ?? sector.onBlocksAt,
});

/** Records the schedule, if it is not recorded yet, so that later changes show as delays. */
export const keepSchedule = (sectors) =>
  sectors.map((sector) => {
    const { offBlocksAt, onBlocksAt } = getScheduledTimes(sector);
    return { ...sector, scheduledOffBlocksAt: offBlocksAt, scheduledOnBlocksAt: onBlocksAt };
  });

export const hasSchedule = (sectors) =>
  sectors.some((sector) => (sector.scheduledOffBlocksAt ?? sector.scheduledOnBlocksAt) !== null);

/** Makes the present times the schedule. */
export const replaceSchedule = (sectors) =>
  sectors.map((sector) => ({ ...sector, scheduledOffBlocksAt: null, scheduledOnBlocksAt: null }));

export const restoreSchedule = (sectors) =>
  sectors.map((sector) => ({ ...sector, ...getScheduledTimes(sector) }));

/** The minutes by which `sector` arrives late; negative when early. */
export const getDelayMinutes = ({ scheduledOnBlocksAt, onBlocksAt }) =>
  scheduledOnBlocksAt === null || onBlocksAt === null
    ? 0
    : getMinutesBetween(scheduledOnBlocksAt, onBlocksAt);

/** A stop that is scheduled shorter than the minimum turnaround keeps its own length. */
function getTurnaroundMs(previousSector, sector, minTurnaroundMinutes) {
  const { onBlocksAt } = getScheduledTimes(previousSector);
  const { offBlocksAt } = getScheduledTimes(sector);
  if (onBlocksAt === null || offBlocksAt === null) return 0;
  return Math.min(Math.max(0, offBlocksAt - onBlocksAt), minTurnaroundMinutes * MINUTE_MS);
}

function changeTime(sector, timeIndex, instant) {
  if (isOnBlocksIndex(timeIndex)) return { ...sector, onBlocksAt: instant };
  const keepsOnBlocks =
    instant <= sector.onBlocksAt && (sector.isOnBlocksActual || sector.offBlocksAt === null);
  if (keepsOnBlocks) return { ...sector, offBlocksAt: instant };
  return hasSectorTimes(sector)
    ? { ...shiftSector(sector, instant - sector.offBlocksAt), isOnBlocksActual: false }
    : { ...sector, offBlocksAt: instant, onBlocksAt: null, isOnBlocksActual: false };
}

/**
 * Sets the time at `timeIndex`. Each later sector leaves once its turnaround allows. It returns
 * towards its schedule only if the sector before had delayed it, so a delay of its own stays.
 */
export function retimeSectors(sectors, { timeIndex, instant, minTurnaroundMinutes }) {
  const changedIndex = getSectorIndex(timeIndex);
  const retimed = sectors.with(changedIndex, changeTime(sectors[changedIndex], timeIndex, instant));
  let previousAt = retimed[changedIndex].onBlocksAt ?? instant;

  for (let index = changedIndex + 1; index < sectors.length; index += 1) {
    const [previousSector, sector] = [sectors[index - 1], sectors[index]];
    const firstAt = sector.offBlocksAt ?? sector.onBlocksAt;
    if (firstAt === null) continue;
    const turnaroundMs = sector.isOffBlocksActual
      ? 0
      : getTurnaroundMs(previousSector, sector, minTurnaroundMinutes);
    const isDelayInherited =
      !sector.isOffBlocksActual && firstAt === previousSector.onBlocksAt + turnaroundMs;
    const ownAt = isDelayInherited
      ? Math.min(sector.scheduledOffBlocksAt ?? firstAt, firstAt)
      : firstAt;
    retimed[index] = shiftSector(sector, Math.max(ownAt, previousAt + turnaroundMs) - firstAt);
    previousAt = retimed[index].onBlocksAt ?? retimed[index].offBlocksAt;
  }
  return retimed;
}

/** Records the minute of `now` as the actual time at `timeIndex`. No earlier time stays after it. */
export function recordActualTime(sectors, { timeIndex, now, minTurnaroundMinutes }) {
  const instant = roundDown(now, MINUTE_MS);
  const changedIndex = getSectorIndex(timeIndex);
  const actualField = isOnBlocksIndex(timeIndex) ? 'isOnBlocksActual' : 'isOffBlocksActual';
  const limitTime = (time) => (time === null ? null : Math.min(time, instant));

  return retimeSectors(keepSchedule(sectors), { timeIndex, instant, minTurnaroundMinutes }).map(
    (sector, index) => {
      if (index > changedIndex) return sector;
      const offBlocksAt = limitTime(sector.offBlocksAt);
      return index === changedIndex
        ? { ...sector, offBlocksAt, [actualField]: true }
        : { ...sector, offBlocksAt, onBlocksAt: limitTime(sector.onBlocksAt) };
    },
  );
}

export function clearSectorTime(sectors, timeIndex) {
  const index = getSectorIndex(timeIndex);
  const cleared = isOnBlocksIndex(timeIndex)
    ? { onBlocksAt: null, scheduledOnBlocksAt: null, isOnBlocksActual: false }
    : { offBlocksAt: null, scheduledOffBlocksAt: null, isOffBlocksActual: false };
  return sectors.with(index, { ...sectors[index], ...cleared });
}

export const isSectorFlown = (sectors, index) =>
  sectors[index].isOnBlocksActual ||
  sectors.slice(index + 1).some((sector) => sector.isOffBlocksActual || sector.isOnBlocksActual);

/**
 * The index of the sector that is next or under way, or -1. Without actual times the clock decides.
 * A sector that has left stays under way until its arrival is recorded or the next one's has passed.
 */
export const findCurrentSectorIndex = (sectors, now) =>
  sectors.findIndex((sector, index) => {
    const nextSector = sectors[index + 1];
    const passedAt = nextSector && (sector.isOffBlocksActual ? nextSector : sector).onBlocksAt;
    return !isSectorFlown(sectors, index) && now < (passedAt ?? Infinity);
  });

/**
 * Finds the block time that has passed unrecorded although the one before it was recorded. Returns
 * its `timeIndex` and the `lastOnBlocksAt` that recording it at `now` would give, or null.
 */
export function findOverdueTime(sectors, { now, minTurnaroundMinutes }) {
  const index = findCurrentSectorIndex(sectors, now);
  const lastIndex = findLastOperatedIndex(sectors);
  if (index === -1 || !sectors.slice(index, lastIndex + 1).every(hasSectorTimes)) return null;
  const hasLeft = sectors[index].isOffBlocksActual;
  if (!hasLeft && !sectors[index - 1]?.isOnBlocksActual) return null;

  const timeIndex = hasLeft ? getOnBlocksIndex(index) : getOffBlocksIndex(index);
  // The phase "awaitingOnBlocks" covers the time after the last on-blocks.
  const isOverdue =
    now >= listSectorTimes(sectors)[timeIndex] + MINUTE_MS && now < sectors[lastIndex]?.onBlocksAt;
  if (!isOverdue) return null;
  const retimed = recordActualTime(sectors, { timeIndex, now, minTurnaroundMinutes });
  return { timeIndex, lastOnBlocksAt: retimed[lastIndex].onBlocksAt };
}

/**
 * For each sector, the time from its off-blocks to the last operated on-blocks at minimum
 * turnarounds, or null while a time is missing. The break of a `splitDuty` earns the limit, so it
 * keeps its length. A limit minus this time is the sector's latest off-blocks.
 */
export function listRemainingDurationsMs(sectors, { minTurnaroundMinutes, splitDuty }) {
  const durationsMs = sectors.map(() => null);
  let remainingMs = 0;
  for (let index = findLastOperatedIndex(sectors); index >= 0; index -= 1) {
    const [previousSector, sector] = [sectors[index - 1], sectors[index]];
    if (!hasSectorTimes(sector)) break;
    remainingMs += sector.onBlocksAt - sector.offBlocksAt;
    durationsMs[index] = remainingMs;
    if (splitDuty?.offBlocksAt === sector.offBlocksAt) {
      remainingMs += sector.offBlocksAt - splitDuty.onBlocksAt;
    } else if (previousSector) {
      remainingMs += getTurnaroundMs(previousSector, sector, minTurnaroundMinutes);
    }
  }
  return durationsMs;
}
