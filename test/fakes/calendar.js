import { FailureError } from '../../domain/failure.js';

/** The calendar "Crew roster" holds `events`. A request changes `access` to `accessAfterRequest`. */
export function createFakeCalendar(events = []) {
  return {
    access: 'requestable',
    accessAfterRequest: 'granted',
    hasOpenedSettings: false,
    calendars: [
      { id: 'roster', title: 'Crew roster', accountName: 'Subscribed', color: '#3182CE' },
      { id: 'home', title: 'Home', accountName: 'On this device', color: '#9F7AEA' },
    ],
    events,

    async hasAccess() {
      return this.access === 'granted';
    },
    async requestAccess() {
      this.access = this.accessAfterRequest;
      return this.access;
    },
    async openSettings() {
      this.hasOpenedSettings = true;
    },
    async listCalendars() {
      return this.calendars.map((calendar) => ({ ...calendar }));
    },
    async listEvents(calendarId, { startAt, endAt }) {
      if (!this.calendars.some(({ id }) => id === calendarId)) {
        throw new FailureError('calendarMissing');
      }
      if (calendarId !== 'roster') return [];
      return this.events.filter(
        ({ startTime, endTime }) => endTime.wallTime >= startAt && startTime.wallTime <= endAt,
      );
    },
  };
}
