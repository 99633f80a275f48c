import { createSlice } from '@reduxjs/toolkit';
import { appClosed } from '../lifecycleActions.js';

/** `status` is "idle", "pending", "succeeded" or "failed". */
export const IDLE_REQUEST = { status: 'idle', progress: null, result: null, failure: null };

/** The state of each run of runRequest, by key. */
export const requestsSlice = createSlice({
  name: 'requests',
  initialState: {},
  reducers: {
    // The previous failure stays, since a retry that is only pending has not resolved it.
    requestStarted(state, { payload: { key, runId } }) {
      const failure = state[key]?.failure ?? null;
      state[key] = { ...IDLE_REQUEST, runId, status: 'pending', failure };
    },
    requestChanged(state, { payload: { key, ...changedFields } }) {
      Object.assign(state[key], changedFields);
    },
    /** Also cancels the pending requests whose key starts with `keyPrefix`. */
    requestsCleared(state, { payload: keyPrefix }) {
      for (const key of Object.keys(state)) if (key.startsWith(keyPrefix)) delete state[key];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(appClosed, () => ({}));
  },
  selectors: {
    selectRequest: (state, key) => state[key] ?? IDLE_REQUEST,
    selectIsPending: (state, key) => state[key]?.status === 'pending',
  },
});

export const { requestStarted, requestChanged, requestsCleared } = requestsSlice.actions;
export const { selectRequest, selectIsPending } = requestsSlice.selectors;
