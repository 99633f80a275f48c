import { createSlice } from '@reduxjs/toolkit';
import { object } from 'yup';
import { createListSchema, requiredTextSchema } from '../../domain/schemaFields.js';
import { storedDataDamaged } from '../lifecycleActions.js';

export const damagedDataSchema = object({ features: createListSchema(requiredTextSchema) });

/** The features whose stored data has fallen back. It is stored until the user has read it. */
export const damagedDataSlice = createSlice({
  name: 'damagedData',
  initialState: damagedDataSchema.cast({}),
  reducers: {
    damageAcknowledged(state) {
      state.features = [];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedDataDamaged, (state, { payload: features }) => {
      state.features = [...new Set([...state.features, ...features])];
    });
  },
  selectors: {
    selectDamagedFeatures: (state) => state.features,
  },
});

export const { damageAcknowledged } = damagedDataSlice.actions;
export const { selectDamagedFeatures } = damagedDataSlice.selectors;
