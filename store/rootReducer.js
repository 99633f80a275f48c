import { combineSlices } from '@reduxjs/toolkit';
import { checklistSlice } from './checklist/checklistSlice.js';
import { currentStepsSlice } from './handbook/currentStepsSlice.js';
import { handbookApi } from './handbook/handbookApi.js';
import { noticeSlice } from './notices/noticeSlice.js';
import { packagesSlice } from './packages/packagesSlice.js';
import { persistenceSlice } from './persistence/persistenceSlice.js';
import { settingsSlice } from './settings/settingsSlice.js';

export const rootReducer = combineSlices(
  checklistSlice,
  currentStepsSlice,
  handbookApi,
  noticeSlice,
  packagesSlice,
  persistenceSlice,
  settingsSlice,
);
