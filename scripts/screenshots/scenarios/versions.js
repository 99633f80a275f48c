import {
  getRole,
  getText,
  openTab,
  pressButton,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { setServerState, stubAirlineServer } from '../../../dev/automation/stubAirlineServer.js';
import { EMPTY_REGISTER, getAccountKey } from '../../../domain/versions/accountRegister.js';
import { FAKE_ACCOUNT } from '../../../test/fakes/airlineServer.js';
import {
  buildPublishedRecord,
  buildRecord,
  buildServerRecord,
  indexById,
} from '../../../test/support/versionRecords.js';

const SETTINGS = { hasCompletedOnboarding: true };

const LOCAL_RECORDS = [
  { name: 'Charts', installed: '2.0', storeId: '123456789' },
  { name: 'Weather', installed: '5.4.1', storeId: 'com.example.weather' },
  { name: 'Crew portal', installed: '3.2', storeId: 'com.example.portal' },
  { name: 'Loadsheet', installed: 'R12-B', latest: 'R12-C' },
].map(buildRecord);

const SERVER_RECORDS = [
  buildServerRecord({ name: 'Performance', installed: '9.4.1.2', latest: '9.4.1.3' }),
  buildPublishedRecord({
    name: 'Navigation database',
    latest: '2613',
    notes: 'Load the new cycle before your first sector.',
  }),
];

async function failRequests(page, errorCode) {
  await setServerState(page, { errorCode });
  await page.evaluate((isReachable) => {
    window.previewServices.storeLookup.isReachable = isReachable;
  }, errorCode !== 'unreachable');
}

const fillField = (page, label, text) => getRole(page, 'textbox', label).fill(text);

export const newRecord = {
  state: { settings: SETTINGS },
  async run({ page, capture }) {
    await openTab(page, 'VER');
    await capture('versions-empty');
    await pressText(page, 'Archived');
    await capture('versions-empty-archive');
    await pressButton(page, 'Add record');
    await capture('versions-form-new');
    await fillField(page, 'Store ID', 'the charts app');
    await pressButton(page, 'Save');
    await capture('versions-form-errors');
    await pressButton(page, 'Back');
    await capture('versions-form-discard');
  },
};

export const syncedRecords = {
  state: {
    settings: SETTINGS,
    server: { account: FAKE_ACCOUNT },
    versions: { localRecords: indexById(LOCAL_RECORDS) },
  },
  async run({ page, capture }) {
    await openTab(page, 'VER');
    await stubAirlineServer(page, { records: SERVER_RECORDS });
    await pressButton(page, 'Check for updates');
    await getText(page, 'Performance').waitFor();
    await capture('versions-list');
    await pressText(page, 'Navigation database');
    await capture('versions-form-published');
    await pressButton(page, 'Back');
    await pressText(page, 'Crew portal');
    await capture('versions-form-not-found');
    await pressText(page, 'Delete');
    await capture('versions-form-delete');
    await pressButton(page, 'Delete record');

    await failRequests(page, 'unreachable');
    await pressText(page, 'Performance');
    await pressText(page, 'Sync with your airline');
    await pressButton(page, 'Save');
    await capture('versions-form-stop-sync');
    await pressButton(page, 'Cancel');
    await pressText(page, 'Sync with your airline');
    await fillField(page, 'Installed version', '9.4.1.3');
    await pressButton(page, 'Save');
    await pressButton(page, 'Check for updates');
    await getText(page, 'App Store and server unreachable').scrollIntoViewIfNeeded();
    await capture('versions-offline');
    await failRequests(page, 'refused');
    await pressButton(page, 'Check for updates');
    await capture('versions-refused');
  },
};

export const signedOut = {
  state: {
    settings: SETTINGS,
    versions: {
      localRecords: indexById(
        Array.from({ length: 500 }, (_, index) =>
          buildRecord({ name: `System ${index + 1}`, latest: index % 200 === 0 ? '2.1' : '2.0' }),
        ),
      ),
      registers: {
        [getAccountKey(FAKE_ACCOUNT)]: {
          ...EMPTY_REGISTER,
          serverRecords: indexById(SERVER_RECORDS),
        },
      },
    },
  },
  async run({ page, capture }) {
    await openTab(page, 'VER');
    await capture('versions-signed-out');
    await fillField(page, 'Search records', 'radar');
    await capture('versions-no-match');
  },
};
