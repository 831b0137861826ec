import { getRuleNameFromKey } from '../priceLists/ruleKeys.js';
import { ALUMINUM_MARKUP_KEY, LARGE_ROOF_MARKUP_KEY } from '../priceLists/standardMarkups.js';
import { listItemsById } from './collectDamage.js';

/** An automatic charge applies until it is removed from a panel; any other, once it is added. */
export function isChargeSelected(estimate, panelKey, charge) {
  const item = estimate.charges?.[`${panelKey}:${charge.key}`];
  return item ? !item.removed : charge.automatic;
}

export function createMarkupPatch({ panelKey, markupKey, selected }) {
  return { markups: { [`${panelKey}:${markupKey}`]: { panelKey, markupKey, removed: !selected } } };
}

export function createChargePatch({ panelKey, chargeKey, selected }) {
  return { charges: { [`${panelKey}:${chargeKey}`]: { panelKey, chargeKey, removed: !selected } } };
}

function listSelectedKeys(collection, panelKey, keyField) {
  return listItemsById(collection)
    .filter((item) => item.panelKey === panelKey)
    .map((item) => item[keyField]);
}

function listUndefinedRules(selectedKeys, rules) {
  return selectedKeys
    .filter((key) => !rules.some((rule) => rule.key === key))
    .map((key) => ({ key, name: getRuleNameFromKey(key), selected: true }));
}

/**
 * Returns `{key, name, pct, selected}` for each markup that a panel offers besides aluminum. A
 * selected markup that the list does not define has a null `pct`, so that it can be switched off.
 */
export function listMarkupOptions(estimate, prices, panelKey) {
  const markups = prices?.markups ?? [];
  const selectedKeys = listSelectedKeys(estimate.markups, panelKey, 'markupKey');
  const isOffered = ({ key }) =>
    key !== ALUMINUM_MARKUP_KEY && (key !== LARGE_ROOF_MARKUP_KEY || panelKey === 'roof');
  return [
    ...markups
      .map((markup) => ({ ...markup, selected: selectedKeys.includes(markup.key) }))
      .filter((option) => option.selected || isOffered(option)),
    ...listUndefinedRules(selectedKeys, markups).map((rule) => ({ ...rule, pct: null })),
  ];
}

/** Returns the list's charges with `selected`. One that the list does not define has null `cents`. */
export function listChargeOptions(estimate, prices, panelKey) {
  const charges = prices?.charges ?? [];
  const selectedKeys = listSelectedKeys(estimate.charges, panelKey, 'chargeKey');
  return [
    ...charges.map((charge) => ({
      ...charge,
      selected: isChargeSelected(estimate, panelKey, charge),
    })),
    ...listUndefinedRules(selectedKeys, charges).map((rule) => ({ ...rule, cents: null })),
  ];
}
