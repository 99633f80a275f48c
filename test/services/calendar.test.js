// The adapter and expo-calendar's JavaScript, over a mock of its native module.
import { requireNativeModule } from 'expo';
import { PermissionsAndroid, Platform } from 'react-native';
import { readCalendarEvents } from '../../domain/roster/calendar/readCalendarEvents.js';
import { runSteps } from '../../domain/roster/steps.js';
import { createCalendar } from '../../services/calendar.js';
import { summarizeDuty } from '../domain/roster/readEvents.js';

jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  // It has no function that writes, so any such call fails the test.
  const calendarModule = {
    ExpoCalendar: class {},
    ExpoCalendarAttendee: class {},
    ExpoCalendarEvent: class {},
    ExpoCalendarReminder: class {},
    getCalendarPermissions: jest.fn(),
    requestCalendarPermissions: jest.fn(),
    getCalendars: jest.fn(async () => [
      { id: '1', title: 'Crew roster', source: { name: 'Subscribed' }, color: '#3182CE' },
      { id: '2', title: 'Hidden', source: null, isVisible: false },
    ]),
    listEvents: jest.fn(),
  };

  return {
    ...core,
    requireNativeModule(name) {
      // In Expo Go, which the Jest preset imitates, the library replaces its module with a stub.
      if (name === 'ExpoGo') throw new Error('Cannot find native module ExpoGo');
      return name === 'CalendarNext' ? calendarModule : core.requireNativeModule(name);
    },
  };
});

const nativeModule = requireNativeModule('CalendarNext');

const PERIOD = { startAt: Date.parse('2027-01-01'), endAt: Date.parse('2027-02-01') };

function createCalendarOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createCalendar({ getTimeZone: () => 'Asia/Singapore' });
}

async function readNativeEvent(platform, fields) {
  nativeModule.listEvents.mockResolvedValue([
    {
      title: 'LH 9101: FRA-OSL',
      notes: null,
      location: null,
      allDay: false,
      status: 'confirmed',
      startDate: '2027-01-12T08:00:00.000Z',
      endDate: '2027-01-12T10:00:00.000Z',
      ...fields,
    },
  ]);
  const events = await createCalendarOn(platform).listEvents('1', PERIOD);
  return runSteps(readCalendarEvents(events, { homeBase: 'FRA' }));
}

beforeEach(() => jest.clearAllMocks());

test('lists the visible event calendars, without reminders', async () => {
  expect(await createCalendarOn('ios').listCalendars()).toEqual([
    { id: '1', title: 'Crew roster', accountName: 'Subscribed', color: '#3182CE' },
  ]);
  expect(nativeModule.getCalendars).toHaveBeenCalledWith('event');
});

test('reads only the chosen calendar and period', async () => {
  await readNativeEvent('ios');

  expect(nativeModule.listEvents).toHaveBeenCalledWith(
    ['1'],
    '2027-01-01T00:00:00.000Z',
    '2027-02-01T00:00:00.000Z',
  );
});

test('a device event goes through the reader of calendar files', async () => {
  expect((await readNativeEvent('android')).duties.map(summarizeDuty)).toEqual([
    'flight ?, FRA 08:00 OSL 10:00',
  ]);
});

test.each([
  ['android', { status: 'canceled' }],
  ['ios', { status: 'cancelled' }],
  ['android', { title: null }],
])('on %s, an event with %j is no duty', async (platform, fields) => {
  expect((await readNativeEvent(platform, fields)).duties).toEqual([]);
});

test.each([
  ['Arabic', '٢٠٢٧-٠١-١٢T٠٨:٠٠:٠٠.٠٠٠Z'],
  ['Persian', '۲۰۲۷-۰۱-۱۲T۰۸:۰۰:۰۰.۰۰۰Z'],
  ['Bengali', '২০২৭-০১-১২T০৮:০০:০০.০০০Z'],
  ['Nepali', '२०२७-०१-१२T०८:००:००.०००Z'],
])('reads the same duty on an Android device set to %s', async (_language, startDate) => {
  expect(await readNativeEvent('android', { startDate })).toEqual(await readNativeEvent('android'));
});

test.each([
  ['ios', '2027-01-11T16:00:00.000Z', '2027-01-12T15:59:59.000Z'],
  ['android', '2027-01-12T00:00:00.000Z', '2027-01-13T00:00:00.000Z'],
])('an all-day event keeps its date far from home on %s', async (platform, startDate, endDate) => {
  const { coveredPeriods } = await readNativeEvent(platform, {
    title: 'OFF',
    allDay: true,
    startDate,
    endDate,
  });

  expect(coveredPeriods).toEqual([{ firstDate: '2027-01-12', lastDate: '2027-01-12' }]);
});

test.each(['2', '3'])(
  'the hidden or removed calendar %s fails instead of reading as empty',
  async (calendarId) => {
    await expect(createCalendarOn('ios').listEvents(calendarId, PERIOD)).rejects.toMatchObject({
      code: 'calendarMissing',
    });
  },
);

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['never_ask_again', 'denied'],
])('Android asks for READ_CALENDAR alone, and its answer %s is %s', async (answer, access) => {
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);

  expect(await createCalendarOn('android').requestAccess()).toBe(access);
  expect(request.mock.calls).toEqual([['android.permission.READ_CALENDAR']]);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('on iOS, granted %p is the access %s', async (granted, access) => {
  nativeModule.requestCalendarPermissions.mockResolvedValue({ granted });

  expect(await createCalendarOn('ios').requestAccess()).toBe(access);
});

test('checking the access shows no permission request', async () => {
  nativeModule.getCalendarPermissions.mockResolvedValue({ granted: false });

  expect(await createCalendarOn('ios').hasAccess()).toBe(false);
  expect(nativeModule.requestCalendarPermissions).not.toHaveBeenCalled();
});
