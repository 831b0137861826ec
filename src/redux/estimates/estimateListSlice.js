import { createSlice } from '@reduxjs/toolkit';
import { localStoreClosed } from '../localStore/localStoreActions.js';

/** After a keystroke only one screenful is searched for and rendered; scrolling asks for more. */
export const ROWS_PER_SCREEN = 7;
const PAGE_SIZE = 100;

export const CLEARED_FILTERS = { query: '', status: null, workType: null };

const initialState = { ...CLEARED_FILTERS, scope: 'mine', limit: ROWS_PER_SCREEN };

const estimateListSlice = createSlice({
  name: 'estimateList',
  initialState,
  reducers: {
    filtersChanged(state, { payload: filters }) {
      Object.assign(state, filters, { limit: ROWS_PER_SCREEN });
    },
    nextPageRequested(state, { payload: { rowCount } }) {
      state.limit = rowCount + PAGE_SIZE;
    },
  },
  extraReducers: (builder) => builder.addCase(localStoreClosed, () => initialState),
});

export const { filtersChanged, nextPageRequested } = estimateListSlice.actions;
export const estimateListReducer = estimateListSlice.reducer;
