import { createSlice } from '@reduxjs/toolkit';

export const alarmStatusSlice = createSlice({
  name: 'alarmStatus',
  initialState: {},
  reducers: {},
});
