import { TONES } from '../../constants/colors.js';
import { addDays, LAST_DATE } from '../../domain/ftl/calendarDates.js';
import { listRouteCodes } from '../../domain/ftl/editSectors.js';
import tables from '../../domain/ftl/tables.json' with { type: 'json' };
import { formatCount } from '../../domain/text/formatNumber.js';
import { formatDate, formatDayAndMonth, formatWeekday } from '../../domain/time/formatTime.js';
import { formatZoneCity } from '../../domain/time/timeZones.js';

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

export const PILOT_COUNT_LABELS = { none: '2 pilots', '3FC': '3 pilots', '4FC': '4 pilots' };

export const CREW_TYPE_OPTIONS = [
  { value: 'FC', label: 'Flight crew' },
  { value: 'CC', label: 'Cabin crew' },
];

export const DUTY_TYPE_LABELS = {
  flight: 'Flight',
  positioning: 'Positioning',
  ground: 'Ground duty',
  airportStandby: 'Airport standby',
  otherStandby: 'Home standby',
  reserve: 'Reserve',
};

export const STATUS_TONES = { green: 'success', amber: 'caution', red: 'warning' };

/**
 * The tone and icon for a result of checkRoster. A tick needs the duty's own limit and rest checked;
 * the cumulative limits show their state on their bars.
 */
export function getStatusPillProps({ status, notChecked }) {
  const tone = STATUS_TONES[status];
  const isChecked = notChecked.every(({ rule }) => rule in tables.cumulativeLimits.limitMinutes);
  return { tone, icon: status === 'green' && !isChecked ? 'help-circle' : TONES[tone].icon };
}

/** "Tue 12 Jan" in UTC, or for a wall time. */
export const formatDay = (instant) => `${formatWeekday(instant)} ${formatDayAndMonth(instant)}`;

/** "Tue 12 Jan 2027" for "2027-01-12" */
export const formatCalendarDate = (date) =>
  `${formatWeekday(Date.parse(date))} ${formatDate(Date.parse(date))}`;

/** "Tue 12 Jan", "Tue 12 Jan – Fri 15 Jan" or "Tue 12 Jan onwards" */
export function formatDatePeriod({ firstDate, lastDate }) {
  const firstText = formatDay(Date.parse(firstDate));
  if (lastDate === LAST_DATE) return `${firstText} onwards`;
  return lastDate === firstDate ? firstText : `${firstText} – ${formatDay(Date.parse(lastDate))}`;
}

/** "January 2027" for "2027-01" */
export const formatMonth = (month) =>
  `${MONTH_NAMES[Number(month.slice(5)) - 1]} ${month.slice(0, 4)}`;

export const listDayOptions = (today) =>
  ['Yesterday', 'Today', 'Tomorrow'].map((label, index) => ({
    label,
    value: addDays(today, index - 1),
  }));

/** "Today", or "Tue 12 Jan" beyond yesterday and tomorrow. */
export const formatRelativeDay = (date, today) =>
  listDayOptions(today).find(({ value }) => value === date)?.label ?? formatDay(Date.parse(date));

export const formatLocation = ({ code, timeZone }) => code ?? `${formatZoneCity(timeZone)} time`;

export const formatRoute = (sectors) => listRouteCodes(sectors).join(' ');

/** "FRA – SIN", or "Sector 2" without both airports. */
export const formatSectorName = (sector, { sectors }) =>
  sector.from && sector.to
    ? `${sector.from} – ${sector.to}`
    : `Sector ${sectors.indexOf(sector) + 1}`;

/** "VIE CDG VIE", "4 sectors", "Simulator" or "Home standby" */
export function formatDutyName({ type, label, sectors }) {
  if (type !== 'flight') return label ?? (formatRoute(sectors) || DUTY_TYPE_LABELS[type]);
  return formatRoute(sectors) || formatCount(sectors.length, 'sector');
}

export function formatCrew({ crewType, augmentation }) {
  if (crewType === 'FC') return PILOT_COUNT_LABELS[augmentation];
  return augmentation === 'none' ? 'Cabin crew' : `Cabin crew, ${PILOT_COUNT_LABELS[augmentation]}`;
}

export function formatAcclimatisation({ state, referenceTimeZone }) {
  if (state === 'B') return `Acclimatised to ${formatZoneCity(referenceTimeZone)}`;
  return { D: 'Acclimatised', X: 'Unknown state' }[state] ?? 'State needed';
}
