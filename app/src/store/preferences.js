import { createSlice } from '@reduxjs/toolkit';

/** Small things that one account chose on this device, by name. */
const slice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: { preferencesSet: (state, { payload }) => ({ ...state, ...payload }) },
});

export const preferencesReducer = slice.reducer;
export const { preferencesSet } = slice.actions;
