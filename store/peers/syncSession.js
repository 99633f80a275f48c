import { shallowEqual } from 'react-redux';
import { isClockOffsetAllowed } from '../../domain/sync/clockSkew.js';
import { omitSenderId, restoreSenderId, splitIntoBatches } from '../../peer/link/messages.js';
import { altitudeInputChanged, selectAltitudeInputChanges } from '../altitude/altitudeSlice.js';
import { selectDeviceId } from '../settings/settingsSlice.js';
import { createChecklistSync } from './checklistSync.js';
import { getDeviceProfile, peerUpdated } from './peersSlice.js';
import { selectSync, syncChanged } from './peerStatusSlice.js';

/**
 * Syncs the store over one open session with `peerId`. Changes are exchanged only once the two
 * clocks are known to agree. Returns the session's listener.
 */
export function startSyncSession(session, peerId, { dispatch, getState }) {
  const deviceId = selectDeviceId(getState());
  const checklistSync = createChecklistSync(session, { dispatch, getState, sendChanges });
  let doClocksAgree = false;
  let excessiveClockOffsetMs = null;
  let hasAltitudeInputs = false;
  let isClosed = false;

  const updatePeer = (fields) => dispatch(peerUpdated({ deviceId: peerId, ...fields }));
  const sendProfile = () => session.send({ type: 'profile', ...getDeviceProfile(getState()) });

  function sendChanges(type, changes) {
    if (!doClocksAgree) return;
    for (const batch of splitIntoBatches(omitSenderId(changes, deviceId))) {
      session.send({ type, changes: batch });
    }
  }

  // "synced" needs the other device's full state here, and every change from here applied there.
  function getStatus() {
    if (excessiveClockOffsetMs !== null) {
      return { checklist: 'paused', altitude: 'paused', excessiveClockOffsetMs };
    }
    const deliveryStatus = session.isDelivered() ? 'synced' : 'syncing';
    const { checklist, ...handbooks } = checklistSync.getStatus();
    return {
      ...handbooks,
      checklist: checklist === 'synced' ? deliveryStatus : checklist,
      altitude: hasAltitudeInputs ? deliveryStatus : 'syncing',
    };
  }

  function publishStatus() {
    const sync = getStatus();
    if (!isClosed && !shallowEqual(sync, selectSync(getState()))) dispatch(syncChanged(sync));
  }

  function announceHandbook() {
    if (isClosed || !doClocksAgree) return;
    checklistSync.announceHandbook().then(publishStatus);
    publishStatus();
  }

  function handleClock({ now }) {
    const clockOffsetMs = now - Date.now();
    doClocksAgree = isClockOffsetAllowed(clockOffsetMs);
    if (!doClocksAgree) {
      excessiveClockOffsetMs = clockOffsetMs;
      return;
    }
    updatePeer({ clockOffsetMs });
    // Sent even when empty, since it completes the peer's altitude state.
    const altitudeChanges = omitSenderId(selectAltitudeInputChanges(getState()), deviceId);
    session.send({ type: 'altitude', changes: altitudeChanges });
    announceHandbook();
  }

  const messageHandlers = {
    clock: handleClock,
    profile: ({ name }) => updatePeer({ name }),
    handbook: checklistSync.handleHandbook,
    checklist: ({ changes }) => checklistSync.handleChanges(restoreSenderId(changes, peerId)),
    snapshotEnd: checklistSync.handleSnapshotEnd,
    altitude({ changes }) {
      restoreSenderId(changes, peerId).forEach((change) => dispatch(altitudeInputChanged(change)));
      hasAltitudeInputs = true;
    },
  };

  updatePeer({ lastSeenAt: Date.now() });
  session.send({ type: 'clock', now: Date.now() });
  sendProfile();
  publishStatus();

  return {
    announceHandbook,
    sendProfile,

    sendChecklistChange(change) {
      checklistSync.sendChange(change);
      publishStatus();
    },

    sendAltitudeChange(change) {
      sendChanges('altitude', [change]);
      publishStatus();
    },

    onMessage(message) {
      messageHandlers[message.type]?.(message);
      publishStatus();
    },

    onDelivered: publishStatus,

    onClosed() {
      isClosed = true;
      dispatch(syncChanged(null));
      updatePeer({ lastSeenAt: Date.now() });
    },
  };
}
