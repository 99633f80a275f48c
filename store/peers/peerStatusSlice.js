import { createSlice } from '@reduxjs/toolkit';

export const peerStatusSlice = createSlice({ name: 'peerStatus', initialState: {}, reducers: {} });
