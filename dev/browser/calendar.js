import { createFakeCalendar } from '../../test/fakes/calendar.js';
import { listSampleEvents } from '../sampleRoster/sampleCalendar.js';

/** Holds the sample roster. Access is granted, since a device remembers it across restarts. */
export const createBrowserCalendar = () => ({
  ...createFakeCalendar(listSampleEvents(Date.now())),
  access: 'granted',
});
