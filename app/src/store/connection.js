import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: { reachabilityChanged: (_state, { payload }) => ({ online: payload }) },
});

export const connectionReducer = slice.reducer;
export const { reachabilityChanged } = slice.actions;

/** Whether the shop answered the last call, which says more than the device having a network. */
export const selectOnline = (state) => state.connection.online;
