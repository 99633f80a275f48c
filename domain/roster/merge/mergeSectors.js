// A three-way merge: `own` is stored, `base` is what the roster gave last time, and `next` is now.
import { separateSectors } from '../../ftl/delays.js';
import { areSectorsOverlapping, hasSectorTimes, isSectorEmpty } from '../../ftl/sectors.js';

const BLOCK_TIME_FIELDS = [
  { time: 'offBlocksAt', isActual: 'isOffBlocksActual', scheduled: 'scheduledOffBlocksAt' },
  { time: 'onBlocksAt', isActual: 'isOnBlocksActual', scheduled: 'scheduledOnBlocksAt' },
];

export const mergeValue = (own, base, next) => (own === base ? next : own);

/** Where both the user and the roster have changed a time, `pickStricter` decides. */
export function mergeTime(own, base, next, pickStricter) {
  if (own === null || own === base) return next ?? own;
  return next === null || next === base ? own : pickStricter(own, next);
}

function mergeBlockTime(own, base, next, { time, isActual, scheduled }) {
  const hasChanged = next[time] !== base[time] || next[isActual] !== base[isActual];
  const isRecordedByUser = own[isActual] && !(base[isActual] && own[time] === base[time]);
  if (own[time] === null) return { [time]: next[time], [isActual]: next[isActual] };
  if (!hasChanged || isRecordedByUser) return {};
  if (next[isActual]) {
    return { [time]: next[time], [isActual]: true, [scheduled]: own[scheduled] ?? own[time] };
  }
  if (own[isActual]) return {};
  return {
    [time]: mergeTime(own[time], base[time], next[time], Math.max),
    [scheduled]: own[scheduled] && next[time],
  };
}

function mergeSector(own, base, next) {
  const merged = Object.assign(
    { ...own, id: next.id },
    ...BLOCK_TIME_FIELDS.map((fields) => mergeBlockTime(own, base, next, fields)),
  );
  if (merged.onBlocksAt <= merged.offBlocksAt) {
    merged.onBlocksAt = merged.offBlocksAt + next.onBlocksAt - next.offBlocksAt;
  }
  return {
    ...merged,
    flightNumber: next.flightNumber ?? own.flightNumber,
    from: own.from ?? next.from,
    to: own.to ?? next.to,
    isPositioning: isSectorEmpty(own)
      ? own.isPositioning || next.isPositioning
      : mergeValue(own.isPositioning, base.isPositioning, next.isPositioning),
  };
}

/** Pairs by id, then by airports, then in order for sectors that were typed without airports. */
function pairSectors(ownSectors, nextSectors) {
  const pairs = new Map();
  const tests = [
    (own, next) => own.id === next.id,
    (own, next) => own.from === next.from && own.to === next.to,
    (own) => own.from === null || own.to === null,
  ];
  for (const isPair of tests) {
    for (const next of nextSectors.filter((sector) => !pairs.has(sector))) {
      const pairedSectors = [...pairs.values()];
      const own = ownSectors.find(
        (sector) => !pairedSectors.includes(sector) && isPair(sector, next),
      );
      if (own) pairs.set(next, own);
    }
  }
  return pairs;
}

/** A sector that has left does not move, so the ones before it end by then. */
const removeOverlaps = (sectors) =>
  separateSectors(sectors).map((separatedSector, index) => {
    const sector = separatedSector.isOffBlocksActual ? sectors[index] : separatedSector;
    const limitAt =
      sectors.slice(index + 1).find((later) => later.isOffBlocksActual)?.offBlocksAt ?? Infinity;
    const limitTime = (instant) => instant && Math.min(instant, limitAt);
    return {
      ...sector,
      offBlocksAt: limitTime(sector.offBlocksAt),
      onBlocksAt: limitTime(sector.onBlocksAt),
    };
  });

export function mergeSectors(ownSectors, baseSectors, nextSectors, now) {
  const pairs = pairSectors(ownSectors, nextSectors);
  const findBase = ({ id }) => baseSectors.find((sector) => sector.id === id);
  const mergedSectors = [...pairs].map(([next, own]) => {
    const isTypedHistory = !findBase(own) && own.onBlocksAt !== null && own.onBlocksAt <= now;
    return mergeSector(own, findBase(own) ?? (isTypedHistory ? next : {}), next);
  });
  // An unpaired sector that the roster gave before has been deleted by the user.
  const addedSectors = nextSectors.filter((next) => !pairs.has(next) && !findBase(next));

  function isSectorKept(own) {
    if (own.isOffBlocksActual || own.isOnBlocksActual) return true;
    if (!hasSectorTimes(own) || addedSectors.some((added) => areSectorsOverlapping(added, own))) {
      return false;
    }
    return own.offBlocksAt <= now || !findBase(own);
  }
  const pairedSectors = [...pairs.values()];
  const keptSectors = ownSectors.filter((own) => !pairedSectors.includes(own) && isSectorKept(own));

  const getStartAt = (sector) => sector.offBlocksAt ?? sector.onBlocksAt;
  const sectors = [...keptSectors, ...mergedSectors, ...addedSectors];
  sectors.sort((first, second) => getStartAt(first) - getStartAt(second));
  return removeOverlaps(sectors.length > 0 ? sectors : nextSectors);
}
