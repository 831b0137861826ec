import { listFairPayHints } from '@dentwright/domain/fairPay/listFairPayHints.js';
import { isListMadeFor, isListSelectableFor } from '@dentwright/domain/priceLists/priceLists.js';
import { createSelector } from '@reduxjs/toolkit';
import { selectEstimate } from '../estimates/selectEstimate.js';
import {
  selectEstimatePriceList,
  selectEstimatePrices,
  selectListsWithPrices,
  selectRiCatalog,
  selectRiRateCents,
} from './priceSelectors.js';

/** The other lists that could price an estimate, each with its `prices`, best suited first. */
export const selectComparableLists = createSelector(
  [
    (state, estimateId) => selectEstimate(state, estimateId)?.workType,
    selectEstimatePriceList,
    selectListsWithPrices,
  ],
  (workType, currentList, priceLists) => {
    const getRank = (priceList) =>
      2 * Number(isListMadeFor(priceList, workType)) +
      Number(priceList.listType === currentList?.listType);
    return priceLists
      .filter(
        (priceList) => priceList.id !== currentList?.id && isListSelectableFor(priceList, workType),
      )
      .sort((left, right) => getRank(right) - getRank(left));
  },
);

export const selectFairPayHints = createSelector(
  [selectEstimate, selectEstimatePrices, selectComparableLists, selectRiCatalog, selectRiRateCents],
  (estimate, prices, otherLists, riCatalog, riRateCents) =>
    listFairPayHints({ estimate, prices, otherLists, riCatalog, riRateCents }),
);
