import { formatCents } from '../money/formatMoney.js';
import { divideRoundingHalfUp } from '../money/roundHalfUp.js';
import { compareText } from '../text/compareText.js';

/** Returns `flatCents` when set, else `hours × rateCents`. `hours` has at most two decimals. */
export function getRiItemCents({ flatCents, hours, rateCents }) {
  if (flatCents != null) return flatCents;
  const hundredthsOfHours = BigInt(Math.round((hours ?? 0) * 100));
  return divideRoundingHalfUp(hundredthsOfHours * BigInt(rateCents ?? 0), 100n);
}

/** A shared item has one id on every panel, so two panels or two phones cannot bill it twice. */
export function getRiItemId(catalogItem, panelKey) {
  return catalogItem.shared ? catalogItem.id : `${catalogItem.id}:${panelKey}`;
}

/** Copies the catalog's values, so that a later catalog edit does not reprice the estimate. */
export function createRiItemPatch({ catalogItem, panelKey, rateCents }) {
  const isFlat = catalogItem.flatCents != null;
  const item = {
    panelKey,
    catalogItemId: catalogItem.id,
    name: catalogItem.name,
    hours: isFlat ? null : catalogItem.hours,
    rateCents: isFlat ? null : rateCents,
    flatCents: isFlat ? catalogItem.flatCents : null,
    shared: Boolean(catalogItem.shared),
    removed: false,
  };
  return { riItems: { [getRiItemId(catalogItem, panelKey)]: item } };
}

function describeRiItem({ name, flatCents, hours, rateCents }) {
  return flatCents == null
    ? `R&I ${name}, ${hours ?? 0} h at ${formatCents(rateCents ?? 0)}`
    : `R&I ${name}`;
}

export function priceRiItems(items, panelKey) {
  return [...items]
    .sort((first, second) => compareText(first.name, second.name))
    .map((item) => ({
      key: `ri:${item.id}`,
      panelKey,
      label: describeRiItem(item),
      cents: getRiItemCents(item),
    }));
}
