import { suggestRestSector } from '../../crewRest/cruiseTimes.js';
import { replaceSectors } from '../../ftl/editSectors.js';
import { findReportFailure, findSectorShiftMs, shiftFlights } from '../../ftl/reportTimes.js';
import { hasSectors } from '../../ftl/sectors.js';
import { findFirstTime } from '../../ftl/sectorTimes.js';
import { keepPilotsReport } from '../../ftl/senderReport.js';
import { mergeSectors, mergeTime, mergeValue } from './mergeSectors.js';
import { createImportedDuty, getDutyLabel, hasSameContent } from './rosteredDuties.js';

function mergeActivity(own, base, next) {
  const reportAt = mergeTime(own.reportAt, base.reportAt, next.reportAt, Math.min);
  const endAt = mergeTime(own.endAt, base.endAt, next.endAt, Math.max);
  return {
    ...own,
    type: mergeValue(own.type, base.type, next.type),
    label: mergeValue(own.label, getDutyLabel(base), getDutyLabel(next)),
    ...(endAt === null || endAt > reportAt
      ? { reportAt, endAt }
      : { reportAt: next.reportAt, endAt: next.endAt }),
  };
}

/** A report that the roster lacks keeps its distance from the first sector until it has passed. */
function moveFilledReport(own, base, next, now) {
  const follows = own.reportAt > now && base.reportAt === null;
  return follows
    ? own.reportAt + findFirstTime(next.sectors) - findFirstTime(base.sectors)
    : own.reportAt;
}

function mergeReport(own, base, next, { sectors, now }) {
  const reportAt =
    next.reportAt === null
      ? moveFilledReport(own, base, next, now)
      : mergeTime(own.reportAt, base.reportAt, next.reportAt, Math.min);
  const fitsSectors = findSectorShiftMs(own, { ...own, sectors, reportAt }) === null;
  const candidates = [fitsSectors ? reportAt : null, next.reportAt, own.reportAt];
  return (
    candidates.find((instant) => instant !== null && instant <= findFirstTime(sectors)) ?? null
  );
}

/** Crew rest and its alarms follow their sector until it has left, and go when it is cancelled. */
function moveRestPlan(own, sectors, now) {
  const carriesCrewRest = (sector) => sector.carriesCrewRest;
  if (own.sectors.some(carriesCrewRest) && !sectors.some(carriesCrewRest)) {
    return replaceSectors(own, sectors).restPlan;
  }
  const [ownSector, sector] = [own, { sectors }].map(suggestRestSector);
  const hasMoved =
    ownSector?.offBlocksAt > now &&
    sector &&
    (sector.carriesCrewRest || sector.id === ownSector.id);
  return shiftFlights(own, hasMoved ? sector.offBlocksAt - ownSector.offBlocksAt : 0).restPlan;
}

/**
 * Applies to the stored duty `own` what the roster has changed from the rostered duty `previous`,
 * which is absent for a duty that the user typed, to `next`. Everything else stays.
 */
export function mergeDuty(own, previous, next, { settings, now }) {
  if (previous && hasSameContent(previous, next)) return own;
  if (hasSectors(own) !== hasSectors(next)) return createImportedDuty(next, settings);
  // What the user typed about a past duty is a record, and about a future one only a plan.
  const base = previous ?? (own.reportAt <= now ? next : {});
  if (!hasSectors(own)) return mergeActivity(own, base, next);

  const sectors = mergeSectors(own.sectors, previous?.sectors ?? [], next.sectors, now);
  const reportAt = mergeReport(own, base, next, { sectors, now });
  const basePostFlightMinutes = base.postFlightMinutes ?? settings.postFlightMinutes;
  const merged = {
    ...own,
    ...replaceSectors(own, sectors),
    restPlan: moveRestPlan(own, sectors, now),
    ...(reportAt !== own.reportAt && keepPilotsReport(own, reportAt)),
    reportAt,
    postFlightMinutes: mergeTime(
      own.postFlightMinutes,
      basePostFlightMinutes,
      next.postFlightMinutes,
      Math.max,
    ),
  };
  // The user's delayed reporting or standby was entered against the old report.
  return findReportFailure(merged) ? { ...merged, reportAt: own.reportAt } : merged;
}
