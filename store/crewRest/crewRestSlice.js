import { createSlice } from '@reduxjs/toolkit';
import { object } from 'yup';
import { REST_CREWS } from '../../domain/crewRest/restCrews.js';
import { MAX_REST_ALERT_MINUTES } from '../../domain/crewRest/restNotifications.js';
import { restPatternSchema, restPlanSchema } from '../../domain/crewRest/restPlanSchema.js';
import { dutySchema } from '../../domain/ftl/dutySchema.js';
import {
  createEnumSchema,
  createIntegerSchema,
  createOptionalSchema,
} from '../../domain/schemaFields.js';
import { dutiesChanged } from '../ftl/dutiesSlice.js';

export const crewRestSchema = object({
  /** The rest that is planned without a duty. A duty holds its own. */
  unassignedPlan: restPlanSchema,
  restAlertMinutes: createIntegerSchema(0, MAX_REST_ALERT_MINUTES).default(5),
  // The presets of the next duty and the next split.
  lastCrew: object({
    augmentation: dutySchema.fields.augmentation,
    facilityClass: dutySchema.fields.facilityClass,
    cabinFacilityClass: dutySchema.fields.cabinFacilityClass,
  }),
  lastCrewId: createOptionalSchema(createEnumSchema(Object.keys(REST_CREWS))),
  lastPattern: restPatternSchema,
});

export const crewRestSlice = createSlice({
  name: 'crewRest',
  initialState: crewRestSchema.cast({}),
  reducers: {
    unassignedPlanChanged(state, { payload: restPlan }) {
      state.unassignedPlan = restPlan;
    },
    restAlertChanged(state, { payload: restAlertMinutes }) {
      state.restAlertMinutes = restAlertMinutes;
    },
    crewChosen(state, { payload: changes }) {
      Object.assign(state.lastCrew, changes);
    },
    patternChosen(state, { payload: { crewId, pattern } }) {
      Object.assign(state, { lastCrewId: crewId, lastPattern: pattern });
    },
  },
  extraReducers: (builder) =>
    // A plan moves into a duty, or back on undo, in one action, so its alarms are never lost or doubled.
    builder.addCase(dutiesChanged, (state, { payload: { unassignedPlan } }) => {
      if (unassignedPlan) state.unassignedPlan = unassignedPlan;
    }),
  selectors: {
    selectUnassignedPlan: (state) => state.unassignedPlan,
    selectRestAlertMinutes: (state) => state.restAlertMinutes,
    selectLastCrew: (state) => state.lastCrew,
    selectLastCrewId: (state) => state.lastCrewId,
    selectLastPattern: (state) => state.lastPattern,
  },
});

export const { unassignedPlanChanged, restAlertChanged, crewChosen, patternChosen } =
  crewRestSlice.actions;

export const {
  selectUnassignedPlan,
  selectRestAlertMinutes,
  selectLastCrew,
  selectLastCrewId,
  selectLastPattern,
} = crewRestSlice.selectors;
