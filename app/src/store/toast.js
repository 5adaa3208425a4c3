import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    showToast: {
      prepare: (message, tone = 'neutral') => ({ payload: { message, tone } }),
      reducer: (_state, { payload }) => payload,
    },
    hideToast: () => null,
  },
});

export const toastReducer = slice.reducer;
export const { showToast, hideToast } = slice.actions;
