import { formatCalendarDate } from './dutyText.js';

export const FTL_NOTICES = {
  restNoLongerChecked: () => ({
    tone: 'caution',
    message: 'The minimum rest after this duty is no longer checked',
  }),
  historyRecordDeleted: ({ date }) => ({ message: `${formatCalendarDate(date)} deleted` }),
  sectorDeleted: ({ sectorNumber }) => ({ message: `Sector ${sectorNumber} deleted` }),
};
