import {
  buildRestState,
  createNightDuty,
  createPeriods,
  parseUtc,
} from '../../domain/crewRest/fixtures.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { renderAppWithoutData } from '../../support/renderApp.js';

jest.mock('../../../domain/airports/airportTable.json', () => {
  throw new Error('airportTable.json was loaded before FTL opened');
});

test('a stored duty restores its rest alarm without the airport table', async () => {
  jest.setSystemTime(parseUtc('00:10'));
  const services = createFakeServices();
  services.notificationGateway.permission = 'granted';
  const periods = createPeriods({ captain: { alarmOn: true } });

  await renderAppWithoutData({ services, state: buildRestState(createNightDuty(), { periods }) });

  expect(services.notificationGateway.entries.size).toBe(1);
});
