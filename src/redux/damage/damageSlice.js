import { applyPatch } from '@dentwright/domain/sync/patch.js';
import { createSlice } from '@reduxjs/toolkit';
import { localStoreClosed } from '../localStore/localStoreActions.js';

export const MAX_UNDO_ENTRIES = 100;

const initialState = {
  // What a tap adds. `size` is also the hail keypad's majority size.
  dentTool: { size: 'dime', lengthInches: 1, crease: false },
  // The panel that the hail keypad edits: `{estimateId, panelKey, hasTyped}` or null.
  selection: null,
  // Outlasts `selection`, so that closing the keypad does not reset its size.
  lastKeypadEstimateId: null,
  // Only the most recently edited estimate has a history.
  undoHistory: { estimateId: null, entries: [] },
};

function getLastEntry({ undoHistory }) {
  return undoHistory.entries[undoHistory.entries.length - 1];
}

function closeUndoGroup(state) {
  const lastEntry = getLastEntry(state);
  if (lastEntry) lastEntry.group = null;
}

const damageSlice = createSlice({
  name: 'damage',
  initialState,
  reducers: {
    dentToolChanged(state, { payload: fields }) {
      Object.assign(state.dentTool, fields);
    },

    panelSelected(state, { payload: { estimateId, panelKey, hailSize } }) {
      state.selection = { estimateId, panelKey, hasTyped: false };
      state.lastKeypadEstimateId = estimateId;
      if (hailSize) state.dentTool.size = hailSize;
      closeUndoGroup(state);
    },

    panelDeselected(state) {
      state.selection = null;
    },

    hailCountTyped(state) {
      state.selection.hasTyped = true;
    },

    damageEdited(state, { payload: { estimateId, entry } }) {
      if (state.undoHistory.estimateId !== estimateId) {
        state.undoHistory = { estimateId, entries: [] };
      }
      if (state.selection) state.selection.hasTyped = false;

      const lastEntry = getLastEntry(state);
      if (entry.group && entry.group === lastEntry?.group) {
        lastEntry.patch = applyPatch(lastEntry.patch, entry.patch);
        lastEntry.inversePatch = applyPatch(entry.inversePatch, lastEntry.inversePatch);
        return;
      }
      const { entries } = state.undoHistory;
      entries.push(entry);
      if (entries.length > MAX_UNDO_ENTRIES) entries.shift();
    },

    damageUndone(state, { payload: { entryId } }) {
      state.undoHistory.entries = state.undoHistory.entries.filter(({ id }) => id !== entryId);
      if (state.selection) state.selection.hasTyped = false;
      closeUndoGroup(state);
    },
  },
  extraReducers(builder) {
    builder.addCase(localStoreClosed, () => initialState);
  },
});

export const {
  damageEdited,
  damageUndone,
  dentToolChanged,
  hailCountTyped,
  panelDeselected,
  panelSelected,
} = damageSlice.actions;
export const damageReducer = damageSlice.reducer;
