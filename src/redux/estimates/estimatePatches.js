import { createClearPanelPatch } from '@dentwright/domain/panels/panelEntries.js';
import { listPanelKeys } from '@dentwright/domain/panels/panels.js';
import { isListMadeFor, isListSelectableFor } from '@dentwright/domain/priceLists/priceLists.js';
import { hasDamage } from '@dentwright/domain/pricing/hasDamage.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';
import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { applyPatch, listItems } from '@dentwright/domain/sync/patch.js';
import { pickFields } from '@dentwright/domain/sync/pickFields.js';
import { selectDefaultPricing, selectPriceList, selectPrices } from '../prices/priceSelectors.js';
import { selectRecord } from '../records/recordSelectors.js';

function selectDefaultTaxRate(state, customerId) {
  if (customerId && selectRecord(state, 'customer', customerId)?.taxExempt) return 0;
  return selectRecord(state, 'settings', SETTINGS_ID)?.taxRatePct ?? 0;
}

/** The list `priceListId` if it can price `workType`, and otherwise the default list. */
export function selectInitialPricing(state, { workType, customerId, priceListId }) {
  const chosenList = priceListId && selectPriceList(state, priceListId);
  return chosenList && isListSelectableFor(chosenList, workType)
    ? { workType, priceListId, priceListVersionId: chosenList.currentVersionId }
    : selectDefaultPricing(state, { workType, customerId });
}

/** Adds the price list and the tax rate to the non-empty `fields` of a new estimate. */
export function selectCreationPatch(state, fields) {
  return {
    ...pickFields(fields, Object.keys(fields)),
    ...selectInitialPricing(state, fields),
    taxRatePct: selectDefaultTaxRate(state, fields.customerId),
  };
}

/** A list that was picked in place of the default stays, if it also suits `workType`. */
function selectRetainedListId(state, estimate, workType) {
  const priceList = selectPriceList(state, estimate.priceListId);
  if (!priceList || priceList.builtIn || !isListMadeFor(priceList, workType)) return null;
  return priceList.id === selectDefaultPricing(state, estimate).priceListId ? null : priceList.id;
}

/** Returns the pricing that follows from the changed `fields`, or `{}` if the list stays. */
export function selectPricingPatch(state, estimate, fields) {
  // Another customer alone never reprices damage that is already entered.
  const needsNewPricing =
    fields.priceListId || fields.workType || ('customerId' in fields && !hasDamage(estimate));
  if (!needsNewPricing) return {};
  const { workType, customerId } = { ...estimate, ...fields };
  const priceListId = fields.priceListId ?? selectRetainedListId(state, estimate, workType);
  const pricing = selectInitialPricing(state, { workType, customerId, priceListId });
  return pricing.priceListId === estimate.priceListId ? {} : pricing;
}

function selectTaxPatch(state, estimate, fields) {
  if (!('customerId' in fields) || estimate.status !== 'draft') return {};
  const taxRatePct = selectDefaultTaxRate(state, fields.customerId);
  // A rate set on the estimate stays unless exactly one of the two customers is exempt.
  return taxRatePct === selectDefaultTaxRate(state, estimate.customerId) ? {} : { taxRatePct };
}

function createRemovePanelPatch(estimate, panelKey) {
  const damagePatch = createClearPanelPatch(estimate, panelKey);
  const photoRemovals = listItems(estimate.photos)
    .filter((photo) => photo.panelKey === panelKey)
    .map(({ id }) => [id, { removed: true }]);
  if (photoRemovals.length === 0) return damagePatch;
  return { ...damagePatch, photos: Object.fromEntries(photoRemovals) };
}

/** Lists the panels that hold something and that `fields.bodyStyle` does not have. */
function listRemovedPanelKeys(estimate, fields) {
  const remainingKeys = listPanelKeys(fields.bodyStyle ?? estimate.bodyStyle);
  return listPanelKeys(estimate.bodyStyle).filter(
    (panelKey) => !remainingKeys.includes(panelKey) && createRemovePanelPatch(estimate, panelKey),
  );
}

/** Adds to the changed `fields` of `estimate` the price list, tax rate and removals that follow. */
export function selectUpdatePatch(state, estimate, fields) {
  const removalPatch = listRemovedPanelKeys(estimate, fields).reduce(
    (patch, panelKey) => applyPatch(patch, createRemovePanelPatch(estimate, panelKey)),
    {},
  );
  const { priceListId, ...otherFields } = fields;
  return {
    ...otherFields,
    ...selectPricingPatch(state, estimate, fields),
    ...selectTaxPatch(state, estimate, fields),
    ...removalPatch,
  };
}

/** Describes how saving `fields` would remove or reprice damage. Null if it would do neither. */
export function selectUpdateImpact(state, estimate, fields) {
  const removedPanelKeys = listRemovedPanelKeys(estimate, fields);
  const patch = selectUpdatePatch(state, estimate, fields);
  const isRepriced = 'workType' in patch && hasDamage(estimate);
  if (removedPanelKeys.length === 0 && !isRepriced) return null;

  const updated = applyPatch(estimate, patch);
  const prices = selectPrices(state, updated.priceListVersionId);
  const { totalCents, unpricedCount } = priceEstimate(updated, prices);
  const isSamePrice = totalCents === estimate.total && unpricedCount === estimate.unpricedCount;
  if (removedPanelKeys.length === 0 && isSamePrice) return null;
  return { removedPanelKeys, previousTotalCents: estimate.total, totalCents, unpricedCount };
}
