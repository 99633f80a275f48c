import { createSlice, original } from '@reduxjs/toolkit';
import { applyChange, EMPTY_CHANGES } from '../../domain/checklist/checklistChanges.js';
import { isHandbookChanged } from '../packages/packagesSlice.js';

function mergeChange(state, change) {
  const changes = applyChange(state.changes, change);
  const isNewSector = changes.fullReset !== state.changes.fullReset;
  return {
    changes,
    cgText: isNewSector ? '' : state.cgText,
    latestUpdatedAt: Math.max(state.latestUpdatedAt, change.updatedAt),
  };
}

export const checklistSlice = createSlice({
  name: 'checklist',
  initialState: { changes: EMPTY_CHANGES, cgText: '', latestUpdatedAt: 0 },
  reducers: {
    checklistChanged: (state, { payload: change }) => mergeChange(original(state), change),
    cgTextChanged(state, { payload: cgText }) {
      state.cgText = cgText;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isHandbookChanged, (state) => {
      state.changes = EMPTY_CHANGES;
      state.cgText = '';
    });
  },
});

export const { checklistChanged, cgTextChanged } = checklistSlice.actions;

export const isFullReset = (action) =>
  checklistChanged.match(action) && action.payload.type === 'fullReset';
