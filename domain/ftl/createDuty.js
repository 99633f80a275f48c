const DEFAULT_SECTOR_COUNT = 2;

export function createSector({ id, ...overrides }) {
  return {
    id,
    offBlocksAt: null,
    onBlocksAt: null,
    carriesCrewRest: false,
    isPositioning: false,
    ...overrides,
  };
}

/** A duty with every default. Rest facilities default to the class with the shortest FDP. */
export function createDuty({ id, reportAt, localOffsetMinutes, ...overrides }) {
  return {
    id,
    reportAt,
    localOffsetMinutes,
    savedAt: reportAt,
    needsConfirmation: false,
    crewType: 'FC',
    augmentation: 'none',
    facilityClass: 3,
    cabinFacilityClass: 3,
    flightCrewReportDifferenceMinutes: 0,
    // null until answered, then `{ type: 'local' }`, `{ type: 'unknown' }` or
    // `{ type: 'otherZone', acclimatisedOffsetMinutes, elapsedMinutes }`; `elapsedMinutes` can be null.
    acclimatisation: null,
    plannedExtension: false,
    preFlightRestIncreased: false,
    breakAccommodation: 'none',
    breakExcludedMinutes: 30,
    delay: null,
    standby: null,
    restReductionMinutes: 0,
    postFlightMinutes: 30,
    restLocation: 'home',
    oneWayTravelMinutes: 30,
    restOffsetMinutes: null,
    rotationDifferenceMinutes: 0,
    rotationElapsedMinutes: null,
    sectors: Array.from({ length: DEFAULT_SECTOR_COUNT }, (_, index) =>
      createSector({ id: `${id}-${index + 1}` }),
    ),
    ...overrides,
  };
}
