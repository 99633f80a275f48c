import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { number, object } from 'yup';
import {
  createEnumSchema,
  createListSchema,
  instantSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../../domain/schemaFields.js';
import { formatDefaultDeviceName } from '../../domain/sync/deviceName.js';
import { checklistChanged, isFullReset } from '../checklist/checklistSlice.js';
import { isHandbookChanged } from '../packages/packagesSlice.js';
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

export const peersSchema = object({
  // Null until the user edits it.
  deviceName: optionalTextSchema,
  saved: createListSchema(peerSchema),
  activePeerId: optionalTextSchema,
  // The items that a peer had checked while the two were not in sync, until the user keeps them.
  receivedItemIds: createListSchema(requiredTextSchema),
});

export const peersSlice = createSlice({
  name: 'peers',
  initialState: peersSchema.cast({}),
  reducers: {
    deviceRenamed(state, { payload: name }) {
      state.deviceName = name;
    },
    peerPaired(state, { payload: peer }) {
      const savedPeer = { ...peer, lastSeenAt: peer.pairedAt, clockOffsetMs: 0 };
      state.saved = [savedPeer, ...omitPeer(state, peer.deviceId)];
      state.activePeerId = peer.deviceId;
    },
    peerUpdated(state, { payload: { deviceId, ...changedFields } }) {
      const peer = findPeer(state, deviceId);
      if (peer) Object.assign(peer, changedFields);
    },
    activePeerChanged(state, { payload: deviceId }) {
      state.activePeerId = deviceId;
    },
    peerForgotten(state, { payload: deviceId }) {
      state.saved = omitPeer(state, deviceId);
      if (state.activePeerId === deviceId) state.activePeerId = null;
    },
    peerRestored(state, { payload: { peer, isActive } }) {
      state.saved = [peer, ...omitPeer(state, peer.deviceId)];
      if (isActive) state.activePeerId ??= peer.deviceId;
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
      .addCase(checklistChanged, (state, { payload: { itemId } }) => {
        const index = state.receivedItemIds.indexOf(itemId);
        if (index >= 0) state.receivedItemIds.splice(index, 1);
      })
      .addMatcher(isAnyOf(isFullReset, isHandbookChanged), (state) => {
        state.receivedItemIds = [];
      });
  },
  selectors: {
    selectReceivedItemIds: (state) => state.receivedItemIds,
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
  checkReceived,
  receivedChecksAccepted,
} = peersSlice.actions;
export const { selectSavedPeers, selectSavedPeer, selectActivePeer, selectReceivedItemIds } =
  peersSlice.selectors;

export const selectDeviceName = (state) =>
  state.peers.deviceName ?? formatDefaultDeviceName(selectDeviceId(state));

export const getDeviceProfile = (state) => ({
  deviceId: selectDeviceId(state),
  name: selectDeviceName(state),
});

/**
 * The current time on the faster of the two paired clocks. Stamping changes with it orders them
 * correctly even when they are made out of range.
 */
export const getSharedTime = (state) =>
  Date.now() + Math.max(0, selectActivePeer(state)?.clockOffsetMs ?? 0);
