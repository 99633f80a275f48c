import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { noticeSlice } from '../../../store/notices/noticeSlice.js';
import { packagesSlice } from '../../../store/packages/packagesSlice.js';
import { requestsSlice } from '../../../store/requests/requestsSlice.js';
import { serverSlice, signedIn } from '../../../store/server/serverSlice.js';
import { addVersionListeners } from '../../../store/versions/versionListeners.js';
import { selectRecords } from '../../../store/versions/versionSelectors.js';
import { versionsSlice } from '../../../store/versions/versionsSlice.js';
import { createFakeAirlineServer, FAKE_ACCOUNT } from '../../fakes/airlineServer.js';
import { createNodeCrypto } from '../../fakes/crypto.js';
import { createFakeLogger } from '../../fakes/logger.js';
import { createFakeStoreLookup } from '../../fakes/storeLookup.js';
import { buildServerRecord } from '../../support/versionRecords.js';

/** A store that is signed in as FAKE_ACCOUNT and has synced `serverRecords`. */
export async function createDevice(
  serverRecords = [buildServerRecord()],
  server = createFakeAirlineServer(),
) {
  serverRecords.forEach((record) => server.versionRecords.set(record.id, record));
  const extraArgument = {
    airlineServer: server,
    crypto: createNodeCrypto(),
    logger: createFakeLogger(),
    storeLookup: createFakeStoreLookup({ 11: '2.1' }),
  };
  const listeners = createListenerMiddleware();
  addVersionListeners(listeners.startListening);
  const store = configureStore({
    reducer: combineSlices(noticeSlice, packagesSlice, serverSlice, versionsSlice, requestsSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });

  async function dispatch(action) {
    store.dispatch(action);
    await new Promise(setImmediate);
  }

  async function signIn(accountFields) {
    const account = { ...FAKE_ACCOUNT, ...accountFields };
    Object.assign(server, {
      userId: account.userId,
      airlineId: account.airlineId,
      errorCode: null,
    });
    await dispatch(signedIn({ account }));
  }

  await signIn();
  return {
    server,
    dispatch,
    signIn,
    getState: store.getState,
    getRecords: () => selectRecords(store.getState()),
    async dispatchOffline(action) {
      server.errorCode = 'unreachable';
      await dispatch(action);
      server.errorCode = null;
    },
  };
}
