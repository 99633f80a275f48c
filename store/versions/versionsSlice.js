import { createSlice } from '@reduxjs/toolkit';

export const versionsSlice = createSlice({ name: 'versions', initialState: {}, reducers: {} });
