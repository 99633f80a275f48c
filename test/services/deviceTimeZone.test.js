import { getCalendars } from 'expo-localization';
import { createDeviceTimeZone } from '../../services/deviceTimeZone.js';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test('follows a change of the system’s zone', () => {
  const deviceTimeZone = createDeviceTimeZone();
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Paris' }]);
  deviceTimeZone.getTimeZone();

  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);

  expect(deviceTimeZone.getTimeZone()).toBe('America/New_York');
});

test.each([null, 'GMT+0530'])('replaces %p, which Intl refuses, with Intl’s zone', (timeZone) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(createDeviceTimeZone().getTimeZone()).toBe(
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
});
