import { EMPTY_PANEL } from '../estimates/collectionSchemas.js';
import { listItems } from '../sync/patch.js';
import { compareText } from '../text/compareText.js';

const DAMAGE_COLLECTION_NAMES = ['dents', 'markups', 'charges', 'riItems'];

/** Returns the entry of `panelKey` with every absent field at its empty value. */
export function getPanelEntry(estimate, panelKey) {
  return { ...EMPTY_PANEL, ...estimate.panels?.[panelKey] };
}

function listPanelItems(collection, panelKey) {
  return listItems(collection).filter((item) => item.panelKey === panelKey);
}

/** Lists a panel's measured dents in the order in which they were added. */
export function listMeasuredDents(estimate, panelKey) {
  return listPanelItems(estimate.dents, panelKey).sort(
    (first, second) =>
      compareText(first.addedAt, second.addedAt) || compareText(first.id, second.id),
  );
}

/**
 * Returns the patch that empties a panel, or null when it is already empty. Photos stay. Fields
 * that are already empty are left out, so that another phone's unsynced edits of them survive.
 */
export function createClearPanelPatch(estimate, panelKey) {
  const patch = {};

  const entry = getPanelEntry(estimate, panelKey);
  const clearedFields = Object.entries(EMPTY_PANEL).filter(
    ([field, emptyValue]) => entry[field] !== emptyValue,
  );
  if (clearedFields.length > 0) patch.panels = { [panelKey]: Object.fromEntries(clearedFields) };

  for (const name of DAMAGE_COLLECTION_NAMES) {
    const removals = listPanelItems(estimate[name], panelKey).map(({ id }) => [
      id,
      { removed: true },
    ]);
    if (removals.length > 0) patch[name] = Object.fromEntries(removals);
  }

  return Object.keys(patch).length > 0 ? patch : null;
}
