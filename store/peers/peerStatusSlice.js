import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { isFullReset } from '../checklist/checklistSlice.js';
import { isHandbookChanged } from '../packages/packagesSlice.js';
import { peerPaired } from './peersSlice.js';

export const peerStatusSlice = createSlice({
  name: 'peerStatus',
  initialState: {
    bluetoothState: 'unknown',
    // Null, or `{ step }` with "showingCode", "scanning", "connecting", "confirming" or "failed".
    pairing: null,
    // Null without a session, otherwise `{ checklist, altitude, localHandbook, remoteHandbook }`.
    sync: null,
    // The items that the other device had checked while the two were not in sync.
    receivedItemIds: [],
  },
  reducers: {
    bluetoothStateChanged(state, { payload: bluetoothState }) {
      state.bluetoothState = bluetoothState;
    },
    pairingChanged(state, { payload: pairing }) {
      state.pairing = pairing;
    },
    syncChanged(state, { payload: sync }) {
      state.sync = sync;
    },
    checkReceived(state, { payload: itemId }) {
      if (!state.receivedItemIds.includes(itemId)) state.receivedItemIds.push(itemId);
    },
    receivedChecksAccepted(state) {
      state.receivedItemIds = [];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(peerPaired, (state) => {
        state.pairing = null;
      })
      .addMatcher(isAnyOf(isFullReset, isHandbookChanged), (state) => {
        state.receivedItemIds = [];
      });
  },
  selectors: {
    selectBluetoothState: (state) => state.bluetoothState,
    selectPairing: (state) => state.pairing,
    selectSync: (state) => state.sync,
    selectIsConnected: (state) => state.sync !== null,
    selectReceivedItemIds: (state) => state.receivedItemIds,
  },
});

export const {
  bluetoothStateChanged,
  pairingChanged,
  syncChanged,
  checkReceived,
  receivedChecksAccepted,
} = peerStatusSlice.actions;
export const {
  selectBluetoothState,
  selectPairing,
  selectSync,
  selectIsConnected,
  selectReceivedItemIds,
} = peerStatusSlice.selectors;
