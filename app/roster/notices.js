import { formatCount } from '../../domain/text/formatNumber.js';

export const ROSTER_NOTICES = {
  rosterImported: ({ changeCount }) => ({
    message:
      changeCount > 0
        ? `Roster saved with ${formatCount(changeCount, 'change')}`
        : 'Your roster is up to date',
    tone: 'success',
  }),
  logbookImported: () => ({ message: 'Flight hours saved', tone: 'success' }),
  calendarDisconnected: () => ({ message: 'The calendar is no longer read. Your duties stay.' }),
};
