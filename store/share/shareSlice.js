import { createSlice } from '@reduxjs/toolkit';
import { offerReceived } from './offersSlice.js';

/** A share's `kind` is "duty" or "holdover". */
export const shareSlice = createSlice({
  name: 'share',
  initialState: {
    // The kind whose share sheet is open, or null.
    activeKind: null,
    // { id, name, address }
    devices: [],
    // { device, status }; `status` is "sending" or the result of nearbyShare.sendShare.
    deliveries: [],
    // Why the last incoming payload was refused, or null.
    refusal: null,
  },
  reducers: {
    sharingStarted(state, { payload: kind }) {
      state.activeKind = kind;
    },
    sharingStopped(state) {
      state.activeKind = null;
      state.devices = [];
      state.deliveries = state.deliveries.filter(({ status }) => status === 'sending');
      state.refusal = null;
    },
    devicesChanged(state, { payload: devices }) {
      state.devices = devices;
    },
    deliveryChanged(state, { payload: delivery }) {
      state.deliveries = state.deliveries.filter(({ device }) => device.id !== delivery.device.id);
      state.deliveries.push(delivery);
    },
    deliveryRemoved(state, { payload: deviceId }) {
      state.deliveries = state.deliveries.filter(({ device }) => device.id !== deviceId);
    },
    payloadRefused(state, { payload: refusal }) {
      state.refusal = refusal;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(offerReceived, (state) => {
      state.refusal = null;
    }),
});

export const {
  sharingStarted,
  sharingStopped,
  devicesChanged,
  deliveryChanged,
  deliveryRemoved,
  payloadRefused,
} = shareSlice.actions;
