import { getDelayMinutes } from '../../../domain/ftl/delays.js';
import tables from '../../../domain/ftl/tables.json' with { type: 'json' };
import {
  formatDate,
  formatDuration,
  formatUtcDateTime,
  formatUtcTime,
} from '../../../domain/time/formatTime.js';
import { getMinutesBetween } from '../../../domain/time/intervals.js';
import { formatAcclimatisation, formatCrew } from '../dutyText.js';

const RULES = tables.commanderDiscretion;

function describeSector(sector, index) {
  const { flightNumber, from, to, offBlocksAt, onBlocksAt, isOnBlocksActual, isPositioning } =
    sector;
  const formatTime = (instant) => (instant === null ? 'not entered' : formatUtcTime(instant));
  const delayMinutes = getDelayMinutes(sector);
  const parts = [
    flightNumber,
    from && to && `${from}-${to}`,
    `${formatTime(offBlocksAt)} to ${formatTime(onBlocksAt)}`,
    isOnBlocksActual && 'actual',
    delayMinutes > 0 && `${formatDuration(delayMinutes)} late`,
    isPositioning && 'positioning',
  ];
  return `${index + 1}. ${parts.filter(Boolean).join(', ')}`;
}

/** The `title` and `text` of the commander's report for an `evaluation` that is past its limit. */
export function createDiscretionReport({ duty, input, fdp, acclimatisation, rest }) {
  const usedMinutes = -fdp.marginMinutes;
  const excessMinutes = getMinutesBetween(fdp.discretionLimitAt, input.plannedOnBlocksAt);
  const title = `Commander’s discretion report, ${formatDate(fdp.fdpStartAt)}`;
  const lines = [
    `${title} (${RULES.reference})`,
    `Crew: ${formatCrew(duty)}. ${formatAcclimatisation(acclimatisation)}.`,
    `FDP start: ${formatUtcDateTime(fdp.fdpStartAt)}`,
    ...duty.sectors.map(describeSector),
    `Maximum FDP: ${formatDuration(fdp.maxFdpMinutes)}, until ${formatUtcDateTime(fdp.limitAt)}`,
    `FDP: ${formatDuration(fdp.maxFdpMinutes + usedMinutes)}, until ${formatUtcDateTime(input.plannedOnBlocksAt)}`,
    `Discretion used: ${formatDuration(usedMinutes)}`,
    excessMinutes > 0 && `This is ${formatDuration(excessMinutes)} more than discretion allows.`,
    usedMinutes > RULES.authorityReportGreaterThanMinutes &&
      `Over 1:00: the operator reports to its authority within ${RULES.authorityReportDeadlineDays} days.`,
    rest &&
      `Minimum rest: ${formatDuration(rest.minRestMinutes)}, earliest next report ${formatUtcDateTime(rest.earliestReportAt)}`,
    'Unforeseen circumstances:',
    'Crew consulted:',
    'Commander:',
  ];
  return { title, text: lines.filter(Boolean).join('\n') };
}
