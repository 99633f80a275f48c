import { formatDate } from '../../domain/time/formatTime.js';

export const FTL_NOTICES = {
  dutyDeleted: ({ hasAlarm }) => ({
    message: hasAlarm ? 'Duty and rest alarm deleted' : 'Duty deleted',
  }),
  dutySetupNeeded: () => ({ message: 'Answer the question above first' }),
  dutyCopied: ({ date }) => ({ message: `Copied to ${formatDate(Date.parse(date))}` }),
  dutyTimesRemoved: () => ({ message: 'Sector times removed' }),
  dayTotalDeleted: ({ date }) => ({ message: `${formatDate(Date.parse(date))} deleted` }),
  rosterGapsClosed: () => ({ message: 'Those days now count as complete' }),
  sectorDeleted: ({ sectorNumber, hadRest }) => ({
    message: `Sector ${sectorNumber}${hadRest ? ', its crew rest and alarms' : ''} deleted`,
  }),
  sectorRetimed: ({ sectorNumber, isOnBlocks, timeText }) => ({
    message: `Sector ${sectorNumber} ${isOnBlocks ? 'on' : 'off'}-blocks ${timeText}`,
  }),
};
