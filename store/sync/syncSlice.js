import { createSlice } from '@reduxjs/toolkit';
import { selectActivePeer } from '../pairing/pairingSlice.js';
import { selectIsBluetoothBlocked } from '../pairing/radioSlice.js';

const DISCONNECTED_STATE = {
  // "syncing", "paused", "review" or "synced" for each topic.
  statusByTopic: null,
  // The failure that pauses topics: "olderPeer", "newerPeer", "differentClocks" with
  // `clockOffsetMs`, or "differentHandbooks" with `localHandbook` and `remoteHandbook`.
  pause: null,
  // Received entries that wait for this user's answer.
  heldEntries: [],
  isPeerReviewing: false,
};

/** The state of the session with the paired device. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: DISCONNECTED_STATE,
  reducers: {
    syncChanged: (_state, { payload: sync }) => ({ ...DISCONNECTED_STATE, ...sync }),
    syncEnded: () => DISCONNECTED_STATE,
  },
  selectors: {
    selectIsConnected: (state) => state.statusByTopic !== null,
    /** Whether entries of the handbook reach the paired device. */
    selectIsExchanging: (state) => state.statusByTopic !== null && !state.pause,
    selectSyncPause: (state) => state.pause,
    selectHeldEntries: (state) => state.heldEntries,
    selectIsPeerReviewing: (state) => state.isPeerReviewing,
  },
});

export const { syncChanged, syncEnded } = syncSlice.actions;
export const {
  selectIsConnected,
  selectIsExchanging,
  selectSyncPause,
  selectHeldEntries,
  selectIsPeerReviewing,
} = syncSlice.selectors;

/** Returns "unpaired", "bluetoothOff", "disconnected" or the status of a key of SYNC_TOPICS. */
export function selectSyncStatus(state, topicName) {
  if (!selectActivePeer(state)) return 'unpaired';
  if (selectIsBluetoothBlocked(state)) return 'bluetoothOff';
  return state.sync.statusByTopic?.[topicName] ?? 'disconnected';
}
