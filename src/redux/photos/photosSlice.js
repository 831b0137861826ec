import { createSlice } from '@reduxjs/toolkit';
import { localStoreClosed } from '../localStore/localStoreActions.js';
import { getPhotoKey } from './photoPaths.js';

/** The queue's entries, and those that it has uploaded since the store opened. */
const initialState = { entriesByKey: {} };

const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    uploadEntriesChanged(state, { payload: entries }) {
      for (const entry of entries) state.entriesByKey[getPhotoKey(entry)] = entry;
    },
  },
  extraReducers: (builder) => builder.addCase(localStoreClosed, () => initialState),
});

export const { uploadEntriesChanged } = photosSlice.actions;
export const photosReducer = photosSlice.reducer;
