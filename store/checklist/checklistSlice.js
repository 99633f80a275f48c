import { createSlice, original } from '@reduxjs/toolkit';
import { object, string } from 'yup';
import {
  applyChange,
  changesSchema,
  EMPTY_CHANGES,
} from '../../domain/checklist/checklistChanges.js';
import { instantSchema } from '../../domain/schemaFields.js';
import { isFarFuture } from '../../domain/sync/clockSkew.js';
import { isHandbookChanged } from '../packages/packagesSlice.js';
import { clockSetBack } from '../peers/clockActions.js';

export const checklistSchema = object({
  changes: changesSchema.default(EMPTY_CHANGES),
  cgText: string().default(''),
  cgEnteredAt: instantSchema.default(0),
  latestUpdatedAt: instantSchema.default(0),
});

const INITIAL_STATE = checklistSchema.cast({});

function mergeChange(state, change) {
  const changes = applyChange(state.changes, change);
  const isNewSector = changes.fullReset !== state.changes.fullReset;
  // The paired device's reset can arrive after this sector's CG has been entered.
  const isCgOutdated = isNewSector && change.updatedAt >= state.cgEnteredAt;
  return {
    ...state,
    changes,
    cgText: isCgOutdated ? '' : state.cgText,
    latestUpdatedAt: Math.max(state.latestUpdatedAt, change.updatedAt),
  };
}

export const checklistSlice = createSlice({
  name: 'checklist',
  initialState: INITIAL_STATE,
  reducers: {
    checklistChanged: (state, { payload: change }) => mergeChange(original(state), change),
    cgTextChanged(state, { payload: { cgText, now } }) {
      state.cgText = cgText;
      state.latestUpdatedAt = Math.max(state.latestUpdatedAt, now);
      state.cgEnteredAt = state.latestUpdatedAt;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(clockSetBack, (state, { payload: now }) =>
        isFarFuture(state.latestUpdatedAt, now) ? INITIAL_STATE : state,
      )
      .addMatcher(isHandbookChanged, (state) => {
        // Without the reset, the paired device would restore the checks that it cleared.
        state.changes = { ...EMPTY_CHANGES, fullReset: state.changes.fullReset };
        state.cgText = '';
      });
  },
});

export const { checklistChanged, cgTextChanged } = checklistSlice.actions;

export const isFullReset = (action) =>
  checklistChanged.match(action) && action.payload.type === 'fullReset';
