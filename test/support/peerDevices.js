// Devices without screens, for the sync tests and the sync benchmark.
import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createPeerServices } from '../../peer/createPeerServices.js';
import { altitudeSlice } from '../../store/altitude/altitudeSlice.js';
import { selectCheckedItems } from '../../store/checklist/checklistSelectors.js';
import { checklistSlice } from '../../store/checklist/checklistSlice.js';
import { toggleItem } from '../../store/checklist/checklistThunks.js';
import { currentStepsSlice } from '../../store/handbook/currentStepsSlice.js';
import { handbookApi } from '../../store/handbook/handbookApi.js';
import { appLaunched } from '../../store/lifecycleActions.js';
import { noticeSlice } from '../../store/notices/noticeSlice.js';
import {
  aircraftSelected,
  packageInstalled,
  packagesSlice,
} from '../../store/packages/packagesSlice.js';
import { stagePackage } from '../../store/packages/packageThunks.js';
import { addPeerListeners } from '../../store/peers/peerListeners.js';
import { selectSyncStatus } from '../../store/peers/peerSelectors.js';
import { deviceRenamed, peersSlice } from '../../store/peers/peersSlice.js';
import { peerStatusSlice } from '../../store/peers/peerStatusSlice.js';
import {
  confirmPairing,
  joinPairing,
  offerPairing,
  requestBluetoothAccess,
  startCodeScan,
} from '../../store/peers/peerThunks.js';
import { settingsChanged, settingsSlice } from '../../store/settings/settingsSlice.js';
import { createFakeBluetooth } from '../fakes/bluetooth.js';
import { createFakeBluetoothNetwork } from '../fakes/bluetoothNetwork.js';
import { createNodeCrypto } from '../fakes/crypto.js';
import { createFakeFileStorage } from '../fakes/fileStorage.js';
import { createFakeHaptics } from '../fakes/haptics.js';
import { createFakeLogger } from '../fakes/logger.js';
import { createFakeSecureStorage } from '../fakes/secureStorage.js';
import { buildPackageZip } from './buildPackageZip.js';
import { runWithTimers } from './runWithTimers.js';

const CONNECT_DURATION_MS = 5000;
const SECTION_IDS = ['trim', 'taxi', 'landing'];

const reducer = combineSlices(
  altitudeSlice,
  checklistSlice,
  currentStepsSlice,
  handbookApi,
  noticeSlice,
  packagesSlice,
  peersSlice,
  peerStatusSlice,
  settingsSlice,
);

const advanceJestTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

function buildHandbookZip({ response = 'SET', sectionIds = SECTION_IDS, ...manifestFields }) {
  const action = `<action><challenge>Flaps</challenge><response>${response}</response></action>`;
  const documents = sectionIds.map(
    (id) => `<document id="${id}" tab="CKL" category="Normal" title="${id}">${action}</document>`,
  );
  return buildPackageZip({ documents, ...manifestFields });
}

export function createPeerDevice(
  network,
  name,
  bluetooth = createFakeBluetooth({ network, address: name }),
) {
  const services = {
    bluetooth,
    crypto: createNodeCrypto(),
    fileStorage: createFakeFileStorage(),
    haptics: createFakeHaptics(),
    logger: createFakeLogger(),
    secureStorage: createFakeSecureStorage(),
  };
  const extra = { ...services, ...createPeerServices(services) };
  const { middleware, startListening } = createListenerMiddleware({ extra });
  addPeerListeners(startListening);
  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(handbookApi.middleware),
  });
  const { dispatch, getState } = store;
  dispatch(settingsChanged({ deviceId: services.crypto.createUuid() }));
  dispatch(deviceRenamed(name));
  dispatch(appLaunched());

  return {
    ...store,
    ...extra,
    getSyncStatus: (scope = 'checklist') => selectSyncStatus(getState(), scope),
    getCheckedIds: () =>
      selectCheckedItems(getState())
        .map(({ itemId }) => itemId)
        .sort(),
    toggleItem: (itemId) => dispatch(toggleItem(itemId.split(':')[0], itemId)),
    selectAircraft(msn) {
      dispatch(
        aircraftSelected({ packageId: getState().packages.activePackageId, aircraft: { msn } }),
      );
    },
    async installHandbook({ msn = '5678', ...zipOptions } = {}) {
      const zipBytes = await runWithTimers(buildHandbookZip(zipOptions));
      const { qrhPackage } = await runWithTimers(
        dispatch(stagePackage(zipBytes, { source: 'zip' })),
      );
      dispatch(packageInstalled({ qrhPackage, retainedAircraft: null }));
      dispatch(aircraftSelected({ packageId: qrhPackage.id, aircraft: { msn } }));
    },
  };
}

export async function showCode(device) {
  await device.dispatch(requestBluetoothAccess());
  return device.dispatch(offerPairing());
}

export async function scanCode(device, code, advanceTime = advanceJestTime) {
  await device.dispatch(requestBluetoothAccess());
  device.dispatch(startCodeScan());
  device.dispatch(joinPairing(code));
  await advanceTime(CONNECT_DURATION_MS);
}

export async function pairDevices(peripheral, central, advanceTime = advanceJestTime) {
  await scanCode(central, await showCode(peripheral), advanceTime);
  peripheral.dispatch(confirmPairing());
  central.dispatch(confirmPairing());
  await advanceTime(CONNECT_DURATION_MS);
}

/** Resolves to two synced devices: `captain` is the peripheral and `firstOfficer` the central. */
export async function createPairedDevices(network = createFakeBluetoothNetwork()) {
  const captain = createPeerDevice(network, 'Captain');
  const firstOfficer = createPeerDevice(network, 'First officer');
  await captain.installHandbook();
  await firstOfficer.installHandbook();
  await pairDevices(captain, firstOfficer);
  return { network, captain, firstOfficer };
}

export async function moveOutOfRange(network) {
  network.isInRange = false;
  await advanceJestTime(5000);
}

export async function moveIntoRange(network) {
  network.isInRange = true;
  await advanceJestTime(2 * CONNECT_DURATION_MS);
}
