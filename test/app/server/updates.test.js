import { screen } from '@testing-library/react-native';
import { createEntries, mergeEntries } from '../../../domain/sync/lastWriteWins.js';
import { DAY_MS } from '../../../domain/time/units.js';
import { FAKE_ACCOUNT, FAKE_PASSWORD } from '../../fakes/airlineServer.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { buildRevisionZip } from '../../support/buildRevisionZip.js';
import { publishOnFakeServer, publishRevision } from '../../support/publishOnFakeServer.js';
import {
  fireAndSettle,
  openTab,
  pressButton,
  pressText,
  renderAppWithHandbook,
  restartApp,
  setAppState,
  typeText,
} from '../../support/renderApp.js';

const UPDATE_READY_TEXT = 'Update ready: CX-200 QRH 2';
let services;

const renderSignedInApp = (state) =>
  renderAppWithHandbook({
    services,
    zip: buildRevisionZip('1', { effectiveDate: '2027-01-04' }),
    state: {
      server: { account: FAKE_ACCOUNT, serverUrl: 'https://qrh.airline.example' },
      ...state,
    },
  });

async function renderAppWithUpdate(manifestOptions) {
  await publishRevision(services, '2', manifestOptions);
  const app = await renderSignedInApp();
  await openTab('SET');
  return app;
}

async function expectEvacuationText(expectedText) {
  await openTab('EMR');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
}

beforeEach(() => {
  services = createFakeServices();
});

test('start-up does not wait for the server', async () => {
  services.airlineServer.refreshAirlineId = () => new Promise(() => {});
  await renderSignedInApp();
  expect(screen.getByText('Revision 1')).toBeOnTheScreen();
});

test('one tap installs a downloaded update', async () => {
  await renderAppWithUpdate();
  await pressText(UPDATE_READY_TEXT);
  expect(screen.queryByText(UPDATE_READY_TEXT)).toBeNull();
  await expectEvacuationText('Revision 2');
});

test('EMR does not offer the update', async () => {
  await renderAppWithUpdate();
  await screen.findByText(UPDATE_READY_TEXT);
  await openTab('EMR');
  expect(screen.queryByText(UPDATE_READY_TEXT)).toBeNull();
});

test.each([
  ['a return to the foreground', () => setAppState('active')],
  ['a check from the settings', () => pressText('Check for updates')],
])('%s finds a new revision', async (_description, startCheck) => {
  await publishRevision(services, '2');
  services.airlineServer.errorCode = 'unreachable';
  await renderSignedInApp();
  await openTab('SET');
  services.airlineServer.errorCode = null;
  await startCheck();
  expect(await screen.findByText(UPDATE_READY_TEXT)).toBeOnTheScreen();
});

test('a downloaded update survives a restart and installs offline', async () => {
  const app = await renderAppWithUpdate();
  await screen.findByText(UPDATE_READY_TEXT);
  services.airlineServer.errorCode = 'unreachable';
  await restartApp(app);
  await openTab('SET');
  await pressText(UPDATE_READY_TEXT);
  await expectEvacuationText('Revision 2');
});

test('an update is offered from its effective date', async () => {
  const app = await renderAppWithUpdate({ effectiveDate: '2027-01-13' });
  await screen.findByText('Update coming');
  expect(screen.queryByText(UPDATE_READY_TEXT)).toBeNull();
  await restartApp(app, DAY_MS);
  await openTab('SET');
  expect(screen.getByText(UPDATE_READY_TEXT)).toBeOnTheScreen();
});

test('asks before going back to an earlier effective date', async () => {
  await renderAppWithUpdate({ effectiveDate: '2026-12-01' });
  await pressText(UPDATE_READY_TEXT);
  expect(screen.getByText('An earlier revision')).toBeOnTheScreen();
  await pressButton('Later');
  await expectEvacuationText('Revision 1');
});

