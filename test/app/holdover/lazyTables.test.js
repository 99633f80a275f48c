import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { openTab, renderAppWithoutData } from '../../support/renderApp.js';
import { seedEntitlement } from '../../support/seedEntitlement.js';

jest.mock('../../../domain/holdover/data/faa-2026-27.json', () => {
  throw new Error('faa-2026-27.json was loaded before HOT opened');
});
jest.mock('../../../domain/holdover/data/tc-2026-27.json', () => {
  throw new Error('tc-2026-27.json was loaded before HOT opened');
});

test('a stored timer restores its strip, notifications and live activity without the tables', async () => {
  const services = createFakeServices();
  services.notificationGateway.permission = 'granted';
  await seedEntitlement(services);
  const timer = { startAt: Date.now(), holds: [], limits: { minMinutes: 15, maxMinutes: 30 } };

  await renderAppWithoutData({ services, state: { holdover: { timer } } });
  await openTab('CKL');

  expect(screen.getByText('15:00 left')).toBeOnTheScreen();
  expect(services.notificationGateway.entries.size).toBe(2);
  expect(services.liveActivity.activities.has('holdover')).toBe(true);
});
