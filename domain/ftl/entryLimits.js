/** The largest value of each typed duty field, for the entry rows and for a received duty. */
export const MAX_ENTRY_MINUTES = {
  breakExcludedMinutes: 300,
  flightCrewReportDifferenceMinutes: 180,
  oneWayTravelMinutes: 240,
  postFlightMinutes: 240,
  restReductionMinutes: 600,
};
