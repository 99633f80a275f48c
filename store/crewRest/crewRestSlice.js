import { createSlice } from '@reduxjs/toolkit';
import { MAX_REST_ALERT_MINUTES } from '../../domain/crewRest/restNotifications.js';
import { restPlanSchema } from '../../domain/crewRest/restPlanSchema.js';
import { createIntegerSchema } from '../../domain/schemaFields.js';

/** `periods` and `cruiseTimer` are the rest planned without a duty. A duty holds its own. */
export const crewRestSchema = restPlanSchema.shape({
  restAlertMinutes: createIntegerSchema(0, MAX_REST_ALERT_MINUTES).default(5),
});

export const crewRestSlice = createSlice({
  name: 'crewRest',
  initialState: crewRestSchema.cast({}),
  reducers: {
    unassignedRestChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
    restAlertChanged(state, { payload: restAlertMinutes }) {
      state.restAlertMinutes = restAlertMinutes;
    },
  },
});

export const { unassignedRestChanged, restAlertChanged } = crewRestSlice.actions;
