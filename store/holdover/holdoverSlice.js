import { createSlice } from '@reduxjs/toolkit';
import { conditionsSchema } from '../../domain/holdover/conditions.js';
import { timerSchema } from '../../domain/holdover/timer.js';
import {
  createListSchema,
  createOptionalSchema,
  optionalInstantSchema,
  requiredTextSchema,
} from '../../domain/schemaFields.js';

const MAX_RECENT_FLUID_COUNT = 4;

export const holdoverSchema = conditionsSchema.shape({
  recentFluidIds: createListSchema(requiredTextSchema),
  plannedTakeoffAt: optionalInstantSchema,
  /** Holds its own limits and records, so that the strip, the alerts and Stop need no tables. */
  timer: createOptionalSchema(timerSchema),
});

export const holdoverSlice = createSlice({
  name: 'holdover',
  initialState: holdoverSchema.cast({}),
  reducers: {
    /** One action sets the conditions and the timer that follows from them. */
    holdoverChanged(state, { payload: changedFields }) {
      const fluidId = changedFields.inputs?.fluidId;
      if (fluidId && fluidId !== state.recentFluidIds[0]) {
        const fluidIds = new Set([fluidId, ...state.recentFluidIds]);
        state.recentFluidIds = [...fluidIds].slice(0, MAX_RECENT_FLUID_COUNT);
      }
      Object.assign(state, changedFields);
    },
    /** Undoes a change. The log removes the `logEntry` of the payload, if that change made one. */
    holdoverRestored: (_state, { payload: { holdover } }) => holdover,
  },
  selectors: {
    selectHoldover: (state) => state,
    selectHoldoverTimer: (state) => state.timer,
    selectRecentFluidIds: (state) => state.recentFluidIds,
  },
});

export const { holdoverChanged, holdoverRestored } = holdoverSlice.actions;
export const { selectHoldover, selectHoldoverTimer, selectRecentFluidIds } =
  holdoverSlice.selectors;
