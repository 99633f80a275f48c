import { createSlice } from '@reduxjs/toolkit';

export const holdoverSlice = createSlice({ name: 'holdover', initialState: {}, reducers: {} });
