import { EMPTY_PANEL } from '../estimates/collectionSchemas.js';
import { DENT_SIZES, PANEL_KEYS } from '../panels/panels.js';
import { ALUMINUM_MARKUP_KEY } from '../priceLists/standardMarkups.js';
import { listItems } from '../sync/patch.js';
import { compareText } from '../text/compareText.js';

// It has every field, because copying an object is much faster than adding fields to the copy.
const EMPTY_DAMAGE = {
  panelKey: null,
  dentCount: 0,
  dents: [],
  markupKeys: [],
  chargeKeys: [],
  riItems: [],
  ...EMPTY_PANEL,
};

/** Two devices can add the same items in different orders, and must list the same lines. */
export function listItemsById(collection) {
  if (!collection) return [];
  return listItems(collection).sort((first, second) => compareText(first.id, second.id));
}

export function isVehicleRiItem({ shared, panelKey }) {
  return Boolean(shared) || !panelKey;
}

function countDents(damage) {
  const coinCount = DENT_SIZES.reduce((sum, size) => sum + damage[size], 0);
  // A hail count includes the panel's oversize dents.
  return coinCount + damage.dents.length + Math.max(damage.hailCount, damage.oversize);
}

function createDamage(panelKey, entry) {
  const markupKeys = entry?.aluminum ? [ALUMINUM_MARKUP_KEY] : [];
  const damage = { ...EMPTY_DAMAGE, panelKey, dents: [], markupKeys, chargeKeys: [], riItems: [] };
  return Object.assign(damage, entry);
}

/**
 * Joins an estimate's sparse collections into one complete object per panel that they mention,
 * in document order: the panel entry's fields plus `panelKey`, `dentCount`, `dents`, `markupKeys`,
 * `chargeKeys` and `riItems`. Shared R&I items belong to the vehicle and are not included.
 */
export function collectDamage(estimate) {
  const damageByPanelKey = {};
  const getDamage = (panelKey) => {
    damageByPanelKey[panelKey] ??= createDamage(panelKey, estimate.panels?.[panelKey]);
    return damageByPanelKey[panelKey];
  };

  Object.keys(estimate.panels ?? {}).forEach(getDamage);
  for (const dent of listItemsById(estimate.dents)) getDamage(dent.panelKey).dents.push(dent);
  for (const { panelKey, markupKey } of listItemsById(estimate.markups)) {
    getDamage(panelKey).markupKeys.push(markupKey);
  }
  for (const { panelKey, chargeKey } of listItemsById(estimate.charges)) {
    getDamage(panelKey).chargeKeys.push(chargeKey);
  }
  for (const item of listItemsById(estimate.riItems)) {
    if (!isVehicleRiItem(item)) getDamage(item.panelKey).riItems.push(item);
  }

  const damages = PANEL_KEYS.map((panelKey) => damageByPanelKey[panelKey]).filter(Boolean);
  for (const damage of damages) damage.dentCount = countDents(damage);
  return damages;
}
