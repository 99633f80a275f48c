// Devices without screens, for the sync tests and the sync benchmark.
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createPeerServices } from '../../peer/createPeerServices.js';
import { selectAnswers, selectAnswersByItemId } from '../../store/checklist/checklistSelectors.js';
import { setAnswer } from '../../store/checklist/checklistThunks.js';
import { handbookApi } from '../../store/handbook/handbookApi.js';
import { appLaunched } from '../../store/lifecycleActions.js';
import { aircraftSelected, packageInstalled } from '../../store/packages/packagesSlice.js';
import { stagePackage } from '../../store/packages/packageThunks.js';
import { addPairingListeners } from '../../store/pairing/pairingListeners.js';
import { deviceRenamed } from '../../store/pairing/pairingSlice.js';
import {
  confirmPairing,
  hostPairing,
  joinPairing,
  requestBluetoothAccess,
  startCodeScan,
} from '../../store/pairing/pairingThunks.js';
import { rootReducer } from '../../store/rootReducer.js';
import { settingsChanged } from '../../store/settings/settingsSlice.js';
import { addSyncListeners } from '../../store/sync/syncListeners.js';
import { selectSyncStatus } from '../../store/sync/syncSlice.js';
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

const advanceJestTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

function buildHandbookZip({
  response = 'SET',
  sectionIds = SECTION_IDS,
  otherXml,
  ...manifestFields
}) {
  const action = `<action><challenge>Flaps</challenge><response>${response}</response></action>`;
  const documents = sectionIds.map(
    (id) => `<document id="${id}" tab="CKL" category="Normal" title="${id}">${action}</document>`,
  );
  return buildPackageZip({ documents: documents.concat(otherXml ?? []), ...manifestFields });
}

/** Needs no loaded document, so `itemId` need not exist in it. */
export const toggleItem = (itemId) => (dispatch, getState) =>
  dispatch(setAnswer(itemId, selectAnswersByItemId(getState())[itemId] ? null : 'checked'));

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
  addPairingListeners(startListening);
  addSyncListeners(startListening);
  const store = configureStore({
    reducer: rootReducer,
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
    getSyncStatus: (topicName = 'checklist') => selectSyncStatus(getState(), topicName),
    getCheckedIds: () =>
      selectAnswers(getState())
        .map(({ itemId }) => itemId)
        .sort(),
    toggleItem: (itemId) => dispatch(toggleItem(itemId)),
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
  return device.dispatch(hostPairing());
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

/** Resolves to two devices with the same handbook that are not paired. */
export async function createDevices(network, handbookOptions) {
  const captain = createPeerDevice(network, 'Captain');
  const firstOfficer = createPeerDevice(network, 'First officer');
  await captain.installHandbook(handbookOptions);
  await firstOfficer.installHandbook(handbookOptions);
  return { captain, firstOfficer };
}

/** Resolves to two synced devices: `captain` is the peripheral and `firstOfficer` the central. */
export async function createPairedDevices(network = createFakeBluetoothNetwork()) {
  const { captain, firstOfficer } = await createDevices(network);
  await pairDevices(captain, firstOfficer);
  return { network, captain, firstOfficer };
}

export const waitForDelivery = () => advanceJestTime(3000);

export async function moveOutOfRange(network) {
  network.isInRange = false;
  await advanceJestTime(5000);
}

export async function moveIntoRange(network) {
  network.isInRange = true;
  await advanceJestTime(2 * CONNECT_DURATION_MS);
}
