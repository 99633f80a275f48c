import { createSlice } from '@reduxjs/toolkit';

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
    // The received shares that await the user's answer.
    offers: { duty: null, holdover: null },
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
    offerReceived(state, { payload: { kind, offer } }) {
      state.offers[kind] = offer;
      state.refusal = null;
    },
    restPlanChosen(state, { payload: usesSharedPlan }) {
      state.offers.duty.usesSharedPlan = usesSharedPlan;
    },
    offerAnswered(state, { payload: kind }) {
      state.offers[kind] = null;
    },
  },
});

export const {
  sharingStarted,
  sharingStopped,
  devicesChanged,
  deliveryChanged,
  deliveryRemoved,
  payloadRefused,
  offerReceived,
  restPlanChosen,
  offerAnswered,
} = shareSlice.actions;
