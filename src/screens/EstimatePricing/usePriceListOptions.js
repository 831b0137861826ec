import {
  describePrices,
  isListMadeFor,
  isListSelectableFor,
} from '@dentwright/domain/priceLists/priceLists.js';
import { useSelector } from 'react-redux';
import { selectListsWithPrices } from '../../redux/prices/priceSelectors.js';

/** Options for a picker, best suited first. The selected list is among them even if archived. */
export function usePriceListOptions({ workType, selectedId }) {
  const isOffered = (priceList) =>
    workType ? isListSelectableFor(priceList, workType) : !priceList.archived;
  const getRank = (priceList) => Number(isListMadeFor(priceList, workType));
  return useSelector(selectListsWithPrices)
    .filter((priceList) => priceList.id === selectedId || isOffered(priceList))
    .sort((left, right) => getRank(right) - getRank(left))
    .map((priceList) => ({
      value: priceList.id,
      label: priceList.name,
      description: priceList.archived ? 'Archived' : describePrices(priceList.prices),
      priceList,
    }));
}
