import { formatDatePeriod } from '../dutyText.js';

/** What to add for each code of a `missing` input. `dayText` names the duty or day concerned. */
export const MISSING_TEXTS = {
  earlierDuties: () => ({
    title: 'Your earlier duties',
    message:
      'Add them to the roster, then give the date since which none is missing. The longest of these checks needs 28 days.',
  }),
  rosterGap: (gap) => ({
    title: `Your duties of ${formatDatePeriod(gap)}`,
    message: 'No import has confirmed them. Import or add what is missing.',
  }),
  laterDuties: () => ({ title: 'The rest of the month', message: 'Add its remaining duties.' }),
  acclimatisation: () => ({
    title: 'Your last 5 days',
    message: 'The limit assumes that you were acclimatised to home base before your known duties.',
  }),
  openingBalances: () => ({
    title: 'Flight hours of earlier months',
    message: 'Enter each month’s total from your logbook.',
  }),
  confirmation: () => ({
    title: 'Your own details',
    message: 'Confirm them on the duty that you received.',
  }),
  airport: ({ airportCode }) => ({
    title: `The time zone of ${airportCode}`,
    message: 'This airport is not in the list.',
  }),
  reportTime: ({ dayText }) => ({
    title: `The report time of ${dayText}`,
    message: 'Enter it on that duty.',
  }),
  endTime: ({ dayText }) => ({ title: `The end of ${dayText}`, message: 'Enter it on that duty.' }),
  sectorTimes: ({ dayText }) => ({
    title: `The sector times of ${dayText}`,
    message: 'Enter each off-blocks and on-blocks.',
  }),
  restZone: ({ dayText }) => ({
    title: `The place of rest after ${dayText}`,
    message: 'Enter its route, or choose the zone under Minimum rest.',
  }),
  dutyTimes: ({ dayText }) => ({
    title: `The duty times of ${dayText}`,
    message: 'That day has only a total. Enter it as a duty, and delete any total that you typed.',
  }),
};
