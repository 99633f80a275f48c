import { screen } from '@testing-library/react-native';
import { listSampleEvents } from '../../../dev/sampleRoster/sampleCalendar.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { openTab, renderAppWithHandbook } from '../../support/renderApp.js';

const mockLoadedModules = [];

jest.mock('ical.js', () => mockLoadedModules.push('ical.js'));
jest.mock('papaparse', () => mockLoadedModules.push('papaparse'));
jest.mock('../../../domain/airports/airportTable.json', () => {
  mockLoadedModules.push('airportTable.json');
  return jest.requireActual('../../../domain/airports/airportTable.json');
});

test('a connected calendar loads no file reader, and the airport table only on FTL', async () => {
  const services = createFakeServices();
  Object.assign(services.calendar, {
    access: 'granted',
    events: listSampleEvents(Date.now(), 0, 1),
  });
  const state = {
    dutySettings: { homeBase: 'VIE', isHomeBaseConfirmed: true, crewType: 'FC' },
    importSettings: { calendar: { id: 'roster', title: 'Crew roster', savedAt: Date.now() } },
  };

  await renderAppWithHandbook({ services, state });
  expect(mockLoadedModules).toEqual([]);

  await openTab('FTL');
  await screen.findByText(/^Roster changed/);
  expect(mockLoadedModules).toEqual(['airportTable.json']);
});
