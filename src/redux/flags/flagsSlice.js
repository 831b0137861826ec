import { createSlice } from '@reduxjs/toolkit';
import { localStoreClosed, localStoreOpened } from '../localStore/localStoreActions.js';
import { FLAGS_KEY } from '../localStore/storageKeys.js';

/** Small values that stay on this phone, such as `diagramGuideSeen`. Each user has their own. */
const flagsSlice = createSlice({
  name: 'flags',
  initialState: {},
  reducers: {
    flagChanged(state, { payload: { name, value } }) {
      state[name] = value;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(localStoreOpened, (state, { payload }) => payload.flags)
      .addCase(localStoreClosed, () => ({})),
});

export const flagsReducer = flagsSlice.reducer;

export const selectLocalFlag = (state, name) => state.flags[name];

export function setLocalFlag({ name, value }) {
  return (dispatch, getState, { localStores }) => {
    const { storage } = localStores.getOpenStore();
    dispatch(flagsSlice.actions.flagChanged({ name, value }));
    return storage.write(FLAGS_KEY, getState().flags);
  };
}
