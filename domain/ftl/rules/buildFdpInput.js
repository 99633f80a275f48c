import { buildPlan } from '../../crewRest/cruiseTimes.js';
import { calculatePlannedRestMinutes } from '../../crewRest/plannedRest.js';
import {
  findLongestGroundTime,
  getBlockMinutes,
  hasSectorTimes,
  listOperatedSectors,
  sumFlightMinutes,
} from '../sectors.js';
import tables from '../tables.json' with { type: 'json' };
import { isStandby } from './dutyPeriods.js';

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

export const calculateDutyRestMinutes = (duty) =>
  calculatePlannedRestMinutes(buildPlan(duty.restPlan, duty));

function buildInFlightRest(duty) {
  const plannedRest = calculateDutyRestMinutes(duty);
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
    isPlanned: Object.values(plannedRest).some((minutes) => minutes !== null),
  };
}

/** The duty's longest ground time as a split duty break, or null when it has none. */
export function buildSplitDuty(duty, accommodation) {
  const groundTime = findLongestGroundTime(duty.sectors);
  return groundTime && { ...groundTime, excludedMinutes: duty.breakExcludedMinutes, accommodation };
}

/** Standby of both types in a row counts as airport standby, which reduces the FDP more. */
function buildStandby(standbyEntries, { contactAt }) {
  if (standbyEntries.length === 0) return null;
  const isAtAirport = standbyEntries.some(({ type }) => type === 'airportStandby');
  return { type: isAtAirport ? 'airport' : 'other', startAt: standbyEntries[0].startAt, contactAt };
}

/** Converts a duty period that holds a flight duty to the input of calculateFdp. */
export function buildFdpInput(period, { hasFrm, otherExtensionCountIn7Days }) {
  const { entries, flightEntry, acclimatisation } = period;
  const { duty } = flightEntry;
  const operatedSectors = listOperatedSectors(duty.sectors);
  const unknownState = hasFrm ? 'unknown_frm' : 'unknown';
  // ORO.FTL.215 and 225(d): joined earlier positioning or ground duty starts the FDP.
  const startIndex = entries.findIndex((entry) => !isStandby(entry));
  const startsAtReport = entries[startIndex] === flightEntry;

  return {
    reportAt: startsAtReport ? duty.reportAt : entries[startIndex].startAt,
    delay: startsAtReport ? duty.delay : null,
    flightCrewReportDifferenceMinutes: startsAtReport ? duty.flightCrewReportDifferenceMinutes : 0,
    standby: buildStandby(entries.slice(0, startIndex), duty),
    crewType: duty.crewType,
    plannedExtension: duty.plannedExtension,
    restReductionMinutes: duty.restReductionMinutes,
    otherExtensionCountIn7Days,
    acclimatisation: acclimatisation.state === 'X' ? unknownState : 'acclimatised',
    referenceTimeZone: acclimatisation.referenceTimeZone,
    sectorCount: operatedSectors.length,
    plannedOnBlocksAt: operatedSectors.at(-1).onBlocksAt,
    inFlightRest: duty.augmentation === 'none' ? null : buildInFlightRest(duty),
    splitDuty:
      duty.breakAccommodation === 'none' ? null : buildSplitDuty(duty, duty.breakAccommodation),
  };
}
