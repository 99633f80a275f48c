import { createSlice } from '@reduxjs/toolkit';
import { pairingAgreed, peerPaired, selectActivePeer, selectPendingPeer } from './pairingSlice.js';

const BLOCKED_BLUETOOTH_STATES = ['off', 'unauthorized', 'unsupported'];
const HANDSHAKE_STEPS = ['showingCode', 'connecting', 'confirming'];

export const radioSlice = createSlice({
  name: 'radio',
  initialState: {
    bluetoothState: 'unknown',
    scanFailure: null,
    // Null, or `{ step }`: "showingCode", "scanning", "connecting", "confirming", "finishing" or
    // "failed".
    pairingProgress: null,
  },
  reducers: {
    radioStatusChanged: (state, { payload: changedFields }) => ({ ...state, ...changedFields }),
    pairingProgressed(state, { payload: progress }) {
      state.pairingProgress = progress;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(pairingAgreed, (state) => {
        state.pairingProgress &&= { step: 'finishing' };
      })
      .addCase(peerPaired, (state) => {
        state.pairingProgress = null;
      });
  },
  selectors: {
    selectBluetoothState: (state) => state.bluetoothState,
    selectIsBluetoothBlocked: (state) => BLOCKED_BLUETOOTH_STATES.includes(state.bluetoothState),
    selectScanFailure: (state) => state.scanFailure,
    selectPairingProgress: (state) => state.pairingProgress,
  },
});

export const { radioStatusChanged, pairingProgressed } = radioSlice.actions;
export const {
  selectBluetoothState,
  selectIsBluetoothBlocked,
  selectScanFailure,
  selectPairingProgress,
} = radioSlice.selectors;

/** The peer to keep a session with. Pairing uses the same characteristics, so it has priority. */
export function selectPeerToConnect(state) {
  if (HANDSHAKE_STEPS.includes(selectPairingProgress(state)?.step)) return undefined;
  return selectPendingPeer(state) ?? selectActivePeer(state);
}
