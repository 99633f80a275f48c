import { createSlice } from '@reduxjs/toolkit';

export const serverSlice = createSlice({ name: 'server', initialState: {}, reducers: {} });
