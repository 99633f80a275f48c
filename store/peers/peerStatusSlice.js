import { createSlice } from '@reduxjs/toolkit';
import { peerPaired } from './peersSlice.js';

export const peerStatusSlice = createSlice({
  name: 'peerStatus',
  initialState: {
    bluetoothState: 'unknown',
    // Null, or `{ step }` with "showingCode", "scanning", "connecting", "confirming" or "failed".
    pairing: null,
    // Null without a session. Otherwise the status of `checklist` and of `altitude`, with either
    // `localHandbook` and `remoteHandbook`, or `excessiveClockOffsetMs`.
    sync: null,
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
  },
  extraReducers: (builder) => {
    builder.addCase(peerPaired, (state) => {
      state.pairing = null;
    });
  },
  selectors: {
    selectBluetoothState: (state) => state.bluetoothState,
    selectPairing: (state) => state.pairing,
    selectSync: (state) => state.sync,
    selectIsConnected: (state) => state.sync !== null,
  },
});

export const { bluetoothStateChanged, pairingChanged, syncChanged } = peerStatusSlice.actions;
export const { selectBluetoothState, selectPairing, selectSync, selectIsConnected } =
  peerStatusSlice.selectors;
