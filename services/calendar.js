import {
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { FailureError } from '../domain/failure.js';
import { getWallTime } from '../domain/time/timeZones.js';

const ANDROID_ACCESS = { granted: 'granted', denied: 'requestable', never_ask_again: 'denied' };
// The first spelling is Android's and the library's EventStatus. iOS sends the second.
const CANCELLED_STATUSES = ['canceled', 'cancelled'];
// The zero of the Arabic, Persian, Devanagari, Bengali, Tibetan and Burmese digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xf20, 0x1040];

function parseDigit(digit) {
  const codePoint = digit.codePointAt(0);
  return codePoint - ZERO_CODE_POINTS.findLast((zero) => zero <= codePoint);
}

/** Android formats the ISO 8601 `text` with the digits of the device's locale. */
const parseInstant = (text) => Date.parse(text.replace(/[^ -~]/g, parseDigit));

async function listCalendars() {
  // Without a type, iOS also requires the permission for reminders.
  const calendars = await getCalendars(EntityTypes.EVENT);
  // Android returns no events of a hidden calendar, which would read as a cancelled roster.
  return calendars
    .filter(({ isVisible }) => isVisible !== false)
    .map(({ id, title, source, color }) => ({ id, title, accountName: source?.name, color }));
}

/** Reads the device's calendars. On Android, expo-calendar's own request includes WRITE_CALENDAR. */
export function createCalendar(deviceTimeZone) {
  const isAndroid = Platform.OS === 'android';

  return {
    async hasAccess() {
      if (isAndroid) return PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.READ_CALENDAR);
      return (await getCalendarPermissions()).granted;
    },

    /** Resolves to "granted", "requestable" or "denied". */
    async requestAccess() {
      if (isAndroid) {
        const { READ_CALENDAR } = PermissionsAndroid.PERMISSIONS;
        return ANDROID_ACCESS[await PermissionsAndroid.request(READ_CALENDAR)];
      }
      return (await requestCalendarPermissions()).granted ? 'granted' : 'denied';
    },

    openSettings: () => Linking.openSettings(),

    /** Resolves to `[{ id, title, accountName, color }]`. */
    listCalendars,

    /** Resolves to each occurrence between two instants, as an event of eventTimes.js. */
    async listEvents(calendarId, { startAt, endAt }) {
      // For an unknown id, iOS searches without a calendar filter.
      const calendars = await listCalendars();
      if (!calendars.some(({ id }) => id === calendarId)) throw new FailureError('calendarMissing');

      const events = await listEvents([calendarId], new Date(startAt), new Date(endAt));
      // An all-day event starts at midnight in UTC on Android, and in the device's zone on iOS.
      const allDayZone = isAndroid ? 0 : deviceTimeZone.getTimeZone();

      return events.map(({ title, notes, location, startDate, endDate, allDay, status }) => {
        const readTime = (date) => ({
          wallTime: getWallTime(parseInstant(date), allDay ? allDayZone : 0),
          zone: allDay ? null : 0,
        });
        return {
          title: title ?? '',
          notes: notes ?? '',
          location: location ?? '',
          startTime: readTime(startDate),
          endTime: readTime(endDate),
          isAllDay: allDay,
          isCancelled: CANCELLED_STATUSES.includes(status),
        };
      });
    },
  };
}
