import {
  selectActivePackageId,
  selectDownloadedPackages,
} from '../../../store/packages/packagesSlice.js';
import { removePackage } from '../../../store/packages/packageThunks.js';
import { installDownloadedPackage } from '../../../store/server/downloadThunks.js';
import { selectReportedAt } from '../../../store/server/serverSlice.js';
import { checkForUpdates, signOut } from '../../../store/server/serverThunks.js';
import { publishRevision } from '../../support/publishOnFakeServer.js';
import { launchSignedInStore } from './signedInStore.js';

let services;
let store;

const listReportedVersions = () =>
  services.airlineServer.deviceReports.at(-1).packages.map(({ qrhVersion }) => qrhVersion);
const installUpdate = () =>
  store.dispatch(installDownloadedPackage(selectDownloadedPackages(store.getState())[0].id));
const removeHandbook = () => store.dispatch(removePackage(selectActivePackageId(store.getState())));

beforeEach(async () => {
  ({ services, store } = await launchSignedInStore());
});

test('does not report an imported handbook of a type that the airline does not publish', () => {
  expect(listReportedVersions()).toEqual([]);
});

describe('with a downloaded update', () => {
  beforeEach(async () => {
    await publishRevision(services, '2');
    await store.dispatch(checkForUpdates());
  });

  test('reports the installed revision, not the downloaded one', () => {
    expect(listReportedVersions()).toEqual(['1']);
  });

  test('reports an installation', async () => {
    await installUpdate();
    expect(listReportedVersions()).toEqual(['2']);
  });

  test('reports a removal', async () => {
    await removeHandbook();
    expect(listReportedVersions()).toEqual([]);
  });

  test('does not call an offline installation reported', async () => {
    services.airlineServer.errorCode = 'unreachable';
    await installUpdate();
    expect(selectReportedAt(store.getState())).toBeNull();
  });

  test('reports an offline installation at the next check', async () => {
    services.airlineServer.errorCode = 'unreachable';
    await installUpdate();
    services.airlineServer.errorCode = null;
    await store.dispatch(checkForUpdates());
    expect(listReportedVersions()).toEqual(['2']);
  });

  test('reports nothing after a sign-out', async () => {
    await store.dispatch(signOut());
    const saveSpy = jest.spyOn(services.airlineServer, 'saveDeviceReport');
    await removeHandbook();
    expect(saveSpy).not.toHaveBeenCalled();
  });
});
