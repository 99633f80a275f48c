import { createSlice } from '@reduxjs/toolkit';

/**
 * The transient message above the tab bar: `{ code, ...values, undoAction? }`. Its words are in the
 * notices.js of its feature in app/.
 */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    noticeShown: (_state, { payload: notice }) => notice,
    noticeDismissed: () => null,
  },
  selectors: {
    selectNotice: (state) => state,
  },
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
export const { selectNotice } = noticeSlice.selectors;
