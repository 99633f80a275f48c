import { appLaunched, clockSetBack, isAppActivated } from '../lifecycleActions.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { isHandbookChanged, selectActivePackageId } from '../packages/packagesSlice.js';
import { activePeerChanged, deviceRenamed, pairingAgreed } from '../pairing/pairingSlice.js';
import { completePendingPairing } from '../pairing/pairingThunks.js';
import { selectPeerToConnect } from '../pairing/radioSlice.js';
import { startSyncSession } from './syncSession.js';
import { discardFutureEntries } from './syncThunks.js';
import { SYNC_TOPICS } from './syncTopics.js';

const hasPeerChanged = (action, state, previousState) =>
  pairingAgreed.match(action) ||
  selectPeerToConnect(state)?.deviceId !== selectPeerToConnect(previousState)?.deviceId;

const haveEntriesChanged = (_action, state, previousState) =>
  Object.values(SYNC_TOPICS).some(
    ({ selectEntries }) => selectEntries(state) !== selectEntries(previousState),
  );

// These remove entries without a reset, so the devices must exchange snapshots again.
const invalidatesSnapshot = (action, state, previousState) =>
  isHandbookChanged(action) ||
  clockSetBack.match(action) ||
  selectActivePackageId(state) !== selectActivePackageId(previousState);

export function addSyncListeners(startListening) {
  let syncSession = null;

  async function connectToPeer(_action, listenerApi) {
    const { dispatch, getState, extra } = listenerApi;
    extra.peerLink.disconnect();
    const peer = selectPeerToConnect(getState());
    if (!peer) return;

    extra.radio.watchState();
    try {
      await extra.peerLink.connect(peer, (session) => {
        dispatch(completePendingPairing());
        syncSession = startSyncSession(session, peer.deviceId, listenerApi);
        return syncSession;
      });
    } catch (error) {
      extra.logger.logError('pairing/readSecret', error);
      dispatch(activePeerChanged(null));
      dispatch(noticeShown({ code: 'peerSecretMissing', peerName: peer.name }));
    }
  }

  function handleEntriesChanged(_action, { dispatch }) {
    dispatch(discardFutureEntries());
    syncSession?.syncState();
  }

  startListening({
    matcher: isAppActivated,
    effect: (_action, { dispatch }) => dispatch(discardFutureEntries()),
  });

  startListening({
    actionCreator: appLaunched,
    effect(action, listenerApi) {
      // Registered here because loading the stored state also changes the peer and the entries.
      startListening({ predicate: hasPeerChanged, effect: connectToPeer });
      startListening({ predicate: haveEntriesChanged, effect: handleEntriesChanged });
      return connectToPeer(action, listenerApi);
    },
  });

  startListening({ predicate: invalidatesSnapshot, effect: () => syncSession?.announceHandbook() });
  startListening({ actionCreator: deviceRenamed, effect: () => syncSession?.sendProfile() });
}
