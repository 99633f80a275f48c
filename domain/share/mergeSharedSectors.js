import { getDelayMinutes, separateSectors } from '../ftl/delays.js';
import { createSectorId } from '../ftl/editSectors.js';
import { areSectorsOverlapping, isSectorEmpty, MAX_SECTOR_COUNT } from '../ftl/sectors.js';
import { findFirstTime } from '../ftl/sectorTimes.js';
import { pairSectors } from './matchFlight.js';

// A new duty has this many empty sectors, and one sector fewer gives the same limit.
const PRESET_SECTOR_COUNT = 2;

const rankTimes = (sector) =>
  [!isSectorEmpty(sector), sector.isOffBlocksActual, sector.isOnBlocksActual].lastIndexOf(true);

/** An estimate never replaces an actual time, and the bare schedule never replaces a delay. */
function hasBetterTimes(own, shared) {
  if (rankTimes(own) !== rankTimes(shared)) return rankTimes(own) > rankTimes(shared);
  const isSchedule =
    shared.scheduledOnBlocksAt === null && shared.onBlocksAt === own.scheduledOnBlocksAt;
  return isSchedule && getDelayMinutes(own) > 0;
}

/** Takes a time that `sector` lacks from `other`, keeping the block time. */
function completeTimes(sector, other) {
  const { offBlocksAt, onBlocksAt } = sector;
  if (offBlocksAt === null) {
    return { offBlocksAt: other.offBlocksAt <= onBlocksAt ? other.offBlocksAt : null };
  }
  if (onBlocksAt !== null || other.onBlocksAt === null) return {};
  const expectedAt = other.onBlocksAt + offBlocksAt - (other.offBlocksAt ?? offBlocksAt);
  return { onBlocksAt: expectedAt >= offBlocksAt ? expectedAt : null };
}

function mergeSector(own, shared) {
  const [source, other] = hasBetterTimes(own, shared) ? [own, shared] : [shared, own];
  return {
    ...source,
    ...completeTimes(source, other),
    id: own.id,
    flightNumber: own.flightNumber ?? shared.flightNumber,
    from: source.from ?? other.from,
    to: source.to ?? other.to,
    isPositioning: own.isPositioning,
    carriesCrewRest: shared.carriesCrewRest,
  };
}

/** The number of shared sectors that the sender flies before the user joins. */
function countEarlierSectors(ownDuty, sharedSectors, pairs) {
  const joinIndex = pairs.find(({ ownIndex }) => ownIndex === 0)?.sharedIndex ?? 0;
  const isBeforeReport = (sector) => findFirstTime([sector]) < (ownDuty.reportAt ?? Infinity);
  return sharedSectors.slice(0, joinIndex).findLastIndex(isBeforeReport) + 1;
}

/**
 * Returns the `sectors` of `ownDuty` with the flights of `sharedDuty`, whose sector carries the
 * rest. Fewer sectors would lengthen the limit, so those that only the user has stay: `ownOnlyIds`.
 */
export function mergeSharedSectors(ownDuty, sharedDuty) {
  const pairs = pairSectors(ownDuty, sharedDuty);
  const ownIds = ownDuty.sectors.map(({ id }) => id);
  const sectors = [];
  for (const [index, shared] of sharedDuty.sectors.entries()) {
    const own = ownDuty.sectors[pairs.find(({ sharedIndex }) => sharedIndex === index)?.ownIndex];
    const id = createSectorId([...ownDuty.sectors, ...sectors]);
    sectors.push(own ? mergeSector(own, shared) : { ...shared, id });
  }
  sectors.splice(0, countEarlierSectors(ownDuty, sharedDuty.sectors, pairs));

  const addedSectors = sectors.filter(({ id }) => !ownIds.includes(id));
  const isPreset = (own) =>
    ownIds.length <= PRESET_SECTOR_COUNT && isSectorEmpty(own) && own.to === null;
  const isReplaced = (own) => addedSectors.some((added) => areSectorsOverlapping(added, own));
  const isAddedBefore = (sector, own) =>
    addedSectors.includes(sector) && findFirstTime([sector]) < (findFirstTime([own]) ?? Infinity);

  const ownOnlyIds = [];
  let nextIndex = 0;
  for (const own of ownDuty.sectors) {
    const pairedIndex = sectors.findIndex(({ id }) => id === own.id);
    if (pairedIndex >= 0) {
      nextIndex = pairedIndex + 1;
    } else if (!isPreset(own) && !isReplaced(own) && sectors.length < MAX_SECTOR_COUNT) {
      while (isAddedBefore(sectors[nextIndex], own)) nextIndex += 1;
      sectors.splice(nextIndex, 0, { ...own, carriesCrewRest: false });
      ownOnlyIds.push(own.id);
      nextIndex += 1;
    }
  }
  return { sectors: separateSectors(sectors), ownOnlyIds };
}
