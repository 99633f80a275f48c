import { createSlice } from '@reduxjs/toolkit';

export const altitudeSlice = createSlice({ name: 'altitude', initialState: {}, reducers: {} });
