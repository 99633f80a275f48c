import { createSlice } from '@reduxjs/toolkit';

export const crewRestSlice = createSlice({ name: 'crewRest', initialState: {}, reducers: {} });
