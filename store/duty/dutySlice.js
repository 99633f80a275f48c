import { createSlice } from '@reduxjs/toolkit';

export const dutySlice = createSlice({ name: 'duty', initialState: {}, reducers: {} });
