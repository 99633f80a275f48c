import { EMPTY_REST_PLAN } from '../crewRest/restPlanSchema.js';
import { createSector } from './dutySchema.js';

/** An id that none of `sectors` has. */
export function createSectorId(sectors) {
  const ids = sectors.map(({ id }) => id);
  let number = sectors.length + 1;
  while (ids.includes(`sector-${number}`)) number += 1;
  return `sector-${number}`;
}

/** Inserts an empty sector at `index`. It leaves from where the sector before it arrives. */
export function insertSector(sectors, index) {
  const from = sectors[index - 1]?.to;
  const to = index === 0 ? sectors[0]?.from : null;
  const isPositioning = sectors.length > 0 && sectors.every((sector) => sector.isPositioning);
  const id = createSectorId(sectors);
  return sectors.toSpliced(index, 0, createSector({ id, from, to, isPositioning }));
}

/** The airports of `sectors` in order. One that a sector leaves from after arriving appears once. */
export const listRouteCodes = (sectors) =>
  sectors
    .flatMap(({ from, to }, index) => (from === sectors[index - 1]?.to ? [to] : [from, to]))
    .filter(Boolean);

/**
 * One sector between each two of `codes`; without codes, the sectors lose their airports. Sectors
 * whose airports still end the route keep their times, and the others keep theirs by position.
 */
export function applyRoute(sectors, codes) {
  if (codes.length === 0) return sectors.map((sector) => ({ ...sector, from: null, to: null }));
  const sectorCount = codes.length - 1;
  const matchesFromEnd = (count) =>
    sectors.at(-count).from === codes.at(-count - 1) && sectors.at(-count).to === codes.at(-count);
  let tailCount = 0;
  while (tailCount < Math.min(sectors.length, sectorCount) && matchesFromEnd(tailCount + 1)) {
    tailCount += 1;
  }

  let resized = sectors.toSpliced(sectorCount - tailCount, sectors.length - sectorCount);
  while (resized.length < sectorCount) resized = insertSector(resized, resized.length - tailCount);
  return resized.map((sector, index) => ({ ...sector, from: codes[index], to: codes[index + 1] }));
}

/** The changes that give `duty` these `sectors`. Its type follows them, and crew rest goes with the sector that carried it. */
export function replaceSectors(duty, sectors) {
  const restSector = duty.sectors.find((sector) => sector.carriesCrewRest);
  const type = sectors.every((sector) => sector.isPositioning) ? 'positioning' : 'flight';
  const losesRest =
    type !== 'flight' || (restSector && sectors.every(({ id }) => id !== restSector.id));
  return {
    sectors,
    type,
    restPlan: losesRest ? EMPTY_REST_PLAN : duty.restPlan,
  };
}

/** The changes that make `duty` one of another `type`, with the sectors or the end that this type needs. */
export function changeDutyType(duty, type) {
  if (type !== 'flight' && type !== 'positioning') {
    return { ...replaceSectors(duty, []), type, label: null, delay: null, standby: null };
  }
  const newSectors = insertSector(type === 'flight' ? insertSector([], 0) : [], 0);
  const sectors = (duty.sectors.length > 0 ? duty.sectors : newSectors).map((sector) => ({
    ...sector,
    isPositioning: type === 'positioning',
  }));
  return { ...replaceSectors(duty, sectors), endAt: null, label: null };
}

export const assignCrewRest = (sectors, sectorId) =>
  sectors.map((sector) => ({ ...sector, carriesCrewRest: sector.id === sectorId }));
