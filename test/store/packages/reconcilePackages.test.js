import {
  packageDownloaded,
  selectInstalledPackages,
} from '../../../store/packages/packagesSlice.js';
import {
  activatePackage,
  removePackage,
  stagePackage,
} from '../../../store/packages/packageThunks.js';
import { flushState } from '../../../store/persistence/persistenceThunks.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { buildRevisionZip } from '../../support/buildRevisionZip.js';
import { launchStore } from '../../support/launchStore.js';
import { createFixtureServices, readFixtureFile } from '../../support/releasedStorage.js';
import { seedHandbook } from '../../support/seedHandbook.js';

const stageRevision = async (store, qrhVersion) =>
  store.dispatch(stagePackage(await buildRevisionZip(qrhVersion), { source: 'zip' }));

/** Revision 2 has replaced 1, 3 is a pending download and 4 an unconfirmed import. */
async function createUpdatedDevice() {
  const services = createFakeServices();
  await seedHandbook(services, { zip: buildRevisionZip('1') });
  const store = await launchStore(services);
  await store.dispatch(activatePackage(await stageRevision(store, '2')));
  store.dispatch(packageDownloaded((await stageRevision(store, '3')).qrhPackage));
  await stageRevision(store, '4');
  await store.dispatch(flushState());
  return { services, store };
}

function overwriteFiles({ fileStorage: { files } }, pathPattern, content) {
  for (const path of [...files.keys()].filter((key) => pathPattern.test(key))) {
    if (content === null) files.delete(path);
    else files.set(path, content);
  }
}

async function listRecoveredVersions(services) {
  const store = await launchStore(services, { isRecovery: true });
  return selectInstalledPackages(store.getState()).map(({ qrhVersion }) => qrhVersion);
}

test.each([
  ['every commit file is empty', /^state\/\d+\.json/, ''],
  ['every state file is empty', /^state/, ''],
  ['every state file is newer', /^state/, '{"version":3,"_persist":{"version":3}}'],
  ['the state lacks its packages', /^state.*packages/, null],
  ['there is no state', /^state/, null],
])('only the installed package is adopted when %s', async (_name, pathPattern, content) => {
  const { services } = await createUpdatedDevice();

  overwriteFiles(services, pathPattern, content);

  expect(await listRecoveredVersions(services)).toEqual(['2']);
});

test('a package whose marker is damaged too is adopted with an unknown version', async () => {
  const { services } = await createUpdatedDevice();

  overwriteFiles(services, /^state|installed\.json/, '');

  expect(await listRecoveredVersions(services)).toEqual(['?']);
});

test('a package of a newer format is neither adopted nor deleted', async () => {
  const { services } = await createUpdatedDevice();
  overwriteFiles(services, /^state/, null);
  overwriteFiles(services, /installed\.json/, '{"storedVersion":3}');

  expect(await listRecoveredVersions(services)).toEqual([]);
  expect(await services.fileStorage.listDirectory('packages')).toHaveLength(1);
});

describe('a package that is removed on a full disk', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    await seedHandbook(services, { zip: buildRevisionZip('1') });
    const store = await launchStore(services);
    jest.spyOn(services.fileStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    await store.dispatch(removePackage(selectInstalledPackages(store.getState())[0].id));
  });

  test('frees its storage', async () => {
    expect(await services.fileStorage.listDirectory('packages')).toEqual([]);
  });

  test('stays removed after a restart', async () => {
    expect(await listRecoveredVersions(services)).toEqual([]);
  });
});

describe('format 1', () => {
  function createFullFixtureServices() {
    const services = createFixtureServices('storage-v1-full');
    services.airlineServer.errorCode = 'unreachable';
    return services;
  }

  test('the only package is adopted when the state lacks its packages', async () => {
    const services = createFixtureServices('storage-v1');
    const { packages, ...state } = JSON.parse(readFixtureFile('storage-v1', 'state-on-duty.json'));
    services.fileStorage.files.set('state/1.json', JSON.stringify(state));

    expect(await listRecoveredVersions(services)).toEqual(['?']);
  });

  test('an installed update that the previous save lists as a download is adopted', async () => {
    const services = createFullFixtureServices();
    const { files } = services.fileStorage;
    const state = JSON.parse(files.get('state/24.json'));
    const update = state.packages.installed[1];
    state.packages = {
      installed: [{ ...update, id: 'deleted', qrhVersion: '2026.4', checksum: 'old' }],
      downloaded: [update],
    };
    files.set('state/24.json', JSON.stringify(state)).set('state/25.json', '');

    expect(await listRecoveredVersions(services)).toEqual(['2027.1']);
  });

  test('no package is deleted when both saves are empty', async () => {
    const services = createFullFixtureServices();
    overwriteFiles(services, /^state/, '');

    await listRecoveredVersions(services);
    await listRecoveredVersions(services);

    expect(await services.fileStorage.listDirectory('packages')).toHaveLength(3);
  });

  test('the installed packages are adopted when the state is lost after the migration', async () => {
    const services = createFullFixtureServices();
    await launchStore(services);

    overwriteFiles(services, /^state/, null);

    expect((await listRecoveredVersions(services)).sort()).toEqual(['14', '2027.1']);
  });
});
