import isEqual from 'fast-deep-equal';
import { FailureError } from '../../domain/failure.js';
import { isClockOffsetAllowed } from '../../domain/sync/clockSkew.js';
import {
  createProfileMessage,
  findVersionFailure,
  isValidMessage,
} from '../../peer/link/messages.js';
import { peerUpdated, selectDeviceProfile } from '../pairing/pairingSlice.js';
import { selectDeviceId } from '../settings/settingsSlice.js';
import { createStateExchange } from './stateExchange.js';
import { syncChanged, syncEnded } from './syncSlice.js';
import { discardFutureEntries } from './syncThunks.js';
import { SYNC_TOPICS } from './syncTopics.js';

/**
 * Syncs the store over one open session with `peerId`, once the protocol versions and the clocks
 * are known to agree. Otherwise the session stays open and idle, so that neither side reconnects in
 * a loop. Returns the session's listener.
 */
export function startSyncSession(session, peerId, { dispatch, getState, extra: { logger } }) {
  let remoteId = null;
  let pause = null;
  let exchange = null;
  let publishedSync = null;
  let isClosed = false;

  const updatePeer = (fields) => dispatch(peerUpdated({ deviceId: peerId, ...fields }));
  const sendProfile = () =>
    session.sendMessage(createProfileMessage(selectDeviceProfile(getState())));
  const getTopicStatus = (name) =>
    pause ? 'paused' : (exchange?.getTopicStatus(name) ?? 'syncing');

  function syncState() {
    if (isClosed) return;
    exchange?.sendNewEntries();
    const statuses = Object.keys(SYNC_TOPICS).map((name) => [name, getTopicStatus(name)]);
    const sync = { statusByTopic: Object.fromEntries(statuses), pause, ...exchange?.getDetails() };
    if (isEqual(sync, publishedSync)) return;
    publishedSync = sync;
    dispatch(syncChanged(sync));
  }

  async function announceHandbook() {
    if (isClosed || !exchange) return;
    const announcement = exchange.announceHandbook();
    syncState();
    await announcement;
    syncState();
  }

  function handleProfile({ deviceId, name, protocolVersion }) {
    updatePeer({ name });
    if (remoteId) return;
    remoteId = deviceId;
    pause = findVersionFailure(protocolVersion);
    if (!pause) session.sendMessage({ type: 'clock', now: Date.now() });
  }

  function handleClock({ now }) {
    const clockOffsetMs = now - Date.now();
    if (!isClockOffsetAllowed(clockOffsetMs)) {
      pause = { code: 'differentClocks', clockOffsetMs };
      return;
    }
    updatePeer({ clockOffsetMs });
    dispatch(discardFutureEntries());
    const localId = selectDeviceId(getState());
    exchange = createStateExchange({ session, store: { dispatch, getState }, localId, remoteId });
    announceHandbook();
  }

  function handleMessage(message) {
    // Only a profile has the same form in every protocol version.
    if (message.type !== 'profile' && (!remoteId || pause)) return;
    if (!isValidMessage(message)) throw new FailureError('invalidMessage');
    if (message.type === 'profile') handleProfile(message);
    else if (message.type === 'clock') handleClock(message);
    else exchange.handleMessage(message);
  }

  updatePeer({ lastSeenAt: Date.now() });
  sendProfile();
  syncState();

  return {
    announceHandbook,
    sendProfile,
    syncState,

    onMessage(message) {
      try {
        handleMessage(message);
      } catch (error) {
        logger.logError('sync/receive', error);
        session.close();
      }
      syncState();
    },

    onDelivered: syncState,

    onClosed() {
      isClosed = true;
      dispatch(syncEnded());
      updatePeer({ lastSeenAt: Date.now() });
    },
  };
}
