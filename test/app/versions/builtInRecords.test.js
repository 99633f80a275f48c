import { screen } from '@testing-library/react-native';
import packageManifest from '../../../package.json' with { type: 'json' };
import { FAKE_ACCOUNT } from '../../fakes/airlineServer.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { buildRevisionZip } from '../../support/buildRevisionZip.js';
import { publishRevision } from '../../support/publishOnFakeServer.js';
import { openTab, renderAppWithHandbook, renderAppWithoutData } from '../../support/renderApp.js';

test('lists the app and the holdover tables without any record', async () => {
  await renderAppWithoutData();

  await openTab('VER');

  expect(
    screen.getByLabelText(`Crosscheck, Installed ${packageManifest.version}`),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Holdover tables, Installed FAA 2026-27, TC 2026-27'),
  ).toBeOnTheScreen();
});

test('lists a superseded handbook as outdated', async () => {
  const services = createFakeServices();
  await publishRevision(services, '2');
  const state = { server: { account: FAKE_ACCOUNT } };
  await renderAppWithHandbook({ services, zip: buildRevisionZip('1'), state });

  await openTab('VER');

  expect(
    screen.getByLabelText('CX-200 handbook, Installed 1, Latest 2, Outdated'),
  ).toBeOnTheScreen();
});
