import { isCollectionName } from '../sync/patch.js';
import { MAX_COLLECTION_ITEMS } from '../validation/limits.js';

/** The fields without which a collection item has no meaning. */
const REQUIRED_ITEM_FIELDS = {
  markups: ['panelKey', 'markupKey'],
  charges: ['panelKey', 'chargeKey'],
  dents: ['panelKey', 'lengthInches'],
  riItems: ['name'],
  lines: ['description', 'cents'],
  photos: ['takenAt'],
};

/**
 * Checks the collections and items of `estimate` that `patch` names, which are all of them by
 * default. Returns the `{path, message}` of the first that is too long or incomplete, or null.
 */
export function findCollectionIssue(estimate, patch = estimate) {
  for (const name of Object.keys(patch).filter(isCollectionName)) {
    if (Object.keys(estimate[name]).length > MAX_COLLECTION_ITEMS) {
      return { path: [name], message: `An estimate holds up to ${MAX_COLLECTION_ITEMS} of these` };
    }
    for (const itemId of Object.keys(patch[name])) {
      const item = estimate[name][itemId];
      const missingField = REQUIRED_ITEM_FIELDS[name]?.find((field) => item[field] == null);
      if (missingField && !item.removed) {
        return { path: [name, itemId, missingField], message: 'Required' };
      }
    }
  }
  return null;
}
