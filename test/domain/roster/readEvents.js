import { parseDayIndex } from '../../../domain/ftl/calendarDates.js';
import { readCalendarFile } from '../../../domain/roster/readCalendarFile.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { DAY_MS } from '../../../domain/time/units.js';
import { DUTY_DATE } from '../../fixtures/ftlDuties.js';
import { buildCalendar } from '../../fixtures/rosterFiles.js';

export const readEvents = (events, options) =>
  readCalendarFile(buildCalendar(...events), { homeBase: 'FRA', ...options });

function formatTime(instant) {
  if (instant === null) return '?';
  const day = Math.floor(instant / DAY_MS) - parseDayIndex(DUTY_DATE);
  return `${formatClockTime(instant)}${day === 0 ? '' : `+${day}`}`;
}

const summarizeSector = ({ from, to, offBlocksAt, onBlocksAt, isPositioning }) =>
  `${isPositioning ? 'DH ' : ''}${from} ${formatTime(offBlocksAt)} ${to} ${formatTime(onBlocksAt)}`;

/** "flight 07:00, FRA 08:00 OSL 10:00" or "ground 08:00-12:00", in UTC. */
export const summarizeDuty = ({ type, reportAt, endAt, sectors }) =>
  [
    `${type} ${formatTime(reportAt)}${sectors.length > 0 ? '' : `-${formatTime(endAt)}`}`,
    ...sectors.map(summarizeSector),
  ].join(', ');

export const summarizeDuties = (events, options) =>
  readEvents(events, options).duties.map(summarizeDuty);

export const listFailureCodes = (events, options) =>
  readEvents(events, options).unreadEvents.map(({ failure }) => failure.code);

export function catchFailure(task) {
  try {
    return task() && null;
  } catch (error) {
    return error.failure ?? error;
  }
}
