import {
  selectActivePackage,
  selectDownloadedPackage,
} from '../../../store/packages/packagesSlice.js';
import { installDownloadedPackage } from '../../../store/server/downloadThunks.js';
import { cancelDownload } from '../../../store/server/serverRequests.js';
import {
  selectIsCheckComplete,
  selectOverallStatus,
  selectOverdueUpdate,
  selectReadyUpdate,
  selectRevisionAssessment,
} from '../../../store/server/serverSelectors.js';
import { checkForUpdates, signOut } from '../../../store/server/serverThunks.js';
import { selectOutdatedCount } from '../../../store/versions/versionSelectors.js';
import { publishRevision } from '../../support/publishOnFakeServer.js';
import { launchSignedInStore } from './signedInStore.js';

const FUTURE = { effectiveDate: '2099-01-01' };
let services;
let store;

const getReadyVersion = (now = Date.now()) => selectReadyUpdate(store.getState(), now)?.qrhVersion;
const getStatusInUse = () =>
  selectRevisionAssessment(store.getState(), selectActivePackage(store.getState()), Date.now())
    .status;

async function publishAndCheck(qrhVersion, manifestOptions) {
  const listing = await publishRevision(services, qrhVersion, manifestOptions);
  await store.dispatch(checkForUpdates());
  return listing;
}

async function publishAndInstall(qrhVersion, manifestOptions) {
  const listing = await publishAndCheck(qrhVersion, manifestOptions);
  const { id } = selectDownloadedPackage(store.getState(), listing.checksum);
  await store.dispatch(installDownloadedPackage(id));
  return listing;
}

beforeEach(async () => {
  ({ services, store } = await launchSignedInStore());
});

describe('a future revision', () => {
  beforeEach(() => publishAndCheck('2'));

  test('leaves the downloaded effective revision ready', async () => {
    await publishAndCheck('3', FUTURE);
    expect(getReadyVersion()).toBe('2');
  });

  test('is ready from its date without another check', async () => {
    await publishAndCheck('3', FUTURE);
    expect(getReadyVersion(Date.parse(FUTURE.effectiveDate))).toBe('3');
  });

  test('is not followed by the effective revision once installed early', async () => {
    await publishAndInstall('3', FUTURE);
    expect(getReadyVersion()).toBeUndefined();
  });
});

describe('the revision in use stays superseded after', () => {
  test('a lost membership', async () => {
    await publishAndCheck('2');
    services.airlineServer.airlineId = null;
    await store.dispatch(checkForUpdates());
    expect(getStatusInUse()).toBe('superseded');
  });

  test('a sign-out', async () => {
    await publishAndCheck('2');
    await store.dispatch(signOut());
    expect(getStatusInUse()).toBe('superseded');
  });
});

test('a cancelled download is overdue', async () => {
  services.airlineServer.downloadPackage = ({ checksum }) =>
    store.dispatch(cancelDownload(checksum));
  await publishAndCheck('2');
  expect(selectOverdueUpdate(store.getState(), Date.now())).toMatchObject({ qrhVersion: '2' });
});

test('a superseded handbook counts as outdated on VER', async () => {
  await publishAndCheck('2');
  expect(selectOutdatedCount(store.getState(), Date.now())).toBe(1);
});

describe('after the withdrawal of the installed revision', () => {
  async function installAndWithdraw(qrhVersion) {
    const { id } = await publishAndInstall(qrhVersion);
    services.airlineServer.packages.delete(id);
    await store.dispatch(checkForUpdates());
  }

  test('the previous revision is ready', async () => {
    await publishAndInstall('2');
    await installAndWithdraw('3');
    expect(getReadyVersion()).toBe('2');
  });

  test('the status is "withdrawn" when no revision is left', async () => {
    await installAndWithdraw('2');
    expect(selectOverallStatus(store.getState(), Date.now())).toBe('withdrawn');
  });
});

describe('a malformed listing', () => {
  beforeEach(() => {
    services.airlineServer.packages.set('bad', { listing: { id: 'bad', aircraftType: 'CX-400' } });
  });

  test('does not stop the update of another type', async () => {
    await publishAndCheck('2');
    expect(getReadyVersion()).toBe('2');
  });

  test.each([
    ['CX-200', true],
    ['CX-400', false],
    [undefined, false],
  ])('makes the completeness of the check for %s %s', async (aircraftType, expected) => {
    await publishAndCheck('2');
    expect(selectIsCheckComplete(store.getState(), aircraftType)).toBe(expected);
  });

  test('does not withdraw the revision that it described', async () => {
    const listing = await publishAndCheck('2');
    delete listing.sizeBytes;
    await store.dispatch(checkForUpdates());
    expect(getReadyVersion()).toBe('2');
  });
});
