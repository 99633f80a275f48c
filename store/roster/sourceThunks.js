// A source is `{ kind, name, readAt, ...content }`. It can hold event notes, so it is kept only as
// the result of a request, which is never stored.
import { FailureError, rethrowAs } from '../../domain/failure.js';
import { assertEventCount, assertFileSize } from '../../domain/roster/limits.js';
import { readImportFile } from '../../domain/roster/readImportFile.js';
import { runStepsInSlices } from '../../domain/roster/steps.js';
import { DAY_MS } from '../../domain/time/units.js';
import { runRequest } from '../requests/runRequest.js';
import { selectRosterCalendar } from './importSettingsSlice.js';

export const IMPORT_KEY = 'roster/import';
export const CALENDAR_REFRESH_KEY = 'roster/refresh';

// The first reading reaches back as far as the longest limit, 12 calendar months.
const READ_SPAN_MS = 366 * DAY_MS;
// Actual times can arrive days after a flight.
const REREAD_SPAN_MS = 14 * DAY_MS;

/** Immer would otherwise freeze each of thousands of events. */
const createSource = (content) => Object.freeze({ ...content, readAt: Date.now() });

/** Resolves to the source for a `file` of the file picker. */
export async function readFileSource(file, logbookOptions, signal) {
  assertFileSize(file.sizeBytes);
  const bytes = await file.readBytes().catch(rethrowAs('fileUnreadable'));
  const content = await runStepsInSlices(readImportFile(bytes, logbookOptions), signal);
  return createSource({ name: file.name, ...content });
}

/** Asks for the permission, and resolves to the device's calendars. */
export const listDeviceCalendars =
  () =>
  async (_dispatch, _getState, { calendar }) => {
    const access = await calendar.requestAccess().catch(rethrowAs('calendarUnreadable'));
    if (access !== 'granted') throw new FailureError('calendarAccessRefused', { access });
    const calendars = await calendar.listCalendars().catch(rethrowAs('calendarUnreadable'));
    if (calendars.length === 0) throw new FailureError('noCalendars');
    return calendars;
  };

/**
 * Resolves to the source for a device calendar, without asking for the permission. With `savedAt`,
 * it skips the events that were long over by then.
 */
export const readCalendarSource =
  ({ id, title, assumedZone = null, savedAt = 0 }) =>
  async (_dispatch, getState, { calendar }) => {
    if (!(await calendar.hasAccess())) {
      throw new FailureError('calendarAccessRefused', { access: 'requestable' });
    }
    const now = Date.now();
    const startAt = Math.max(Math.min(savedAt, now) - REREAD_SPAN_MS, now - READ_SPAN_MS);
    const events = await calendar.listEvents(id, { startAt, endAt: now + READ_SPAN_MS });
    assertEventCount(events.length);
    return createSource({
      kind: 'calendar',
      name: title,
      calendar: { id, title, assumedZone },
      events,
    });
  };

export const refreshCalendar = () => (dispatch, getState) => {
  const calendar = selectRosterCalendar(getState());
  return (
    calendar &&
    dispatch(runRequest(CALENDAR_REFRESH_KEY, () => dispatch(readCalendarSource(calendar))))
  );
};
