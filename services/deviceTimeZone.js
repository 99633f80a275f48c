import { getCalendars } from 'expo-localization';
import { isTimeZone } from '../domain/time/timeZones.js';

/** Hermes keeps the zone that it started in, so each call asks the system. */
function getTimeZone() {
  const [{ timeZone }] = getCalendars();
  // On iOS, Hermes refuses an alias such as "US/Pacific" until it has read it as its default zone.
  return isTimeZone(timeZone) ? timeZone : new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export const createDeviceTimeZone = () => ({ getTimeZone });
