import { createSlice } from '@reduxjs/toolkit';
import { localStoreClosed, localStoreOpened } from '../localStore/localStoreActions.js';

const initialState = {
  actor: null,
  /** Resident, open and recent records, by kind and id. */
  byKind: {},
  /** `{rows, isLoaded}` by kind. */
  indexes: {},
};

const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsChanged(state, { payload: changes }) {
      for (const { kind, id, record } of changes) {
        state.byKind[kind] ??= {};
        if (record) state.byKind[kind][id] = record;
        else delete state.byKind[kind][id];
      }
    },
    indexesChanged(state, { payload: indexesByKind }) {
      Object.assign(state.indexes, indexesByKind);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(localStoreOpened, (state, { payload }) => {
        state.actor = payload.actor;
      })
      .addCase(localStoreClosed, () => initialState),
});

export const { recordsChanged, indexesChanged } = recordsSlice.actions;
export const recordsReducer = recordsSlice.reducer;
