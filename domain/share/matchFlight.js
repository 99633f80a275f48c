// Two devices give one flight different ids, so times, airports and flight numbers identify it.
import { MAX_ENTRY_MINUTES } from '../ftl/dutySchema.js';
import { getScheduledStartAt } from '../ftl/dutyTimes.js';
import { hasSectors } from '../ftl/sectors.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units.js';

const MAX_REPORT_DISTANCE_MS = MAX_ENTRY_MINUTES.flightCrewReportDifferenceMinutes * MINUTE_MS;
const MAX_SECTOR_DISTANCE_MS = HOUR_MS;
const MAX_SAME_ROUTE_DISTANCE_MS = 6 * HOUR_MS;
const TIME_FIELDS = [
  ['offBlocksAt', 'scheduledOffBlocksAt'],
  ['onBlocksAt', 'scheduledOnBlocksAt'],
];

const isKnownAndEqual = (first, second) => first !== null && first === second;
const isCompatible = (first, second) => first === null || second === null || first === second;

const hasCompatibleRoute = (first, second) =>
  isCompatible(first.from, second.from) && isCompatible(first.to, second.to);

/** The least distance between like times of two sectors; Infinity when they have none in common. */
function getSectorDistanceMs(first, second) {
  const listTimes = (sector, fields) => fields.map((field) => sector[field]).filter(Boolean);
  const distancesMs = TIME_FIELDS.flatMap((fields) =>
    listTimes(first, fields).flatMap((firstAt) =>
      listTimes(second, fields).map((secondAt) => Math.abs(firstAt - secondAt)),
    ),
  );
  return Math.min(...distancesMs);
}

function isSameTimedSector(own, shared) {
  const distanceMs = getSectorDistanceMs(own, shared);
  const equalAirports = [
    isKnownAndEqual(own.from, shared.from),
    isKnownAndEqual(own.to, shared.to),
  ];
  if (!isCompatible(own.flightNumber, shared.flightNumber)) return false;
  // A diversion changes one airport and keeps the schedule.
  if (!hasCompatibleRoute(own, shared)) return distanceMs === 0 && equalAirports.includes(true);
  const mayHaveMoved = !equalAirports.includes(false) && !own.isOffBlocksActual;
  return distanceMs <= (mayHaveMoved ? MAX_SAME_ROUTE_DISTANCE_MS : MAX_SECTOR_DISTANCE_MS);
}

const getStartDistanceMs = (first, second) =>
  Math.abs(getScheduledStartAt(first) - getScheduledStartAt(second));

const hasSameStart = (ownDuty, sharedDuty) =>
  getStartDistanceMs(ownDuty, sharedDuty) <= MAX_REPORT_DISTANCE_MS &&
  hasCompatibleRoute(ownDuty.sectors[0], sharedDuty.sectors[0]);

/** The one of the user's `duties` that holds a flight of `sharedDuty`, or null. */
export function findSameFlight(duties, sharedDuty) {
  const isSameFlight = (duty) =>
    hasSameStart(duty, sharedDuty) ||
    duty.sectors.some((own) => sharedDuty.sectors.some((shared) => isSameTimedSector(own, shared)));
  const getDistanceMs = (duty) => getStartDistanceMs(duty, sharedDuty);
  const matches = duties
    .filter((duty) => hasSectors(duty) && getDistanceMs(duty) < DAY_MS && isSameFlight(duty))
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
  return matches[0] ?? null;
}

/** Returns `{ ownIndex, sharedIndex }` for the sectors that both duties hold. No two pairs cross. */
export function pairSectors(ownDuty, sharedDuty) {
  const candidates = ownDuty.sectors.flatMap((own, ownIndex) =>
    sharedDuty.sectors.map((shared, sharedIndex) => ({
      ownIndex,
      sharedIndex,
      distanceMs: getSectorDistanceMs(own, shared),
      isSame: isSameTimedSector(own, shared),
      isPossible: hasCompatibleRoute(own, shared),
    })),
  );
  const alignedPairs = candidates.filter(
    ({ ownIndex, sharedIndex, isPossible }) => ownIndex === sharedIndex && isPossible,
  );
  const isAligned = [ownDuty, sharedDuty].every(
    ({ sectors }) => sectors.length === alignedPairs.length,
  );
  if (isAligned && hasSameStart(ownDuty, sharedDuty)) return alignedPairs;

  const timedPairs = candidates
    .filter(({ isSame }) => isSame)
    .sort((first, second) => first.distanceMs - second.distanceMs);
  const untimedPairs = candidates.filter((pair) => pair.distanceMs === Infinity && pair.isPossible);
  const pairs = [];
  for (const pair of [...timedPairs, ...untimedPairs]) {
    const keepsOrder = (other) =>
      (other.ownIndex - pair.ownIndex) * (other.sharedIndex - pair.sharedIndex) > 0;
    if (pairs.every(keepsOrder)) pairs.push(pair);
  }
  return pairs;
}
