// Devices without screens, for the share tests.
import { createRadio } from '../../peer/radio/createRadio.js';
import { encodeJson } from '../../peer/radio/framing.js';
import { ATT_RESULT } from '../../peer/radio/gatt.js';
import { SHARE_PROTOCOLS } from '../../peer/share/protocols.js';
import { createAppStore } from '../../store/createAppStore.js';
import { appClosed } from '../../store/lifecycleActions.js';
import { startSharing } from '../../store/share/shareThunks.js';
import { createFakeBluetooth } from '../fakes/bluetooth.js';
import { createFakeServices } from '../fakes/createFakeServices.js';
import { createFakeLogger } from '../fakes/logger.js';
import { runWithTimers } from './runWithTimers.js';
import { seedEntitlement } from './seedEntitlement.js';
import { seedStoredState } from './storedState.js';

const DISCOVERY_DURATION_MS = 1000;

const openStores = [];

afterEach(() => openStores.splice(0).forEach((store) => store.dispatch(appClosed())));

/** Resolves to the store of an app with `state` stored and the share sheet of `kind` open. */
export async function createSharingDevice(network, deviceName, kind, state) {
  const bluetooth = createFakeBluetooth({ network, address: deviceName });
  const services = createFakeServices({ bluetooth });
  await seedEntitlement(services);
  await seedStoredState(services, { ...state, pairing: { deviceName } });
  const store = await runWithTimers(createAppStore(services));
  openStores.push(store);
  const stopSharing = store.dispatch(startSharing(kind));
  await jest.advanceTimersByTimeAsync(DISCOVERY_DURATION_MS);
  return { ...store, services, stopSharing };
}

/** Another app on the service of `kind`. It publishes `info` and accepts every payload. */
export function createForeignDevice(network, kind, info) {
  const { service } = SHARE_PROTOCOLS[kind];
  const { characteristics } = service;
  const radio = createRadio({
    bluetooth: createFakeBluetooth({ network, address: 'foreign' }),
    logger: createFakeLogger(),
  });
  const receivedPayloads = [];
  const setInfo = (value) => radio.setReadValue(characteristics.info, encodeJson(value));

  radio.watchState();
  setInfo(info ?? null);
  radio.advertise(service);
  radio.receive(characteristics.inbox, {
    onPayload(payload) {
      receivedPayloads.push(JSON.parse(payload));
      return ATT_RESULT.accepted;
    },
  });

  return {
    receivedPayloads,
    setInfo,
    /** Resolves to the ATT result. */
    async sendBytes(address, bytes) {
      const connection = await radio.connect(address);
      return connection.writePayload(characteristics.inbox, bytes).finally(connection.release);
    },
  };
}
