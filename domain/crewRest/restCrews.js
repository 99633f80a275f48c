import tables from '../ftl/tables.json' with { type: 'json' };

// Minimum consecutive in-flight rest: CS FTL.1.205(c)(1)(ii).
const { minConsecutiveRestMinutes, minLandingPilotRestMinutes } = tables.inFlightRest;

const LANDING_PILOT = { category: 'landingPilot', minMinutes: minLandingPilotRestMinutes };
const RELIEF_PILOT = { category: 'reliefPilot', minMinutes: minConsecutiveRestMinutes };
const CABIN = { category: 'cabin', minMinutes: minConsecutiveRestMinutes };
// Two pilots can only take controlled rest in their seats, which extends no FDP.
const CONTROLLED_REST = { category: 'controlledRest', minMinutes: 0 };

/** Who rests in a period. The rules read the role; `label` is only the default of `crewLabel`. */
export const REST_ROLES = {
  firstOfficerInSeat: { ...CONTROLLED_REST, label: 'First officer' },
  captainInSeat: { ...CONTROLLED_REST, label: 'Captain' },
  reliefPilot: { ...RELIEF_PILOT, label: 'Relief pilot' },
  firstOfficer: { ...LANDING_PILOT, label: 'First officer' },
  captain: { ...LANDING_PILOT, label: 'Captain' },
  reliefCrew: { ...RELIEF_PILOT, label: 'Relief crew' },
  landingCrew: { ...LANDING_PILOT, label: 'Landing crew' },
  cabinGroup1Of2: { ...CABIN, label: 'Group 1' },
  cabinGroup2Of2: { ...CABIN, label: 'Group 2' },
  cabinGroup1Of3: { ...CABIN, label: 'Group 1' },
  cabinGroup2Of3: { ...CABIN, label: 'Group 2' },
  cabinGroup3Of3: { ...CABIN, label: 'Group 3' },
};

/** The roles of each crew. Only one of them may rest at a time. */
export const REST_CREWS = {
  twoPilots: ['firstOfficerInSeat', 'captainInSeat'],
  threePilots: ['reliefPilot', 'firstOfficer', 'captain'],
  fourPilots: ['reliefCrew', 'landingCrew'],
  twoCabinGroups: ['cabinGroup1Of2', 'cabinGroup2Of2'],
  threeCabinGroups: ['cabinGroup1Of3', 'cabinGroup2Of3', 'cabinGroup3Of3'],
};

const CREW_ID_BY_AUGMENTATION = { none: 'twoPilots', '3FC': 'threePilots', '4FC': 'fourPilots' };
const CABIN_CREW_IDS = ['twoCabinGroups', 'threeCabinGroups'];

export const isCabinCrew = (crewId) => CABIN_CREW_IDS.includes(crewId);

/** Returns the keys of REST_CREWS that fit `duty`; all of them when it is null. */
export function listCrewIds(duty) {
  if (!duty) return Object.keys(REST_CREWS);
  return duty.crewType === 'CC' ? CABIN_CREW_IDS : [CREW_ID_BY_AUGMENTATION[duty.augmentation]];
}

/** Returns the key of REST_CREWS that `periods` were planned for, or undefined without periods. */
export const findCrewId = (periods) =>
  Object.keys(REST_CREWS).find((crewId) => REST_CREWS[crewId].includes(periods[0]?.role));
