import { createFixtureServices } from '../../support/releasedStorage.js';
import { renderApp } from '../../support/renderApp.js';

jest.mock('../../../domain/airports/airportTable.json', () => {
  throw new Error('airportTable.json was loaded before FTL opened');
});

test('a stored duty migrates and restores its rest alarms without the airport table', async () => {
  jest.setSystemTime(Date.parse('2027-01-08T19:30Z'));

  const { services } = await renderApp({ services: createFixtureServices('storage-v1-full') });

  const entries = await services.notificationGateway.listScheduled();
  expect(entries.map(({ body }) => body)).toContain('Captain');
});
