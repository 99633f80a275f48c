import { addDays, getCalendarDate } from '../../domain/ftl/calendarDates.js';
import { CUMULATIVE_LIMIT_MINUTES } from '../../domain/ftl/cumulativeLimits.js';
import {
  formatDate,
  formatDayAndMonth,
  formatUtcOffset,
  formatWeekday,
} from '../../domain/time/formatTime.js';

export const PILOT_COUNT_LABELS = { none: '2 pilots', '3FC': '3 pilots', '4FC': '4 pilots' };

export const CUMULATIVE_LIMIT_TEXTS = {
  duty7Days: { quantity: 'Duty', period: '7 days' },
  duty14Days: { quantity: 'Duty', period: '14 days' },
  duty28Days: { quantity: 'Duty', period: '28 days' },
  flight28Days: { quantity: 'Flight time', period: '28 days' },
  flightCalendarYear: { quantity: 'Flight time', period: 'the calendar year' },
  flight12CalendarMonths: { quantity: 'Flight time', period: '12 months' },
};

const VIOLATION_TEXTS = {
  consecutiveNightSectors: 'More than 4 sectors on consecutive night duties',
  minimumRest: 'Too little rest before this duty',
  sectorPastLimit: 'A sector time is past the limit',
  standbyDuration: 'Standby over 16 h',
};

export function formatViolation(violation) {
  if (violation in VIOLATION_TEXTS) return VIOLATION_TEXTS[violation];
  const { quantity, period } = CUMULATIVE_LIMIT_TEXTS[violation];
  return `${quantity} over ${CUMULATIVE_LIMIT_MINUTES[violation] / 60} h in ${period}`;
}

/** "Tue 12 Jan" */
export const formatDay = (instant, offsetMinutes) =>
  `${formatWeekday(instant, offsetMinutes)} ${formatDayAndMonth(instant, offsetMinutes)}`;

/** "Tue 12 Jan 2027" for "2027-01-12" */
export const formatCalendarDate = (date) =>
  `${formatWeekday(Date.parse(date))} ${formatDate(Date.parse(date))}`;

export function listDayOptions(today) {
  return ['Yesterday', 'Today', 'Tomorrow'].map((label, index) => ({
    label,
    value: addDays(today, index - 1),
  }));
}

/** "Today", or "Tue 12 Jan" beyond yesterday and tomorrow. */
export function formatRelativeDay(instant, today, offsetMinutes) {
  const date = getCalendarDate(instant, offsetMinutes);
  const option = listDayOptions(today).find(({ value }) => value === date);
  return option?.label ?? formatDay(instant, offsetMinutes);
}

export function formatCrew({ crewType, augmentation }) {
  if (crewType === 'FC') return PILOT_COUNT_LABELS[augmentation];
  return augmentation === 'none' ? 'Cabin crew' : `Cabin crew, ${PILOT_COUNT_LABELS[augmentation]}`;
}

/** `acclimatisation` is a result of resolveAcclimatisation. */
export function formatAcclimatisation(acclimatisation) {
  if (acclimatisation === null) return 'State needed';
  const { state, referenceOffsetMinutes } = acclimatisation;
  if (state === 'X') return 'Unknown state';
  return state === 'B'
    ? `Acclimatised to ${formatUtcOffset(referenceOffsetMinutes)}`
    : 'Acclimatised';
}

/** Joins the texts that are present with a middle dot. */
export const joinTexts = (texts) => texts.filter(Boolean).join(' · ');
