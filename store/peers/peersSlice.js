import { createSlice } from '@reduxjs/toolkit';

export const peersSlice = createSlice({ name: 'peers', initialState: {}, reducers: {} });
