export const MAX_LABEL_LENGTH = 30;

/**
 * Replaces the period that has the id of `editedPeriod`. An adjoining next period starts at the
 * new end, and a neighbour that would overlap is shortened. A later start leaves a handover gap.
 * Returns `{ periods }`, or `{ errorMessage }` when a period would have no time left.
 */
export function editPeriod(periods, editedPeriod) {
  const editedIndex = periods.findIndex(({ id }) => id === editedPeriod.id);
  const { startAt, endAt } = editedPeriod;

  const updatedPeriods = periods.map((period, index) => {
    if (index === editedIndex) return editedPeriod;
    if (index < editedIndex) return { ...period, endAt: Math.min(period.endAt, startAt) };
    const isAdjoining = period.startAt === periods[editedIndex].endAt;
    return { ...period, startAt: isAdjoining ? endAt : Math.max(period.startAt, endAt) };
  });

  const emptyPeriod = updatedPeriods.find((period) => period.endAt <= period.startAt);
  return emptyPeriod
    ? { errorMessage: `That leaves no rest for ${emptyPeriod.crewLabel}` }
    : { periods: updatedPeriods };
}
