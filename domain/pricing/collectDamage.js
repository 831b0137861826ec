import { DENT_SIZES, PANEL_KEYS } from '../panels/panels.js';
import { ALUMINUM_MARKUP_KEY } from '../priceLists/standardMarkups.js';

const EMPTY_PANEL_ENTRY = {
  dime: 0,
  nickel: 0,
  quarter: 0,
  half: 0,
  hailCount: 0,
  hailSize: null,
  aluminum: false,
  oversize: 0,
  riCents: 0,
  notRepairable: false,
  chargeRemoved: false,
  overrideCents: null,
  leftOut: false,
};

/** Sorted by id, because PostgreSQL's jsonb does not preserve the key order of a collection. */
export function listActiveItems(collection = {}) {
  return Object.keys(collection)
    .filter((id) => !collection[id].removed)
    .sort()
    .map((id) => ({ ...collection[id], id }));
}

function countDents(damage) {
  const coinCount = DENT_SIZES.reduce((sum, size) => sum + damage[size], 0);
  // A hail count includes the panel's oversize dents.
  return coinCount + damage.dents.length + Math.max(damage.hailCount, damage.oversize);
}

/**
 * Joins an estimate's sparse collections into one complete object per panel that they mention,
 * in document order: the panel entry's fields plus `panelKey`, `dentCount`, `dents`, `markupKeys`,
 * `chargeKeys` and `riItems`. Shared R&I items belong to the vehicle and are not included.
 */
export function collectDamage(estimate) {
  const damageByPanelKey = {};
  const getDamage = (panelKey) => {
    const entry = estimate.panels?.[panelKey];
    damageByPanelKey[panelKey] ??= {
      ...EMPTY_PANEL_ENTRY,
      ...entry,
      panelKey,
      dents: [],
      markupKeys: entry?.aluminum ? [ALUMINUM_MARKUP_KEY] : [],
      chargeKeys: [],
      riItems: [],
    };
    return damageByPanelKey[panelKey];
  };

  Object.keys(estimate.panels ?? {}).forEach(getDamage);
  for (const dent of listActiveItems(estimate.dents)) getDamage(dent.panelKey).dents.push(dent);
  for (const { panelKey, markupKey } of listActiveItems(estimate.markups)) {
    getDamage(panelKey).markupKeys.push(markupKey);
  }
  for (const { panelKey, chargeKey } of listActiveItems(estimate.charges)) {
    getDamage(panelKey).chargeKeys.push(chargeKey);
  }
  for (const item of listActiveItems(estimate.riItems)) {
    if (!item.shared) getDamage(item.panelKey).riItems.push(item);
  }

  const damages = PANEL_KEYS.map((panelKey) => damageByPanelKey[panelKey]).filter(Boolean);
  for (const damage of damages) damage.dentCount = countDents(damage);
  return damages;
}
