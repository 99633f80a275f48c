import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getCalendarDate, getInstantOnDate } from '../../../domain/ftl/calendarDates.js';
import { shiftDuty, shiftReportByDays } from '../../../domain/ftl/reportTimes.js';
import { parseClockDigits } from '../../../domain/time/clockTime.js';
import { getMinuteOfDay } from '../../../domain/time/intervals.js';
import { DAY_MS, MINUTE_MS } from '../../../domain/time/units.js';
import { selectIsUtcEntry } from '../../../store/ftl/dutySlice.js';
import { getDeviceOffsetMinutes } from '../getDeviceOffsetMinutes.js';

/** The unsaved state of the report editor. `duty` includes the chosen date and the typed time. */
export function useReportDraft(initialDuty, isNew) {
  const isUtcEntry = useSelector(selectIsUtcEntry);
  const [fields, setFields] = useState(initialDuty);
  const [digits, setDigits] = useState(null);
  const [chosenDate, setChosenDate] = useState(null);
  const [usesDeviceOffset, setUsesDeviceOffset] = useState(isNew);

  const entryOffsetMinutes = isUtcEntry ? 0 : fields.localOffsetMinutes;
  const date = chosenDate ?? getCalendarDate(fields.reportAt, entryOffsetMinutes);
  const typedMinute = parseClockDigits(digits);
  const minuteOfDay = typedMinute ?? getMinuteOfDay(fields.reportAt, entryOffsetMinutes);
  // The clocks may change between now and the report.
  const localOffsetMinutes = usesDeviceOffset
    ? getDeviceOffsetMinutes(getInstantOnDate(date, minuteOfDay, entryOffsetMinutes))
    : fields.localOffsetMinutes;
  const reportAt = getInstantOnDate(date, minuteOfDay, isUtcEntry ? 0 : localOffsetMinutes);
  const duty = { ...fields, localOffsetMinutes, reportAt };

  function changeDigits(nextDigits) {
    setDigits(nextDigits);
    // A typed time keeps its date when the user then switches between local time and UTC.
    setChosenDate(nextDigits === null ? null : date);
  }

  function changeDate(nextDate) {
    setFields(shiftReportByDays(fields, (Date.parse(nextDate) - Date.parse(date)) / DAY_MS));
    setChosenDate(digits === null ? null : nextDate);
  }

  /** Keeps the clock times as the user typed them, and asks again about acclimatisation. */
  function changeLocalOffset(nextOffsetMinutes) {
    const shiftMs = isUtcEntry ? 0 : (localOffsetMinutes - nextOffsetMinutes) * MINUTE_MS;
    setFields({
      ...shiftDuty(duty, shiftMs),
      localOffsetMinutes: nextOffsetMinutes,
      acclimatisation: duty.acclimatisation?.type === 'local' ? null : duty.acclimatisation,
    });
    setUsesDeviceOffset(false);
  }

  return {
    duty,
    date,
    digits,
    hasTime: digits === null ? !isNew : typedMinute !== null,
    hasChanges: digits !== null || fields !== initialDuty,
    changeDigits,
    changeDate,
    changeLocalOffset,
    changeFields: (changes) => setFields({ ...fields, ...changes }),
  };
}
