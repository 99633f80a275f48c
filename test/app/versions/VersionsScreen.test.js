import { screen } from '@testing-library/react-native';
import { FAKE_ACCOUNT } from '../../fakes/airlineServer.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import {
  openTab,
  pressButton,
  pressText,
  renderAppWithoutData,
  restartApp,
  setAppState,
  typeText,
} from '../../support/renderApp.js';
import {
  buildPublishedRecord,
  buildRecord,
  buildServerRecord,
  indexById,
} from '../../support/versionRecords.js';

/** Starts signed in when `serverRecords` is given. The App Store has version 2.1 of app 11. */
async function openVersions({ localRecords = [], serverRecords, isTablet } = {}) {
  const services = createFakeServices();
  services.storeLookup.versions = { 11: '2.1' };
  serverRecords?.forEach((record) => services.airlineServer.versionRecords.set(record.id, record));
  const state = {
    versions: { localRecords: indexById(localRecords) },
    server: { account: serverRecords ? FAKE_ACCOUNT : null },
  };
  const app = await renderAppWithoutData({ services, state, isTablet });
  await openTab('VER');
  return app;
}

describe('list', () => {
  test('counts only active outdated records on the tab', async () => {
    const localRecords = [
      buildRecord({ latest: '2.1' }),
      buildRecord({ name: 'Weather', latest: '2.1', archived: true }),
    ];

    await openVersions({ localRecords, isTablet: true });

    expect(screen.getByLabelText('1 outdated')).toBeOnTheScreen();
  });

  test('a phone shows the count once while VER is open', async () => {
    await openVersions({ localRecords: [buildRecord({ latest: '2.1' })] });

    expect(screen.getAllByLabelText('1 outdated')).toHaveLength(1);
  });

  test.each([
    ['Not found in the store', { storeId: '99' }],
    ['Cannot compare', { storeId: '11', installed: 'A320 v5.2' }],
  ])('shows "%s" for a record with %j', async (expectedText, fields) => {
    await openVersions({ localRecords: [buildRecord(fields)] });

    await pressButton('Check for updates');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('an offline refresh keeps the values and the time of the last check', async () => {
    const app = await openVersions({ localRecords: [buildRecord({ storeId: '11' })] });
    await pressButton('Check for updates');
    app.services.storeLookup.isReachable = false;
    await restartApp(app, 3_600_000);
    await openTab('VER');

    await pressButton('Check for updates');

    expect(screen.getByText('App Store unreachable')).toBeOnTheScreen();
    expect(screen.getByText('Latest 2.1')).toBeOnTheScreen();
    expect(screen.getByText('Last check 12 Jan 06:00 UTC')).toBeOnTheScreen();
  });

  test('renders only the first rows of 500 records', async () => {
    const localRecords = Array.from({ length: 500 }, (_, index) =>
      buildRecord({ name: `App ${index}` }),
    );

    await openVersions({ localRecords });

    expect(screen.getAllByText(/^App \d+$/).length).toBeLessThan(50);
  });

  test('filters a long list by name', async () => {
    const localRecords = Array.from({ length: 20 }, (_, index) =>
      buildRecord({ name: `App ${index}` }),
    );
    await openVersions({ localRecords });

    await typeText('Search records', ' app 19');

    expect(screen.getByText(/^App \d+$/)).toHaveTextContent('App 19');
  });
});

describe('form', () => {
  async function openChartsRecord() {
    await openVersions({ localRecords: [buildRecord({ latest: '2.1' })] });
    await pressText('Charts');
  }

  test('shows a saved edit in the list', async () => {
    await openChartsRecord();

    await typeText('Installed version', ' 2.1 ');
    await pressText('Save');

    expect(screen.getByLabelText('Charts, Installed 2.1, Up to date')).toBeOnTheScreen();
  });

  test('refuses a blank name', async () => {
    await openChartsRecord();

    await typeText('Name', '  ');
    await pressText('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('keeps typed text when the user declines to discard it', async () => {
    await openChartsRecord();
    await typeText('Notes', 'Europe');

    await pressButton('Back');
    await pressText('Keep editing');

    expect(screen.getByDisplayValue('Europe')).toBeOnTheScreen();
  });

  test('leaves the record unchanged when the user discards', async () => {
    await openChartsRecord();
    await typeText('Installed version', '9');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(screen.getByText('Installed 2.0')).toBeOnTheScreen();
  });

  test('moves an archived record to the archived filter', async () => {
    await openChartsRecord();

    await pressText('Archive');
    expect(screen.queryByText('Charts')).toBeNull();
    await pressText('Archived');

    expect(screen.getByText('Charts')).toBeOnTheScreen();
  });

  test('asks before archiving a record with unsaved edits', async () => {
    await openVersions({ localRecords: [buildRecord()] });
    await pressText('Charts');
    await typeText('Notes', 'Europe');

    await pressText('Archive');
    await pressButton('Keep editing');

    expect(screen.getByText('Archive')).toBeOnTheScreen();
  });

  test('restores an archived record', async () => {
    await openVersions({ localRecords: [buildRecord({ archived: true })] });
    await pressText('Archived');
    await pressText('Charts');

    await pressText('Restore');
    await pressText('Active');

    expect(screen.getByText('Charts')).toBeOnTheScreen();
  });

  test('deletes a record after confirmation', async () => {
    await openChartsRecord();

    await pressText('Delete');
    await pressText('Delete record');

    expect(screen.getByText('Track your other apps')).toBeOnTheScreen();
  });

  test('Undo restores a deleted record', async () => {
    await openChartsRecord();
    await pressText('Delete');
    await pressText('Delete record');

    await pressText('Undo');

    expect(screen.getByText('Installed 2.0')).toBeOnTheScreen();
  });
});

describe('synced records', () => {
  test('Undo restores a record whose deletion has reached the server', async () => {
    const { services } = await openVersions({ serverRecords: [buildServerRecord()] });
    await pressText('Charts');
    await pressText('Delete');
    await pressText('Delete record');
    expect(services.airlineServer.versionRecords.has('charts')).toBe(false);

    await pressText('Undo');

    expect(services.airlineServer.versionRecords.get('charts')).toMatchObject({ name: 'Charts' });
  });

  test('a record created offline survives a restart and uploads once', async () => {
    const app = await openVersions({ serverRecords: [] });
    const { airlineServer } = app.services;
    airlineServer.errorCode = 'unreachable';
    await pressButton('Add record');
    await typeText('Name', 'Charts');
    await pressText('Sync with your airline');
    await pressText('Save');
    expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();

    airlineServer.errorCode = null;
    await restartApp(await restartApp(app));

    expect(airlineServer.writeCount).toBe(1);
  });

  test('removes a record from the server only after asking to stop syncing', async () => {
    const { services } = await openVersions({ serverRecords: [buildServerRecord()] });
    await pressText('Charts');
    await pressText('Sync with your airline');

    await pressButton('Save');
    expect(services.airlineServer.versionRecords.size).toBe(1);

    await pressButton('Stop syncing');
    expect(services.airlineServer.versionRecords.size).toBe(0);
  });

  test('offers only the installed version of a published record for editing', async () => {
    await openVersions({ serverRecords: [buildPublishedRecord({ latest: '2.1' })] });

    await pressText('Charts');

    expect(screen.getByLabelText('Installed version')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(screen.queryByText('Delete')).toBeNull();
  });

  test('saving keeps a field that another device changed while the form was open', async () => {
    const { services } = await openVersions({ serverRecords: [buildServerRecord()] });
    const { versionRecords } = services.airlineServer;
    await pressText('Charts');
    await typeText('Installed version', '2.2');
    versionRecords.set('charts', buildServerRecord({ notes: 'Europe', updatedAt: 2 }));
    await setAppState('active');

    await pressText('Save');

    expect(versionRecords.get('charts')).toMatchObject({ installed: '2.2', notes: 'Europe' });
  });

  test('explains why the records are hidden when the account loses its airline', async () => {
    const { services } = await openVersions({ serverRecords: [buildServerRecord()] });

    services.airlineServer.airlineId = null;
    await setAppState('active');

    expect(screen.getByText('Your account has no airline')).toBeOnTheScreen();
  });

  test('saves a standalone copy of a record that was removed while its form was open', async () => {
    const { services } = await openVersions({ serverRecords: [buildServerRecord()] });
    await pressText('Charts');
    await typeText('Installed version', '2.2');
    services.airlineServer.versionRecords.clear();
    await setAppState('active');

    await pressText('Save');

    expect(screen.getByText('On this device')).toBeOnTheScreen();
    expect(screen.getByText('Installed 2.2')).toBeOnTheScreen();
  });
});
