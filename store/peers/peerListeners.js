import { isAnyOf } from '@reduxjs/toolkit';
import { altitudeInputChanged } from '../altitude/altitudeSlice.js';
import { checklistChanged } from '../checklist/checklistSlice.js';
import { appClosed, appForegrounded, appLaunched, isAppActivated } from '../lifecycleActions.js';
import { noticeShown, selectNotice } from '../notices/noticeSlice.js';
import { isHandbookChanged, selectActivePackageId } from '../packages/packagesSlice.js';
import { selectDeviceId } from '../settings/settingsSlice.js';
import { discardFutureStamps } from './clockThunks.js';
import { selectPeerToConnect } from './peerSelectors.js';
import {
  activePeerChanged,
  deviceRenamed,
  peerForgotten,
  peerPaired,
  peerUpdated,
  selectSavedPeer,
} from './peersSlice.js';
import { bluetoothStateChanged, selectBluetoothState } from './peerStatusSlice.js';
import { startSyncSession } from './syncSession.js';

// The peer can return a change from this device. One that is already known is not sent again.
const isLocalChange = (actionCreator) => (action, state, previousState) =>
  actionCreator.match(action) &&
  state !== previousState &&
  action.payload.updatedBy === selectDeviceId(state);

const hasPeerChanged = (action, state, previousState) =>
  peerPaired.match(action) ||
  selectPeerToConnect(state)?.deviceId !== selectPeerToConnect(previousState)?.deviceId;

const hasHandbookChanged = (action, state, previousState) =>
  isHandbookChanged(action) ||
  selectActivePackageId(state) !== selectActivePackageId(previousState);

export function addPeerListeners(startListening) {
  let syncSession = null;

  async function connectToPeer(_action, { dispatch, getState, extra: { radio, peerLink } }) {
    peerLink.disconnect();
    const peer = selectPeerToConnect(getState());
    if (!peer) return;

    radio.start();
    try {
      await peerLink.connect(peer, (session) => {
        syncSession = startSyncSession(session, peer.deviceId, { dispatch, getState });
        return syncSession;
      });
    } catch {
      dispatch(activePeerChanged(null));
      dispatch(noticeShown({ code: 'peerSecretMissing', peerName: peer.name }));
    }
  }

  // peerUpdated precedes the first message of each session.
  startListening({
    matcher: isAnyOf(isAppActivated, peerUpdated, checklistChanged),
    effect: (_action, { dispatch }) => dispatch(discardFutureStamps()),
  });

  startListening({
    actionCreator: appLaunched,
    effect(action, listenerApi) {
      const { dispatch, extra } = listenerApi;
      extra.radio.addStateListener((state) => dispatch(bluetoothStateChanged(state)));
      // Registered here because loading the stored state also changes the peer.
      startListening({ predicate: hasPeerChanged, effect: connectToPeer });
      return connectToPeer(action, listenerApi);
    },
  });

  startListening({
    actionCreator: peerForgotten,
    async effect({ payload: deviceId }, { condition, getState, extra: { logger, peerLink } }) {
      const undoNotice = selectNotice(getState());
      await condition((_action, state) => selectNotice(state) !== undoNotice);
      if (selectSavedPeer(getState(), deviceId)) return;
      await peerLink
        .deleteSecret(deviceId)
        .catch((error) => logger.logError('pairing/deleteSecret', error));
    },
  });

  // The permission may have been granted in the system settings.
  startListening({
    actionCreator: appForegrounded,
    effect(_action, { getState, extra }) {
      if (selectBluetoothState(getState()) === 'unauthorized') extra.radio.start();
    },
  });

  startListening({
    actionCreator: appClosed,
    effect(_action, { extra: { radio, peerLink } }) {
      peerLink.cancelPairing();
      peerLink.disconnect();
      radio.close();
    },
  });

  startListening({
    predicate: isLocalChange(checklistChanged),
    effect: ({ payload: change }) => syncSession?.sendChecklistChange(change),
  });
  startListening({
    predicate: isLocalChange(altitudeInputChanged),
    effect: ({ payload: change }) => syncSession?.sendAltitudeChange(change),
  });
  startListening({ predicate: hasHandbookChanged, effect: () => syncSession?.announceHandbook() });
  startListening({ actionCreator: deviceRenamed, effect: () => syncSession?.sendProfile() });
}
