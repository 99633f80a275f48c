import {
  selectActivePackage,
  selectDownloadedPackages,
} from '../../../store/packages/packagesSlice.js';
import { removePackage } from '../../../store/packages/packageThunks.js';
import { installDownloadedPackage } from '../../../store/server/downloadThunks.js';
import { cancelDownload, selectDownload } from '../../../store/server/serverRequests.js';
import { selectListings } from '../../../store/server/serverSlice.js';
import { checkForUpdates, signOut } from '../../../store/server/serverThunks.js';
import { buildRevisionZip } from '../../support/buildRevisionZip.js';
import { publishOnFakeServer } from '../../support/publishOnFakeServer.js';
import { launchSignedInStore } from './signedInStore.js';

const INVALID_ZIP = new Uint8Array(100);
let services;
let store;

const listDownloadedVersions = () =>
  selectDownloadedPackages(store.getState()).map(({ qrhVersion }) => qrhVersion);

async function downloadRevision(qrhVersion) {
  await publishOnFakeServer(services, buildRevisionZip(qrhVersion));
  await store.dispatch(checkForUpdates());
  return selectDownloadedPackages(store.getState())[0].id;
}

/** Runs a check in which `callback` completes before the download does. */
function checkWithCallbackInDownload(callback) {
  const { downloadPackage } = services.airlineServer;
  jest
    .spyOn(services.airlineServer, 'downloadPackage')
    .mockImplementationOnce(async (listing, options) => {
      const zipBytes = await downloadPackage(listing, options);
      await callback();
      return zipBytes;
    });
  return store.dispatch(checkForUpdates());
}

async function expectOnlyRevision(expectedVersion) {
  const { id, qrhVersion } = selectActivePackage(store.getState());
  expect(qrhVersion).toBe(expectedVersion);
  expect(listDownloadedVersions()).toEqual([]);
  expect(await services.fileStorage.listDirectory('packages')).toEqual([id]);
}

beforeEach(async () => {
  ({ services, store } = await launchSignedInStore());
});

test('downloads an update without installing it', async () => {
  await downloadRevision('2');
  expect(listDownloadedVersions()).toEqual(['2']);
  expect(selectActivePackage(store.getState()).qrhVersion).toBe('1');
});

test('downloads an update once, whenever further checks run', async () => {
  await publishOnFakeServer(services, buildRevisionZip('2'));
  await checkWithCallbackInDownload(() => store.dispatch(checkForUpdates()));
  await store.dispatch(checkForUpdates());
  expect(services.airlineServer.downloadCount).toBe(1);
});

test('does not download an aircraft type that is not installed', async () => {
  const aircraftType = 'CX-900';
  await publishOnFakeServer(services, buildRevisionZip('1', { aircraftType }), { aircraftType });
  await store.dispatch(checkForUpdates());
  expect(services.airlineServer.downloadCount).toBe(0);
});

test('replaces a downloaded update with the next publication', async () => {
  await downloadRevision('2');
  await downloadRevision('3');
  expect(listDownloadedVersions()).toEqual(['3']);
  expect(await services.fileStorage.listDirectory('packages')).toHaveLength(2);
});

test('drops a revision that is withdrawn during its download', async () => {
  const { checksum } = await publishOnFakeServer(services, buildRevisionZip('2'));
  await checkWithCallbackInDownload(() => {
    services.airlineServer.packages.clear();
    return store.dispatch(checkForUpdates());
  });
  expect(selectDownload(store.getState(), checksum).status).toBe('idle');
  await expectOnlyRevision('1');
});

test('a cancelled download leaves no files and no failure', async () => {
  const { checksum } = await publishOnFakeServer(services, buildRevisionZip('2'));
  await checkWithCallbackInDownload(() => store.dispatch(cancelDownload(checksum)));
  expect(selectDownload(store.getState(), checksum).status).toBe('idle');
  await expectOnlyRevision('1');
});

test('removing a package cancels the download of its update', async () => {
  const { checksum } = await publishOnFakeServer(services, buildRevisionZip('2'));
  const { id } = selectActivePackage(store.getState());
  await checkWithCallbackInDownload(() => store.dispatch(removePackage(id)));
  expect(selectDownload(store.getState(), checksum).status).toBe('idle');
  expect(listDownloadedVersions()).toEqual([]);
});

test.each([
  [1, true],
  [2, false],
])(
  'two checks download a defective file %i times when isAutomatic is %s',
  async (expectedCount, isAutomatic) => {
    await publishOnFakeServer(services, INVALID_ZIP);
    await store.dispatch(checkForUpdates({ isAutomatic }));
    await store.dispatch(checkForUpdates({ isAutomatic }));
    expect(services.airlineServer.downloadCount).toBe(expectedCount);
  },
);

test('signing out keeps the handbook and deletes a downloaded update', async () => {
  await downloadRevision('2');
  await store.dispatch(signOut());
  await expectOnlyRevision('1');
});

test('ignores listings that arrive after the sign-out', async () => {
  const listing = await publishOnFakeServer(services, buildRevisionZip('2'));
  services.airlineServer.listPackages = async () => {
    await store.dispatch(signOut());
    return [listing];
  };
  await store.dispatch(checkForUpdates());
  expect(selectListings(store.getState())).toEqual([]);
});

test('two simultaneous installations install the update once', async () => {
  const install = installDownloadedPackage(await downloadRevision('2'));
  expect(await Promise.all([store.dispatch(install), store.dispatch(install)])).toEqual([
    true,
    false,
  ]);
  await expectOnlyRevision('2');
});

test('a sign-out during the installation does not delete the new files', async () => {
  const install = installDownloadedPackage(await downloadRevision('2'));
  await Promise.all([store.dispatch(install), store.dispatch(signOut())]);
  await expectOnlyRevision('2');
});

test('discards a downloaded update whose files are unreadable', async () => {
  const packageId = await downloadRevision('2');
  await services.fileStorage.deleteDirectory(`packages/${packageId}`);
  expect(await store.dispatch(installDownloadedPackage(packageId))).toBe(false);
  await expectOnlyRevision('1');
});
