import { parseCalendarFile } from './calendar/parseCalendarFile.js';
import { readCalendarEvents } from './calendar/readCalendarEvents.js';

/** Reads the text of an .ics file. `options` and the result are those of readCalendarEvents. */
export const readCalendarFile = (text, options) =>
  readCalendarEvents(parseCalendarFile(text), options);
