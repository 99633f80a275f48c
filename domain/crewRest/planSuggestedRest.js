import { assignCrewRest } from '../ftl/editSectors.js';
import { listOperatedSectors } from '../ftl/sectors.js';
import tables from '../ftl/tables.json' with { type: 'json' };
import { suggestCruise, suggestRestSector } from './cruiseTimes.js';
import { listCrewIds } from './restCrews.js';
import { getCrewPattern } from './restPattern.js';
import { EMPTY_REST_PLAN } from './restPlanSchema.js';
import { hasMinimumRest, splitCruise } from './splitCruise.js';

/**
 * A pilot's `duty` with its suggested cruise split by `lastPattern`. Returns null when such a plan
 * would not extend the FDP.
 */
export function planSuggestedRest(duty, lastPattern) {
  if (listOperatedSectors(duty.sectors).length > tables.inFlightRest.maxSectorCount) return null;
  const [crewId] = listCrewIds(duty);
  const pattern = getCrewPattern(crewId, lastPattern);
  const sector = suggestRestSector(duty);
  const cruise = suggestCruise({ duty, sector }, crewId);
  const periods = cruise && splitCruise(crewId, cruise, { pattern });
  if (!periods || !hasMinimumRest(periods)) return null;
  return {
    ...duty,
    sectors: assignCrewRest(duty.sectors, sector.id),
    restPlan: { ...EMPTY_REST_PLAN, periods, pattern },
  };
}
