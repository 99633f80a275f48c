import { DAY_MS, SECOND_MS } from '../../domain/time/units.js';
import { appClosed, appForegrounded, appLaunched, isAppActivated } from '../lifecycleActions.js';
import { selectNotice } from '../notices/noticeSlice.js';
import {
  pairingAgreed,
  peerForgotten,
  pendingPeerExpired,
  selectPendingPeer,
  selectSavedPeer,
} from './pairingSlice.js';
import { failPairing } from './pairingThunks.js';
import { radioStatusChanged, selectBluetoothState, selectPairingProgress } from './radioSlice.js';

const FINISH_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_PENDING_AGE_MS = DAY_MS;

async function deleteUnusedSecret(deviceId, { getState, extra: { peerLink } }) {
  const isPending = selectPendingPeer(getState())?.deviceId === deviceId;
  if (!isPending && !selectSavedPeer(getState(), deviceId)) await peerLink.deleteSecret(deviceId);
}

export function addPairingListeners(startListening) {
  startListening({
    actionCreator: appLaunched,
    effect(_action, { dispatch, extra: { radio } }) {
      radio.addStatusListener((changedFields) => dispatch(radioStatusChanged(changedFields)));
    },
  });

  // The permission may have been granted in the system settings.
  startListening({
    actionCreator: appForegrounded,
    effect(_action, { getState, extra: { radio } }) {
      if (selectBluetoothState(getState()) === 'unauthorized') radio.watchState();
    },
  });

  // The peer stays pending after the timeout, since the other device may count as paired.
  startListening({
    actionCreator: pairingAgreed,
    async effect(_action, { condition, dispatch, getState }) {
      const isFinishing = () => selectPairingProgress(getState())?.step === 'finishing';
      await condition(() => !isFinishing(), FINISH_TIMEOUT_MS);
      if (isFinishing()) dispatch(failPairing('linkLost'));
    },
  });

  startListening({
    matcher: isAppActivated,
    effect(_action, { dispatch, getState }) {
      const peer = selectPendingPeer(getState());
      if (peer && Date.now() - peer.pairedAt > MAX_PENDING_AGE_MS) dispatch(pendingPeerExpired());
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectPendingPeer(state) !== selectPendingPeer(previousState),
    async effect(_action, listenerApi) {
      const previousPeer = selectPendingPeer(listenerApi.getOriginalState());
      if (previousPeer) await deleteUnusedSecret(previousPeer.deviceId, listenerApi);
    },
  });

  startListening({
    actionCreator: peerForgotten,
    async effect({ payload: deviceId }, listenerApi) {
      const undoNotice = selectNotice(listenerApi.getState());
      await listenerApi.condition((_action, state) => selectNotice(state) !== undoNotice);
      await deleteUnusedSecret(deviceId, listenerApi);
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
}
