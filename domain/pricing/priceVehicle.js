import { formatCents } from '../money/formatMoney.js';
import { compareText } from '../text/compareText.js';
import { isVehicleRiItem, listItemsById } from './collectDamage.js';
import { createVehicleLine } from './lines.js';
import { isChargeSelected } from './panelRules.js';
import { priceRiItems } from './riItems.js';
import { stackMarkups } from './stackMarkups.js';

function pricePerCarRate(pricedPanels, prices) {
  const includedPanels = pricedPanels.filter((panel) => panel.summary.included);
  if (includedPanels.length === 0) return [];

  const markupKeys = includedPanels.flatMap((panel) => panel.damage.markupKeys);
  return [
    createVehicleLine('vehicle', 'Dent repair, per vehicle', prices.flatRate.cents),
    ...stackMarkups(prices.flatRate.cents, markupKeys, prices).map(({ markupKey, label, cents }) =>
      createVehicleLine(`vehicle:markup:${markupKey}`, label, cents),
    ),
  ];
}

function priceCharge(estimate, pricedPanels, charge) {
  const panelCount = pricedPanels.filter(({ damage, isBillable, hasPricedRepair }) =>
    hasPricedRepair
      ? isChargeSelected(estimate, damage.panelKey, charge)
      : isBillable && damage.chargeKeys.includes(charge.key),
  ).length;
  if (panelCount === 0) return [];

  const uncappedCents = panelCount * charge.cents;
  const cents = Math.min(uncappedCents, charge.vehicleCapCents ?? Infinity);
  const panels = `${panelCount} ${panelCount === 1 ? 'panel' : 'panels'}`;
  const rate = cents < uncappedCents ? '(vehicle maximum)' : `at ${formatCents(charge.cents)}`;
  return [createVehicleLine(`charge:${charge.key}`, `${charge.name}, ${panels} ${rate}`, cents)];
}

function priceFreeLines(estimate) {
  return listItemsById(estimate.lines)
    .sort((first, second) => compareText(first.addedAt, second.addedAt))
    .map((line) => createVehicleLine(`line:${line.id}`, line.description, line.cents ?? 0));
}

/** Returns the lines that belong to no one panel, except the adjustment. */
export function priceVehicle(estimate, pricedPanels, prices) {
  const vehicleRiItems = listItemsById(estimate.riItems).filter(isVehicleRiItem);
  return [
    ...pricePerCarRate(pricedPanels, prices),
    ...priceRiItems(vehicleRiItems, null),
    ...(prices?.charges ?? []).flatMap((charge) => priceCharge(estimate, pricedPanels, charge)),
    ...priceFreeLines(estimate),
  ];
}
