import { createSlice } from '@reduxjs/toolkit';

export const serverStatusSlice = createSlice({
  name: 'serverStatus',
  initialState: {},
  reducers: {},
});
