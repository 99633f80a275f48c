import { getCalendars } from 'expo-localization';

/** Hermes keeps the zone that it started in, so each call asks the system. */
export function createDeviceTimeZone() {
  return { getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC' };
}
