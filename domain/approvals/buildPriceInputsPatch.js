import { EMPTY_PANEL } from '../estimates/collectionSchemas.js';
import { PRICED_COLLECTIONS } from './approvalInputs.js';

const { note, ...EMPTY_PANEL_INPUTS } = EMPTY_PANEL;

function mapItems(collection, buildItemPatch) {
  return Object.fromEntries(
    Object.entries(collection).map(([id, item]) => [id, buildItemPatch(id, item)]),
  );
}

/**
 * Returns the edit that gives `estimate` the price of `inputs`, a result of `pickApprovalInputs`.
 * Customer, claim, notes and photos stay. `prices` are those of the inputs' list version.
 */
export function buildPriceInputsPatch(estimate, inputs, prices) {
  // An automatic charge applied while it had no item.
  const isAutomatic = ({ chargeKey }) =>
    prices?.charges.some(({ key, automatic }) => key === chargeKey && automatic);
  const patch = {
    workType: inputs.workType,
    bodyStyle: inputs.bodyStyle,
    priceListId: inputs.priceListId ?? null,
    priceListVersionId: inputs.priceListVersionId ?? null,
    adjustmentPct: inputs.adjustmentPct,
    adjustmentCents: inputs.adjustmentCents,
    taxRatePct: inputs.taxRatePct,
  };
  if (estimate.panels) {
    patch.panels = mapItems(estimate.panels, (panelKey) => ({
      ...EMPTY_PANEL_INPUTS,
      ...inputs.panels[panelKey],
    }));
  }
  for (const name of PRICED_COLLECTIONS.filter((collectionName) => estimate[collectionName])) {
    patch[name] = mapItems(estimate[name], (id, item) =>
      inputs[name]?.[id]
        ? { removed: false, ...inputs[name][id] }
        : { removed: !isAutomatic(item) },
    );
  }
  return patch;
}
