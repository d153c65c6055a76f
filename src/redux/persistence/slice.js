import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'persistence',
  initialState: { loaded: false, historyLoaded: false, problems: [] },
  reducers: {
    persistenceChanged: (status, { payload }) => ({ ...status, ...payload }),
  },
});

export const persistenceReducer = slice.reducer;
export const { persistenceChanged } = slice.actions;

export const selectLoaded = state => state.persistence.loaded;
export const selectHistoryLoaded = state => state.persistence.historyLoaded;
export const selectStorageProblems = state => state.persistence.problems;
