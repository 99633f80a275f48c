import { assignRestPlan } from '../crewRest/cruiseTimes.js';
import { getActualReportAt } from '../ftl/delayedReporting.js';
import { assignCrewRest, replaceSectors } from '../ftl/editSectors.js';
import { findReportFailure } from '../ftl/reportTimes.js';
import { findFirstTime } from '../ftl/sectorTimes.js';
import { adoptSenderReport, hasSenderReport, limitReportDifference } from '../ftl/senderReport.js';
import { mergeSharedSectors } from './mergeSharedSectors.js';

const hasValidReport = (duty) =>
  duty.reportAt !== null &&
  getActualReportAt(duty) <= (findFirstTime(duty.sectors) ?? Infinity) &&
  !findReportFailure(duty);

/** The user's own report stays. One that is missing, impossible or from an earlier share follows. */
function mergeReport(duty, sharedDuty) {
  const adoptedDuty = adoptSenderReport(duty, sharedDuty);
  const candidates = [
    hasSenderReport(duty, sharedDuty.crewType) && adoptedDuty,
    limitReportDifference(duty, sharedDuty),
    adoptedDuty,
  ];
  const noReport = { reportAt: null, delay: null, standby: null, senderReport: null };
  return candidates.filter(Boolean).find(hasValidReport) ?? { ...duty, ...noReport };
}

/** The pilots know their number. Facilities are taken only while the user has entered none. */
function mergeCrew(ownDuty, sharedDuty) {
  const { crewType, augmentation, facilityClass, cabinFacilityClass } = sharedDuty;
  if (ownDuty.augmentation !== 'none') return crewType === 'FC' ? { augmentation } : {};
  return { augmentation, facilityClass, ...(crewType === 'CC' && { cabinFacilityClass }) };
}

function mergeRest(duty, ownDuty, sharedPlan) {
  const restPlan = sharedPlan ?? ownDuty.restPlan;
  if (restPlan.periods.length === 0) return duty;
  const { sectors } = sharedPlan ? duty : ownDuty;
  const sectorId = sectors.find(({ carriesCrewRest }) => carriesCrewRest)?.id;
  return duty.sectors.some(({ id }) => id === sectorId)
    ? { ...duty, restPlan, sectors: assignCrewRest(duty.sectors, sectorId) }
    : assignRestPlan(duty, restPlan);
}

/**
 * Returns `{ duty, ownOnlyIds }`: `ownDuty` with the flights of `sharedDuty`, and with `sharedPlan`
 * unless that is null. For a flight that is new to the user, `ownDuty` has no report and no sectors.
 */
export function mergeSharedDuty(ownDuty, sharedDuty, sharedPlan) {
  const { plannedExtension, breakAccommodation, breakExcludedMinutes, timeZone } = sharedDuty;
  const { sectors, ownOnlyIds } = mergeSharedSectors(ownDuty, sharedDuty);
  const isNew = ownDuty.sectors.length === 0;
  const duty = {
    ...ownDuty,
    ...(isNew && { plannedExtension, breakAccommodation, breakExcludedMinutes, timeZone }),
    ...mergeCrew(ownDuty, sharedDuty),
    ...replaceSectors(ownDuty, sectors),
  };
  const dutyWithRest = duty.type === 'flight' ? mergeRest(duty, ownDuty, sharedPlan) : duty;
  return { duty: mergeReport(dutyWithRest, sharedDuty), ownOnlyIds };
}
