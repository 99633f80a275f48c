import isEqual from 'fast-deep-equal';
import { separateSectors } from '../../ftl/delays.js';
import { createDuty, createSector } from '../../ftl/dutySchema.js';
import { MINUTE_MS } from '../../time/units.js';
import { matchNearestPairs } from './matchDuties.js';

export const formatIdTime = (instant) => (instant / MINUTE_MS).toString(36);

/** The rostered duty of importSchemas.js, without ids, for a duty of readCalendarEvents. */
export const createRosteredDuty = (duty) => ({
  code: null,
  endAt: null,
  postFlightMinutes: null,
  ...duty,
  sectors: duty.sectors.map(createSector),
});

/** Each sector takes the id of the nearest of `previousSectors` on its route, or a new one. */
export function keepSectorIds(sectors, previousSectors = []) {
  const pairs = sectors.flatMap((sector) =>
    previousSectors
      .filter(({ from, to }) => from === sector.from && to === sector.to)
      .map((known) => ({
        incoming: sector,
        known,
        distanceMs: Math.abs(sector.offBlocksAt - known.offBlocksAt),
      })),
  );
  const matches = matchNearestPairs(pairs);
  return sectors.map((sector) => {
    const newId = `${sector.from ?? ''}-${sector.to ?? ''}-${formatIdTime(sector.offBlocksAt)}`;
    const isTaken = previousSectors.some(({ id }) => id === newId);
    return { ...sector, id: matches.get(sector)?.id ?? (isTaken ? `${newId}.2` : newId) };
  });
}

export const hasSameContent = (first, second) =>
  ['type', 'code', 'reportAt', 'endAt', 'postFlightMinutes', 'sectors'].every((field) =>
    isEqual(first[field], second[field]),
  );

/** "SIM" says more than "Ground duty"; the other types say more than their codes. */
export const getDutyLabel = ({ type, code }) => (type === 'ground' ? code : null);

export const createImportedDuty = (rostered, settings) =>
  createDuty({
    id: rostered.id,
    type: rostered.type,
    label: getDutyLabel(rostered),
    reportAt: rostered.reportAt,
    endAt: rostered.endAt,
    sectors: separateSectors(rostered.sectors),
    crewType: settings.crewType,
    postFlightMinutes: rostered.postFlightMinutes ?? settings.postFlightMinutes,
  });
