import { EMPTY_PANEL } from '@dentwright/domain/estimates/collectionSchemas.js';
import { OVERRIDE_FIELDS } from '@dentwright/domain/panels/overrides.js';
import { filterPatch } from '@dentwright/domain/sync/patch.js';

/** The values of absent fields, for panel entries and other items alike. All the rest are null. */
const EMPTY_VALUES = { ...EMPTY_PANEL, removed: false, crease: false, shared: false };

function readField(item, field) {
  return item?.[field] ?? EMPTY_VALUES[field] ?? null;
}

function invertItemPatch(collectionName, item, itemPatch) {
  // An automatic charge applies while its item is absent, so a first patch can also be a removal.
  if (!item && collectionName !== 'panels') return { removed: !itemPatch.removed };
  return Object.fromEntries(Object.keys(itemPatch).map((field) => [field, readField(item, field)]));
}

/** Returns the patch that restores `estimate` after `patch`, which must hold only collections. */
export function invertPatch(estimate, patch) {
  const inversePatch = {};
  for (const [name, itemPatches] of Object.entries(patch)) {
    inversePatch[name] = {};
    for (const [itemId, itemPatch] of Object.entries(itemPatches)) {
      inversePatch[name][itemId] = invertItemPatch(name, estimate[name]?.[itemId], itemPatch);
    }
  }
  return inversePatch;
}

/** Leaves out each field that has changed since `patch`, so Undo never reverts a later edit. */
export function createUndoPatch(estimate, { patch, inversePatch }) {
  return filterPatch(inversePatch, (path) => {
    const [name, itemId, field] = path.split('/');
    const item = estimate[name]?.[itemId];
    if (!item) return false;
    // An override's price and reason are undone together or not at all.
    const comparedFields = OVERRIDE_FIELDS.includes(field) ? OVERRIDE_FIELDS : [field];
    return comparedFields.every(
      (compared) => readField(item, compared) === readField(patch[name][itemId], compared),
    );
  });
}