test('asks before installing a revision without the selected MSN', async () => {
  await renderAppWithUpdate({ aircraft: [{ msn: '1234' }] });
  await pressText(UPDATE_READY_TEXT);
  expect(screen.getByText('MSN 5678 is not in this revision')).toBeOnTheScreen();
});

test('EMR says that the revision in use is superseded', async () => {
  await publishRevision(services, '2');
  await renderSignedInApp();
  expect(await screen.findByText('QRH 1 is superseded by QRH 2')).toBeOnTheScreen();
});

test('EMR says that the revision in use is not effective yet', async () => {
  await renderAppWithHandbook({ zip: buildRevisionZip('2', { effectiveDate: '2027-02-01' }) });
  expect(screen.getByText('QRH 2 is not effective until 1 Feb 2027')).toBeOnTheScreen();
});

describe('during a procedure', () => {
  beforeEach(async () => {
    await publishRevision(services, '2');
    const check = { key: 'answer/evacuation:0', value: 'checked' };
    const entries = createEntries([check], { entries: {}, deviceId: 'captain', now: Date.now() });
    await renderSignedInApp({ checklist: { entries: mergeEntries({}, entries) } });
  });

  test('no bar offers the update', async () => {
    await openTab('ABN');
    expect(screen.queryByText(UPDATE_READY_TEXT)).toBeNull();
  });

  test('the server screen asks before clearing it', async () => {
    await openTab('SET');
    await pressText('Update ready');
    await pressButton(/^Install/);
    expect(screen.getByText('Not complete: EVACUATION.')).toBeOnTheScreen();
  });
});

describe('an update whose download failed', () => {
  const NOT_DOWNLOADED_TEXT = 'Update not downloaded: CX-200 QRH 2027.2';

  async function renderAppWithFailedDownload(listingFields) {
    const checksum = '0'.repeat(64);
    await publishOnFakeServer(services, buildRevisionZip('2'), { checksum, ...listingFields });
    const app = await renderSignedInApp();
    await openTab('ABN');
    return app;
  }

  test('is reported on the handbook tabs, with a link to the reason', async () => {
    await renderAppWithFailedDownload();
    await pressText(NOT_DOWNLOADED_TEXT);
    expect(screen.getByText('Download damaged')).toBeOnTheScreen();
  });

  test('is still reported after an offline restart', async () => {
    const app = await renderAppWithFailedDownload();
    services.airlineServer.errorCode = 'unreachable';
    await restartApp(app);
    await openTab('ABN');
    expect(screen.getByText(NOT_DOWNLOADED_TEXT)).toBeOnTheScreen();
  });

  test('is not reported before its effective date', async () => {
    await renderAppWithFailedDownload({ effectiveDate: '2027-01-13' });
    expect(screen.queryByText(NOT_DOWNLOADED_TEXT)).toBeNull();
  });
});

test.each([
  ['unreachable', 'Server unreachable'],
  ['refused', 'Server refused the request'],
])(
  'a check that fails as %s shows a banner and the last answered check',
  async (errorCode, expectedTitle) => {
    const app = await renderSignedInApp();
    services.airlineServer.errorCode = errorCode;
    await restartApp(app, DAY_MS);
    await openTab('SET');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText('Last check 12 Jan 06:00 UTC')).toBeOnTheScreen();
  },
);

describe('an expired login', () => {
  beforeEach(async () => {
    services.airlineServer.errorCode = 'signInRequired';
    await renderAppWithUpdate();
  });

  test('keeps the handbook', () => expectEvacuationText('Revision 1'));

  test('leaves the form as the only "Sign in" control on the server screen', async () => {
    await pressText('Handbook updates are paused.');
    expect(screen.getAllByText('Sign in')).toHaveLength(1);
  });

  test('is renewed with the password alone', async () => {
    services.airlineServer.errorCode = null;
    await pressText('Handbook updates are paused.');
    await typeText('Password', FAKE_PASSWORD);
    await fireAndSettle(screen.getByLabelText('Password'), 'submitEditing');
    expect(await screen.findByText(UPDATE_READY_TEXT)).toBeOnTheScreen();
  });
});
