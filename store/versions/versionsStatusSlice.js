import { createSlice } from '@reduxjs/toolkit';

export const versionsStatusSlice = createSlice({
  name: 'versionsStatus',
  initialState: {},
  reducers: {},
});
