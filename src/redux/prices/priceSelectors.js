import { WORK_TYPES } from '@dentwright/domain/estimates/workTypes.js';
import { findBuiltInMatrix, findDefaultList } from '@dentwright/domain/priceLists/priceLists.js';
import { STARTER_RI_RATE_CENTS } from '@dentwright/domain/priceLists/starterRiCatalog.js';
import { hasDamage } from '@dentwright/domain/pricing/hasDamage.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';
import { compareNames } from '@dentwright/domain/text/collation.js';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { selectEstimate } from '../estimates/selectEstimate.js';
import { selectRecord, selectResidentRecords } from '../records/recordSelectors.js';
import { selectSettings } from '../settings/settingsSelectors.js';

// Equal values give one object, so that a component that selects pricing does not render per tap.
const createPricing = weakMapMemoize((workType, priceListId, priceListVersionId) => ({
  workType,
  priceListId,
  priceListVersionId,
}));
const hasDamageMemoized = weakMapMemoize(hasDamage);
const priceEstimateMemoized = weakMapMemoize(priceEstimate);

const isDraft = (estimate) => estimate.status === 'draft';

/** Every list, archived ones included: the built-in matrices first, then by name. */
export const selectPriceLists = createSelector(
  [(state) => selectResidentRecords(state, 'priceList')],
  (priceLists) =>
    [...priceLists].sort(
      (left, right) => Number(!left.builtIn) - Number(!right.builtIn) || compareNames(left, right),
    ),
);

export function selectPriceList(state, priceListId) {
  return selectRecord(state, 'priceList', priceListId);
}

export function selectPrices(state, versionId) {
  return selectRecord(state, 'priceListVersion', versionId)?.prices;
}

/** Every list whose current version has been downloaded, joined with that version's `prices`. */
export const selectListsWithPrices = createSelector(
  [selectPriceLists, (state) => selectResidentRecords(state, 'priceListVersion')],
  (priceLists, versions) => {
    const pricesByVersionId = new Map(versions.map((version) => [version.id, version.prices]));
    return priceLists
      .map((priceList) => ({
        ...priceList,
        prices: pricesByVersionId.get(priceList.currentVersionId),
      }))
      .filter((priceList) => priceList.prices);
  },
);

export function selectListWithPrices(state, priceListId) {
  return selectListsWithPrices(state).find((priceList) => priceList.id === priceListId);
}

/** The built-in matrices in the order of WORK_TYPES, or null until all have been downloaded. */
export const selectBuiltInMatrices = createSelector([selectListsWithPrices], (priceLists) => {
  const matrices = WORK_TYPES.map((workType) => findBuiltInMatrix(priceLists, workType));
  return matrices.every(Boolean) ? matrices : null;
});

export function selectDefaultPricing(state, { workType, customerId }) {
  const priceList = findDefaultList({
    priceLists: selectPriceLists(state),
    settings: selectSettings(state),
    workType,
    customer: customerId ? selectRecord(state, 'customer', customerId) : undefined,
  });
  return createPricing(workType, priceList?.id ?? null, priceList?.currentVersionId ?? null);
}

/** A draft follows its list's newest version until its first damage, and then keeps its own. */
export function selectEffectivePricing(state, estimate) {
  const { workType, priceListId = null, priceListVersionId = null } = estimate;
  if (!isDraft(estimate) || hasDamageMemoized(estimate)) {
    return createPricing(workType, priceListId, priceListVersionId);
  }
  const priceList = selectPriceList(state, priceListId);
  return priceList
    ? createPricing(workType, priceList.id, priceList.currentVersionId)
    : selectDefaultPricing(state, estimate);
}

export function selectEstimatePriceList(state, estimateId) {
  const estimate = selectEstimate(state, estimateId);
  if (!estimate) return undefined;
  return selectPriceList(state, selectEffectivePricing(state, estimate).priceListId);
}

export function selectEstimatePrices(state, estimateId) {
  const estimate = selectEstimate(state, estimateId);
  if (!estimate) return undefined;
  return selectPrices(state, selectEffectivePricing(state, estimate).priceListVersionId);
}

/** Returns priceEstimate's result for an open estimate, or undefined while it is not loaded. */
export function selectPricedEstimate(state, estimateId) {
  const estimate = selectEstimate(state, estimateId);
  if (!estimate) return undefined;
  return priceEstimateMemoized(estimate, selectEstimatePrices(state, estimateId));
}

/** Returns the pricing that "Update to current prices" would set, or null when there is none. */
export function selectPricingUpdate(state, estimateId) {
  const estimate = selectEstimate(state, estimateId);
  if (!estimate || !isDraft(estimate)) return null;

  const priceList = selectPriceList(state, estimate.priceListId);
  const currentPricing = priceList
    ? createPricing(estimate.workType, priceList.id, priceList.currentVersionId)
    : selectDefaultPricing(state, estimate);
  const { priceListVersionId } = currentPricing;
  const effectiveVersionId = selectEffectivePricing(state, estimate).priceListVersionId;
  const isAvailable = Boolean(selectPrices(state, priceListVersionId));
  return isAvailable && priceListVersionId !== effectiveVersionId ? currentPricing : null;
}

export const selectRiCatalog = createSelector(
  [(state) => selectResidentRecords(state, 'riCatalogItem')],
  (items) => items.filter((item) => !item.removed).sort(compareNames),
);

export function selectRiRateCents(state) {
  return selectSettings(state)?.riRateCents ?? STARTER_RI_RATE_CENTS;
}
