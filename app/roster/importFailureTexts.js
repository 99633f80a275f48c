import {
  MAX_DUTIES_PER_DAY,
  MAX_DUTY_DAY_COUNT,
  MAX_EVENT_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
} from '../../domain/roster/limits.js';
import { formatCalendarDate } from '../ftl/dutyText.js';

const quoteValue = (value) => `“${value.slice(0, 40)}”`;
const formatLimit = (count) => count.toLocaleString('en-GB');

export const IMPORT_FAILURE_TEXTS = {
  calendarAccessRefused: {
    title: 'No access to your calendar',
    message:
      'Crosscheck only reads it, and keeps nothing but your duties. You can also import an .ics file.',
  },
  noCalendars: {
    title: 'This device has no calendar',
    message: 'Let your crew app write your roster to a calendar, or import an .ics file.',
  },
  calendarMissing: {
    title: 'Your roster calendar is gone',
    message: 'It was removed or hidden on this device. Choose a calendar again; your duties stay.',
  },
  calendarUnreadable: {
    title: 'The calendar could not be read',
    message: 'Try again, or import an .ics file.',
  },
  calendarDamaged: {
    title: 'The calendar file is damaged',
    message: 'It is cut short or holds an invalid date. Export it again.',
  },
  recurrenceEndless: ({ title }) => ({
    title: 'A duty repeats without end',
    message: `Give ${quoteValue(title)} an end date in your calendar, and export it again.`,
  }),
  recurrenceUnsupported: ({ title }) => ({
    title: 'A repeating duty cannot be read',
    message: `${quoteValue(title)} repeats in an unusual way. Add the file to a calendar on this device and import that.`,
  }),
  tooManyEvents: {
    title: 'Too many events',
    message: `Crosscheck reads up to ${formatLimit(MAX_EVENT_COUNT)}, repeats included. Export a shorter period.`,
  },
  tooManyDuties: {
    title: 'Too many duties',
    message: `Crosscheck reads up to ${formatLimit(MAX_DUTY_DAY_COUNT)} duties, and ${MAX_DUTIES_PER_DAY} a day. Export one person’s roster for a shorter period.`,
  },
  tooManyRows: {
    title: 'Too many rows',
    message: `Crosscheck reads up to ${formatLimit(MAX_ROW_COUNT)}. Export a shorter period.`,
  },
  rosterFileTooLarge: {
    title: 'The file is too large',
    message: `Crosscheck reads up to ${MAX_FILE_MEGABYTES} MB. Export a shorter period.`,
  },
  rosterFileNotUtf8: {
    title: 'The text is not UTF-8',
    message: 'Choose the file as its app exported it, or save a spreadsheet as “CSV UTF-8”.',
  },
  rosterFileUnknown: {
    title: 'This is no roster or logbook',
    message:
      'Choose an .ics calendar, a Crosscheck export, or a logbook from PILOTLOG, ForeFlight, LogTen, MyFlightbook or AIMS. Save a spreadsheet as “CSV UTF-8” first.',
  },
  logbookEmpty: {
    title: 'No flights in this logbook',
    message: 'No row has a flight time. Simulator sessions and earlier experience do not count.',
  },
  logbookDayOverfilled: ({ date }) => ({
    title: 'Too much flight time on one day',
    message: `${formatCalendarDate(date)} has over 48 hours. Correct it in your logbook, and export again.`,
  }),
  quoteUnclosed: ({ rowNumber }) => ({
    title: `Row ${rowNumber} is damaged`,
    message: 'A quotation mark is never closed. Export the file again.',
  }),
  dateUnreadable: ({ rowNumber, value }) => ({
    title: `Row ${rowNumber} has no valid date`,
    message: `It reads ${quoteValue(value)}. Write all dates alike, for example 2027-01-31.`,
  }),
  cellUnreadable: ({ rowNumber, value }) => ({
    title: `Row ${rowNumber} cannot be read`,
    message: `Its flight time or simulator column holds ${quoteValue(value)}. Write a time such as 2:45.`,
  }),
  exportRowInvalid: ({ rowNumber }) => ({
    title: `Row ${rowNumber} cannot be restored`,
    message: 'One of its times or details is invalid. Correct it, or use the original export.',
  }),
  exportIncomplete: {
    title: 'Its rows or columns were changed',
    message: 'A missing duty would count as rest, so use the original export.',
  },
  exportTooNew: {
    title: 'Made by a newer Crosscheck',
    message: 'Update Crosscheck on this device, then restore the file.',
  },
};
