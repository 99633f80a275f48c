import { sumValues } from '../lists.js';
import { addMinutes } from '../time/intervals.js';
import { MINUTE_MS, MINUTES_PER_DAY } from '../time/units.js';

export const compareDates = (first, second) =>
  (first.date > second.date) - (first.date < second.date);

export const sumDutyMinutes = (totals) => sumValues(totals, ({ dutyMinutes }) => dutyMinutes ?? 0);

/**
 * The totals to save for `editedTotal`, with the rest recorded after its duty moved along. Added
 * duty time counts as a later end, and removed time as a later start, so no edit shortens that rest.
 */
export function listEditedTotals(editedTotal, savedTotals) {
  const dutyTotals = savedTotals.filter(
    ({ id, dutyId }) => id === editedTotal.id || (dutyId && dutyId === editedTotal.dutyId),
  );
  const restTotal = dutyTotals.find(({ rest }) => rest);
  if (!restTotal) return [editedTotal];

  const savedTotal = dutyTotals.find(({ id }) => id === editedTotal.id);
  const isLastDay = savedTotal === restTotal;
  const addedMinutes = Math.max(0, editedTotal.dutyMinutes - savedTotal.dutyMinutes);
  const dutyMinutes = sumDutyMinutes(dutyTotals) + addedMinutes;
  const shiftMs =
    addedMinutes * MINUTE_MS +
    (isLastDay ? Date.parse(editedTotal.date) - Date.parse(savedTotal.date) : 0);
  const startAt = restTotal.rest.startAt + shiftMs;
  const rest = {
    startAt,
    earliestReportAt: Math.max(
      restTotal.rest.earliestReportAt + shiftMs,
      addMinutes(startAt, dutyMinutes),
    ),
  };
  return isLastDay ? [{ ...editedTotal, rest }] : [editedTotal, { ...restTotal, rest }];
}

/** Returns a failure when `total` cannot be saved beside `otherTotals`, or null. */
export function findDayTotalFailure(total, otherTotals) {
  if (total.dutyMinutes === null) {
    return total.flightMinutes > 0 ? null : { code: 'dutyTimeMissing' };
  }
  if (total.dutyMinutes === 0) return { code: 'dutyTimeMissing' };
  if (total.flightMinutes > total.dutyMinutes) return { code: 'flightExceedsDuty' };
  const sameDayTotals = otherTotals.filter(
    ({ id, date }) => date === total.date && id !== total.id,
  );
  return sumDutyMinutes([total, ...sameDayTotals]) > MINUTES_PER_DAY
    ? { code: 'dayOverfilled' }
    : null;
}
