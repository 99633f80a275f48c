import {
  findLongestGroundTime,
  getBlockMinutes,
  hasSectorTimes,
  listOperatedSectors,
  sumFlightMinutes,
} from './sectors.js';
import tables from './tables.json' with { type: 'json' };

const { minLandingPilotRestMinutes, minConsecutiveRestMinutes } = tables.inFlightRest;

export const MINIMUM_IN_FLIGHT_REST = {
  landingPilotRestMinutes: minLandingPilotRestMinutes,
  reliefPilotRestMinutes: minConsecutiveRestMinutes,
  cabinRestMinutes: minConsecutiveRestMinutes,
};

// Three pilots rest one at a time and four rest in pairs.
const PILOT_REST_TOTAL_MINUTES = {
  '3FC': 2 * minLandingPilotRestMinutes + minConsecutiveRestMinutes,
  '4FC': minLandingPilotRestMinutes + minConsecutiveRestMinutes,
};

/** Cabin crew plan only their own rest. The pilots' is assumed unless the flights are too short. */
function isPilotRestAssumed({ crewType, augmentation, sectors }) {
  const isFlightTimeTooShort =
    listOperatedSectors(sectors).every(hasSectorTimes) &&
    sumFlightMinutes(sectors) <= PILOT_REST_TOTAL_MINUTES[augmentation];
  return crewType === 'CC' && !isFlightTimeTooShort;
}

function buildInFlightRest(duty, plannedRest) {
  const getPilotRestMinutes = (field) =>
    plannedRest[field] ?? (isPilotRestAssumed(duty) ? MINIMUM_IN_FLIGHT_REST[field] : 0);
  return {
    augmentation: duty.augmentation,
    facilityClass: duty.facilityClass,
    cabinFacilityClass: duty.cabinFacilityClass,
    longestSectorMinutes: Math.max(0, ...listOperatedSectors(duty.sectors).map(getBlockMinutes)),
    landingPilotRestMinutes: getPilotRestMinutes('landingPilotRestMinutes'),
    reliefPilotRestMinutes: getPilotRestMinutes('reliefPilotRestMinutes'),
    cabinRestMinutes: plannedRest.cabinRestMinutes ?? 0,
  };
}

/** The duty's longest ground time as a split duty break, or null when it has none. */
export function buildSplitDuty(duty, accommodation) {
  const groundTime = findLongestGroundTime(duty.sectors);
  return groundTime && { ...groundTime, excludedMinutes: duty.breakExcludedMinutes, accommodation };
}

/** Converts a stored duty to the input of calculateFdp. */
export function buildFdpInput(
  duty,
  { acclimatisation, hasFrm, plannedRest, otherExtensionCountIn7Days },
) {
  const operatedSectors = listOperatedSectors(duty.sectors);
  const unknownState = hasFrm ? 'unknown_frm' : 'unknown';
  return {
    reportAt: duty.reportAt,
    crewType: duty.crewType,
    flightCrewReportDifferenceMinutes: duty.flightCrewReportDifferenceMinutes,
    plannedExtension: duty.plannedExtension,
    restReductionMinutes: duty.restReductionMinutes,
    delay: duty.delay,
    standby: duty.standby,
    otherExtensionCountIn7Days,
    acclimatisation: acclimatisation.state === 'X' ? unknownState : 'acclimatised',
    referenceOffsetMinutes: acclimatisation.referenceOffsetMinutes,
    sectorCount: operatedSectors.length,
    plannedOnBlocksAt: operatedSectors.at(-1)?.onBlocksAt ?? null,
    inFlightRest: duty.augmentation === 'none' ? null : buildInFlightRest(duty, plannedRest),
    splitDuty:
      duty.breakAccommodation === 'none' ? null : buildSplitDuty(duty, duty.breakAccommodation),
  };
}
