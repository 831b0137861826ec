import { listFairPayHints } from '@dentwright/domain/fairPay/listFairPayHints.js';
import { isListMadeFor, isListSelectableFor } from '@dentwright/domain/priceLists/priceLists.js';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecord, selectResidentRecords } from '../records/recordSelectors.js';
import {
  selectEstimatePriceList,
  selectEstimatePrices,
  selectPriceLists,
  selectRiCatalog,
  selectRiRateCents,
} from './priceSelectors.js';

const selectEstimate = (state, estimateId) => selectRecord(state, 'estimate', estimateId);

/** The other lists that could price an estimate, each with its `prices`, best suited first. */
export const selectComparableLists = createSelector(
  [
    (state, estimateId) => selectEstimate(state, estimateId)?.workType,
    selectEstimatePriceList,
    selectPriceLists,
    (state) => selectResidentRecords(state, 'priceListVersion'),
  ],
  (workType, currentList, priceLists, versions) =>
    priceLists
      .filter((priceList) => priceList !== currentList && isListSelectableFor(priceList, workType))
      .map((priceList) => ({
        ...priceList,
        prices: versions.find((version) => version.id === priceList.currentVersionId)?.prices,
      }))
      .filter((priceList) => priceList.prices)
      .sort(
        (left, right) =>
          Number(isListMadeFor(right, workType)) - Number(isListMadeFor(left, workType)),
      ),
);

export const selectFairPayHints = createSelector(
  [selectEstimate, selectEstimatePrices, selectComparableLists, selectRiCatalog, selectRiRateCents],
  (estimate, prices, otherLists, riCatalog, riRateCents) =>
    listFairPayHints({ estimate, prices, otherLists, riCatalog, riRateCents }),
);
