import { parseCalendarFile } from './calendar/parseCalendarFile.js';
import { readCalendarEvents } from './calendar/readCalendarEvents.js';
import { runSteps } from './steps.js';

/** Reads the text of an .ics file. `options` and the result are those of readCalendarEvents. */
export function readCalendarFile(text, options) {
  const events = runSteps(parseCalendarFile(text));
  return runSteps(readCalendarEvents(events, options));
}
