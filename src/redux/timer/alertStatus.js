import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'alertStatus',
  // `problem` is why a locked phone would stay silent:
  // 'notifications', 'exactAlarms', 'channel', 'failed' (arming threw) or null.
  initialState: { problem: null },
  reducers: {
    alertStatusChanged: (status, { payload }) => ({ ...status, ...payload }),
  },
});

export const alertStatusReducer = slice.reducer;
export const { alertStatusChanged } = slice.actions;

export const selectAlertProblem = state => state.alertStatus.problem;
