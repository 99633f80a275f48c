import { createSlice } from '@reduxjs/toolkit';
import { number, object } from 'yup';
import {
  createEnumSchema,
  createListSchema,
  createOptionalSchema,
  instantSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../../domain/schemaFields.js';
import { formatDefaultDeviceName } from '../../domain/sync/deviceName.js';
import { selectDeviceId } from '../settings/settingsSlice.js';

const findPeer = (state, deviceId) => state.saved.find((peer) => peer.deviceId === deviceId);
const omitPeer = (state, deviceId) => state.saved.filter((peer) => peer.deviceId !== deviceId);

const peerSchema = object({
  deviceId: requiredTextSchema,
  name: requiredTextSchema,
  // The role of this device.
  role: createEnumSchema(['central', 'peripheral']),
  pairedAt: instantSchema,
  lastSeenAt: instantSchema,
  clockOffsetMs: number().default(0),
});

export const pairingSchema = object({
  // Null until the user edits it.
  deviceName: optionalTextSchema,
  saved: createListSchema(peerSchema),
  activePeerId: optionalTextSchema,
  // A peer that both users have confirmed. It is saved once a session proves that it has the secret.
  pendingPeer: createOptionalSchema(peerSchema),
});

export const pairingSlice = createSlice({
  name: 'pairing',
  initialState: pairingSchema.cast({}),
  reducers: {
    deviceRenamed(state, { payload: name }) {
      state.deviceName = name;
    },
    pairingAgreed(state, { payload: peer }) {
      state.pendingPeer = { ...peer, lastSeenAt: peer.pairedAt, clockOffsetMs: 0 };
      state.saved = omitPeer(state, peer.deviceId);
      state.activePeerId = null;
    },
    peerPaired(state) {
      state.saved = [state.pendingPeer, ...omitPeer(state, state.pendingPeer.deviceId)];
      state.activePeerId = state.pendingPeer.deviceId;
      state.pendingPeer = null;
    },
    pendingPeerExpired(state) {
      state.pendingPeer = null;
    },
    peerUpdated(state, { payload: { deviceId, ...changedFields } }) {
      const peer = findPeer(state, deviceId);
      if (peer) Object.assign(peer, changedFields);
    },
    activePeerChanged(state, { payload: deviceId }) {
      state.activePeerId = deviceId;
      state.pendingPeer = null;
    },
    peerForgotten(state, { payload: deviceId }) {
      state.saved = omitPeer(state, deviceId);
      if (state.activePeerId === deviceId) state.activePeerId = null;
    },
    peerRestored(state, { payload: { peer, isActive } }) {
      state.saved = [peer, ...omitPeer(state, peer.deviceId)];
      if (isActive && !state.pendingPeer) state.activePeerId ??= peer.deviceId;
    },
  },
  selectors: {
    selectPendingPeer: (state) => state.pendingPeer,
    selectSavedPeers: (state) => state.saved,
    selectSavedPeer: findPeer,
    selectActivePeer: (state) => findPeer(state, state.activePeerId),
  },
});

export const {
  deviceRenamed,
  peerPaired,
  peerUpdated,
  activePeerChanged,
  peerForgotten,
  peerRestored,
  pairingAgreed,
  pendingPeerExpired,
} = pairingSlice.actions;
export const { selectSavedPeers, selectSavedPeer, selectActivePeer, selectPendingPeer } =
  pairingSlice.selectors;

export const selectDeviceName = (state) =>
  state.pairing.deviceName ?? formatDefaultDeviceName(selectDeviceId(state));

export const selectDeviceProfile = (state) => ({
  deviceId: selectDeviceId(state),
  name: selectDeviceName(state),
});

export const selectPeerName = (state) => selectActivePeer(state)?.name;

/** How far the faster of the two paired clocks is ahead of this device's. */
export const selectClockLeadMs = (state) =>
  Math.max(0, selectActivePeer(state)?.clockOffsetMs ?? 0);

/** The time on the faster clock, which orders entries even when they are made out of range. */
export const getSharedTime = (state) => Date.now() + selectClockLeadMs(state);

export const selectIsPaired = (state) => Boolean(selectActivePeer(state));
