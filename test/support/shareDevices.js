// Devices without screens, for the share tests.
import { createRadio } from '../../peer/radio/createRadio.js';
import { encodeJson } from '../../peer/radio/framing.js';
import { SHARE_PROTOCOLS } from '../../peer/share/protocols.js';
import { createAppStore } from '../../store/createAppStore.js';
import { appClosed } from '../../store/lifecycleActions.js';
import { selectRecipients } from '../../store/share/shareSelectors.js';
import { sendShare, startSharing } from '../../store/share/shareThunks.js';
import { createFakeBluetooth } from '../fakes/bluetooth.js';
import { createFakeServices } from '../fakes/createFakeServices.js';
import { createNodeCrypto } from '../fakes/crypto.js';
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

export function startSending(sender) {
  const { activeKind, devices } = sender.getState().share;
  return sender.dispatch(sendShare(activeKind, devices[0]));
}

/** Resolves to the status of the delivery to the only nearby device. */
export async function deliverShare(sender) {
  await runWithTimers(startSending(sender));
  return selectRecipients(sender.getState())[0].status;
}

/** Another app on the service of `kind`. It publishes `info` and accepts every payload. */
export function createForeignDevice(network, kind, info) {
  const { service, transport } = SHARE_PROTOCOLS[kind];
  const { characteristics } = service;
  const logger = createFakeLogger();
  const radio = createRadio({
    bluetooth: createFakeBluetooth({ network, address: 'foreign' }),
    logger,
  });
  const services = { radio, logger, crypto: createNodeCrypto() };
  const receivedPayloads = [];
  const setInfo = (value) => radio.setReadValue(characteristics.info, encodeJson(value));

  radio.watchState();
  setInfo(info ?? null);
  radio.advertise(service);
  transport.receivePayloads(services, (payload) => {
    receivedPayloads.push(payload);
    return 'delivered';
  });

  return {
    receivedPayloads,
    setInfo,
    /** Sends a duty. Resolves to the status. */
    sendMessage: (address, message) => transport.sendPayload(services, { address }, message),
    /** Sends a holdover. Resolves to the ATT result. */
    async sendBytes(address, bytes) {
      const connection = await radio.connect(address);
      return connection.writePayload(characteristics.inbox, bytes).finally(connection.release);
    },
  };
}
