import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../../context/ServicesProvider.js';
import { getMonthOfDate } from '../../../domain/ftl/calendarDates.js';
import { getWorkStartAt } from '../../../domain/ftl/dutyTimes.js';
import { previewDuty } from '../../../domain/ftl/evaluateDuty.js';
import { moveReport, shiftDuty } from '../../../domain/ftl/reportTimes.js';
import { findAirportZone } from '../../../domain/ftl/rules/locations.js';
import { parseClockDigits } from '../../../domain/time/clockTime.js';
import {
  getPreviousZonedInstant,
  getWallTime,
  getZonedDate,
  getZonedInstant,
  getZonedMinuteOfDay,
} from '../../../domain/time/timeZones.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';
import { selectDutySettings } from '../../../store/ftl/dutySettingsSlice.js';
import { selectDutyEvaluation, selectRoster } from '../../../store/ftl/rosterSelectors.js';
import { createClock } from '../createClock.js';

// The device shows where the user is now, which says little about a report this far away.
const DEVICE_ZONE_RANGE_MS = 2 * DAY_MS;

/** The zone of a new duty around `instant`: the device's, unless the roster knows better. */
function suggestTimeZone({ periods, context }, instant, { deviceZone, now }) {
  const previous = periods.findLast(({ startAt }) => startAt < instant);
  const isDeviceThere = Math.abs(instant - now) < DEVICE_ZONE_RANGE_MS && !(previous?.endAt > now);
  return isDeviceThere ? deviceZone : (previous?.destination ?? context.home).timeZone;
}

/**
 * The unsaved state of the report editor. `duty` includes the chosen date and the typed time, and
 * `evaluation` is its result, or null until it has a time.
 */
export function useReportDraft(initialDuty, initialDate) {
  const { deviceTimeZone } = useServices();
  const { isUtcEntry, airportTimeZones } = useSelector(selectDutySettings);
  const now = useCurrentTime(HOUR_MS);
  const [fields, setFields] = useState(initialDuty);
  const [digits, setDigits] = useState(null);
  const [chosenDate, setChosenDate] = useState(initialDate);

  const isNew = getWorkStartAt(initialDuty) === null;
  const startAt = getWorkStartAt(fields) ?? now;
  const approximateAt = chosenDate ? Date.parse(chosenDate) + DAY_MS / 2 : startAt;
  const roster = useSelector((state) =>
    selectRoster(state, getMonthOfDate(getZonedDate(approximateAt, 0))),
  );
  const savedOrigin = useSelector(selectDutyEvaluation)?.origin;
  const presetZone = isNew
    ? suggestTimeZone(roster, approximateAt, { deviceZone: deviceTimeZone.getTimeZone(), now })
    : savedOrigin.timeZone;

  function locateReport({ sectors, timeZone }) {
    const code = sectors[0]?.from ?? null;
    const airportZone = findAirportZone(code, airportTimeZones);
    return airportZone ? { code, timeZone: airportZone } : { timeZone: timeZone ?? presetZone };
  }

  const origin = locateReport(fields);
  const clock = createClock(origin, isUtcEntry);
  const date = chosenDate ?? getZonedDate(startAt, clock.zone);
  // A missing report belongs before the sector times that a roster gave.
  const isDatedBySectors = !isNew && initialDuty.reportAt === null;

  function resolveReportAt() {
    if (digits === null && (!chosenDate || fields.reportAt === null)) return fields.reportAt;
    const minuteOfDay =
      digits === null ? getZonedMinuteOfDay(fields.reportAt, clock.zone) : parseClockDigits(digits);
    if (minuteOfDay === null) return null;
    return isDatedBySectors
      ? getPreviousZonedInstant(getWorkStartAt(initialDuty), minuteOfDay, clock.zone)
      : getZonedInstant(date, minuteOfDay, clock.zone);
  }

  const reportAt = resolveReportAt();
  const movedDuty = reportAt === null ? fields : moveReport(fields, reportAt, clock.zone);
  const duty = isNew ? { ...movedDuty, timeZone: origin.timeZone } : movedDuty;

  /** Local clock times stay as the user typed them when `changes` move the report to another zone. */
  function changeFields(changes) {
    const changedDuty = { ...movedDuty, ...changes };
    const [wallTime, nextWallTime] = [origin, locateReport(changedDuty)].map(({ timeZone }) =>
      getWallTime(reportAt ?? startAt, timeZone),
    );
    if (wallTime === nextWallTime) setFields(changedDuty);
    else {
      setFields({
        ...shiftDuty(changedDuty, isUtcEntry ? 0 : wallTime - nextWallTime),
        acclimatisation: null,
      });
    }
  }

  return {
    duty,
    origin,
    clock,
    date,
    digits,
    isDatedBySectors,
    evaluation: reportAt === null ? null : previewDuty(roster, { ...duty, standby: null }),
    hasTime: reportAt !== null,
    hasChanges: digits !== null || chosenDate !== initialDate || fields !== initialDuty,
    changeDigits: setDigits,
    changeDate: setChosenDate,
    changeFields,
  };
}
