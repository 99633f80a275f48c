import { createSlice } from '@reduxjs/toolkit';
import { boolean, object } from 'yup';
import { conditionsSchema } from '../../domain/holdover/conditions.js';
import { timerSchema } from '../../domain/holdover/timer.js';
import {
  createOptionalSchema,
  instantSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../../domain/schemaFields.js';
import { dutyPayloadSchema } from '../../domain/share/dutyPayloadSchema.js';

const createOfferSchema = (shareSchema) =>
  createOptionalSchema(
    shareSchema.shape({
      id: requiredTextSchema,
      senderName: optionalTextSchema,
      receivedAt: instantSchema,
    }),
  );

const sharedTimerSchema = timerSchema.pick(['startAt', 'holds', 'limits', 'isAllowance']);

export const offersSchema = object({
  duty: createOfferSchema(
    dutyPayloadSchema.shape({ usesSharedPlan: createOptionalSchema(boolean()) }),
  ),
  holdover: createOfferSchema(
    conditionsSchema.shape({ timer: createOptionalSchema(sharedTimerSchema) }),
  ),
});

/** The received shares that await the user's answer, by kind. */
export const offersSlice = createSlice({
  name: 'offers',
  initialState: offersSchema.cast({}),
  reducers: {
    offerReceived(state, { payload: { kind, offer } }) {
      state[kind] = offer;
    },
    restPlanChosen(state, { payload: usesSharedPlan }) {
      state.duty.usesSharedPlan = usesSharedPlan;
    },
    offerAnswered(state, { payload: kind }) {
      state[kind] = null;
    },
  },
});

export const { offerReceived, restPlanChosen, offerAnswered } = offersSlice.actions;
