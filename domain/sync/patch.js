/** Properties that hold items keyed by id. They merge per item field; all others replace whole. */
const COLLECTION_NAMES = new Set([
  'approvals',
  'billings',
  'charges',
  'dents',
  'dismissedHints',
  'history',
  'ledger',
  'lines',
  'markups',
  'panels',
  'photos',
  'postings',
  'riItems',
]);

export function isCollectionName(name) {
  return COLLECTION_NAMES.has(name);
}

function patchItems(items, itemPatches) {
  const patchedItems = Object.assign({}, items);
  for (const [itemId, itemPatch] of Object.entries(itemPatches)) {
    patchedItems[itemId] = Object.assign({}, items[itemId], itemPatch);
  }
  return patchedItems;
}

/**
 * Returns a new record, which may share objects with both arguments. Untouched items keep their
 * identity, so their components do not render.
 */
export function applyPatch(record, patch) {
  // Records have many shapes, and on those V8 runs Object.assign about twice as fast as a spread.
  const patched = Object.assign({}, record, patch);
  for (const name of Object.keys(patch).filter(isCollectionName)) {
    if (record?.[name]) patched[name] = patchItems(record[name], patch[name]);
  }
  return patched;
}

/** Returns the fields of `patch` whose path (`make`, `panels/hood/dime`) passes `isIncluded`. */
export function filterPatch(patch, isIncluded) {
  const filtered = {};
  for (const [name, value] of Object.entries(patch)) {
    if (!isCollectionName(name)) {
      if (isIncluded(name)) filtered[name] = value;
      continue;
    }
    for (const [itemId, itemPatch] of Object.entries(value)) {
      const fields = Object.entries(itemPatch).filter(([field]) =>
        isIncluded(`${name}/${itemId}/${field}`),
      );
      if (fields.length === 0) continue;
      filtered[name] ??= {};
      filtered[name][itemId] = Object.fromEntries(fields);
    }
  }
  return filtered;
}

/** Lists the path of every field that `patch` sets. */
export function listPatchPaths(patch) {
  return Object.entries(patch).flatMap(([name, value]) => {
    if (!isCollectionName(name)) return name;
    return Object.entries(value).flatMap(([itemId, itemPatch]) =>
      Object.keys(itemPatch).map((field) => `${name}/${itemId}/${field}`),
    );
  });
}

/** Lists the items of a collection that are not removed, each with its `id`, in no fixed order. */
export function listItems(collection) {
  return Object.entries(collection ?? {})
    .filter(([, item]) => !item.removed)
    .map(([id, item]) => ({ ...item, id }));
}

/** Applies one effect. `record` is missing when the effect creates it. */
export function applyEffect(record, { kind, id, patch }, updatedAt) {
  const patched = applyPatch(record ?? { kind, id, createdAt: updatedAt }, patch);
  patched.updatedAt = record && record.updatedAt > updatedAt ? record.updatedAt : updatedAt;
  return patched;
}
