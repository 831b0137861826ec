import { formatCents } from '../money/formatMoney.js';
import {
  createChargePatch,
  createMarkupPatch,
  listChargeOptions,
  listMarkupOptions,
} from '../pricing/panelRules.js';
import { createRiItemPatch, getRiItemCents, getRiItemId } from '../pricing/riItems.js';
import { listItems } from '../sync/patch.js';

const UNLISTED_AMOUNT = 'Not on this list';

function listMarkupExtras({ estimate, prices, panelKey }) {
  return listMarkupOptions(estimate, prices, panelKey).map(({ key, name, pct, selected }) => ({
    key: `markup:${key}`,
    name,
    description: null,
    amount: pct === null ? UNLISTED_AMOUNT : `+${pct}%`,
    selected,
    togglePatch: createMarkupPatch({ panelKey, markupKey: key, selected: !selected }),
  }));
}

function listChargeExtras({ estimate, prices, panelKey }) {
  return listChargeOptions(estimate, prices, panelKey).map(
    ({ key, name, cents, vehicleCapCents, selected }) => ({
      key: `charge:${key}`,
      name,
      description:
        vehicleCapCents == null ? null : `Up to ${formatCents(vehicleCapCents)} a vehicle`,
      amount: cents === null ? UNLISTED_AMOUNT : formatCents(cents),
      selected,
      togglePatch: createChargePatch({ panelKey, chargeKey: key, selected: !selected }),
    }),
  );
}

function createRiExtra({ id, item, selected }) {
  const notes = [
    item.flatCents == null && `${item.hours} h at ${formatCents(item.rateCents ?? 0)}`,
    item.shared && 'Once per vehicle',
  ];
  return {
    key: `ri:${id}`,
    name: item.name,
    description: notes.filter(Boolean).join(' · '),
    amount: formatCents(getRiItemCents(item)),
    selected,
    togglePatch: { riItems: { [id]: selected ? { removed: true } : item } },
  };
}

/** A billed item shows the values copied onto the estimate, even if the catalog has since lost it. */
function listRiExtras({ estimate, panelKey, riCatalog, riRateCents }) {
  const extrasById = new Map();
  for (const catalogItem of riCatalog.filter((item) => item.panelKeys.includes(panelKey))) {
    const id = getRiItemId(catalogItem, panelKey);
    const item = createRiItemPatch({ catalogItem, panelKey, rateCents: riRateCents }).riItems[id];
    extrasById.set(id, createRiExtra({ id, item, selected: false }));
  }
  for (const { id, ...item } of listItems(estimate.riItems)) {
    if (item.panelKey === panelKey || extrasById.has(id)) {
      extrasById.set(id, createRiExtra({ id, item, selected: true }));
    }
  }
  return [...extrasById.values()];
}

/**
 * Lists what can be added to a panel besides its own fields, given `{estimate, prices, panelKey,
 * riCatalog, riRateCents}`. An option is `{key, name, description, amount, selected, togglePatch}`.
 */
export function listExtraGroups(context) {
  return [
    { title: 'Markups', options: listMarkupExtras(context) },
    { title: 'R&I items', options: listRiExtras(context) },
    { title: 'Charges', options: listChargeExtras(context) },
  ];
}
