/** Compares two accounts or licences, either of which may be null. */
export const isSameAirline = (first, second) =>
  first?.projectId === second?.projectId && first?.airlineId === second?.airlineId;
