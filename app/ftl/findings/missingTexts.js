import { formatDatePeriod } from '../dutyText.js';

/** What to add for each code of a `missing` input. `dayText` names the duty or day concerned. */
export const MISSING_TEXTS = {
  earlierDuties: () => ({ icon: 'calendar-outline', title: 'Your earlier duties' }),
  rosterGap: (gap) => ({ icon: 'calendar-outline', title: `Duties of ${formatDatePeriod(gap)}` }),
  laterDuties: () => ({ icon: 'calendar-outline', title: 'The month’s remaining duties' }),
  acclimatisation: () => ({
    icon: 'globe-outline',
    title: 'Your last 5 days',
    note: 'The limit assumes that you began acclimatised to home base',
  }),
  openingBalances: () => ({ icon: 'stats-chart-outline', title: 'Flight hours of earlier months' }),
  confirmation: () => ({ icon: 'person-outline', title: 'Your details on a received duty' }),
  airport: ({ airportCode }) => ({ icon: 'globe-outline', title: `Time zone of ${airportCode}` }),
  reportTime: ({ dayText }) => ({ icon: 'time-outline', title: `Report time of ${dayText}` }),
  endTime: ({ dayText }) => ({ icon: 'time-outline', title: `End time of ${dayText}` }),
  sectorTimes: ({ dayText }) => ({ icon: 'time-outline', title: `Sector times of ${dayText}` }),
  restZone: ({ dayText }) => ({
    icon: 'globe-outline',
    title: `Place of rest after ${dayText}`,
    note: 'Enter the route, or a zone under Minimum rest',
  }),
  dutyTimes: ({ dayText }) => ({
    icon: 'time-outline',
    title: `Duty times of ${dayText}`,
    note: 'Enter it as a duty, and delete any total that you typed',
  }),
};
