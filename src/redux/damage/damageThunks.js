import { createClearPanelPatch, getPanelEntry } from '@dentwright/domain/panels/panelEntries.js';
import { MAX_DENT_COUNT } from '@dentwright/domain/validation/limits.js';
import { ChangeRefusedError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { editEstimate } from '../estimates/editEstimate.js';
import { selectEstimate } from '../estimates/selectEstimate.js';
import { selectEffectivePricing } from '../prices/priceSelectors.js';
import { getCorrectedTime } from '../records/recordThunks.js';
import { selectDentTool, selectUndoEntries } from './damageSelectors.js';
import { damageEdited, damageUndone } from './damageSlice.js';
import { createUndoPatch, invertPatch } from './undoPatches.js';

/**
 * Every edit of damage goes through here. It pins the estimate to the prices that the user is
 * seeing, and records the edit for Undo. Consecutive edits with the same `undoGroup`, such as the
 * keystrokes in one field, are undone together. Redux is updated before this returns; the promise
 * settles as editRecord's does.
 */
export function editDamage({ estimateId, patch, undoGroup = null, undoEntryId }) {
  return (dispatch, getState, { ids }) => {
    const estimate = selectEstimate(getState(), estimateId);
    const pricing = selectEffectivePricing(getState(), estimate);
    const isPinned = pricing.priceListVersionId === estimate.priceListVersionId;
    const saved = dispatch(editEstimate(estimateId, isPinned ? patch : { ...pricing, ...patch }));

    const wasApplied = selectEstimate(getState(), estimateId) !== estimate;
    if (wasApplied) {
      const id = undoEntryId ?? ids.createId();
      const entry = { id, group: undoGroup, patch, inversePatch: invertPatch(estimate, patch) };
      dispatch(damageEdited({ estimateId, entry }));
    }
    return saved;
  };
}

export function editPanel({ estimateId, panelKey, fields, undoGroup }) {
  return editDamage({ estimateId, patch: { panels: { [panelKey]: fields } }, undoGroup });
}

/** A note is not recorded for Undo, which would discard typed text without showing it. */
export function editPanelNote({ estimateId, panelKey, note }) {
  return editEstimate(estimateId, { panels: { [panelKey]: { note } } });
}

/** Reads the count from the store rather than from a render, so that fast taps all count. */
export function addCoinDent({ estimateId, panelKey }) {
  return async (dispatch, getState) => {
    const { size } = selectDentTool(getState());
    const count = getPanelEntry(selectEstimate(getState(), estimateId), panelKey)[size];
    if (count >= MAX_DENT_COUNT) {
      throw new ChangeRefusedError(
        'invalid_input',
        `A panel holds up to ${MAX_DENT_COUNT} dents of one size`,
      );
    }
    await dispatch(editPanel({ estimateId, panelKey, fields: { [size]: count + 1 } }));
  };
}

export function addMeasuredDent({ estimateId, panelKey, lengthInches, crease }) {
  return (dispatch, _getState, { ids }) => {
    const dent = { panelKey, lengthInches, crease, addedAt: dispatch(getCorrectedTime()) };
    return dispatch(editDamage({ estimateId, patch: { dents: { [ids.createId()]: dent } } }));
  };
}

/** Resolves to the id of the undo entry, or to null when the panel was already empty. */
export function clearPanel({ estimateId, panelKey }) {
  return async (dispatch, getState, { ids }) => {
    const patch = createClearPanelPatch(selectEstimate(getState(), estimateId), panelKey);
    if (!patch) return null;
    const undoEntryId = ids.createId();
    await dispatch(editDamage({ estimateId, patch, undoEntryId }));
    return undoEntryId;
  };
}

/**
 * Undoes the entry `entryId`, or the latest one. It bypasses editDamage, so that restoring the only
 * damaged panel does not move the estimate to newer prices.
 */
export function undoDamage({ estimateId, entryId }) {
  return async (dispatch, getState) => {
    const entries = selectUndoEntries(getState(), estimateId);
    const entry = entryId ? entries.find(({ id }) => id === entryId) : entries[entries.length - 1];
    const estimate = selectEstimate(getState(), estimateId);
    if (!entry || !estimate) return;

    dispatch(damageUndone({ entryId: entry.id }));
    const patch = createUndoPatch(estimate, entry);
    if (Object.keys(patch).length === 0) return;
    await dispatch(editEstimate(estimateId, patch));
  };
}
