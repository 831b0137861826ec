import { isListSelectableFor, LIST_TYPE_LABELS } from '@dentwright/domain/priceLists/priceLists.js';
import { useSelector } from 'react-redux';
import { selectPriceLists } from '../../redux/prices/priceSelectors.js';

/** Options for a picker. The selected list is always among them, even after it was archived. */
export function usePriceListOptions({ workType, selectedId }) {
  const isOffered = (priceList) =>
    workType ? isListSelectableFor(priceList, workType) : !priceList.archived;
  return useSelector(selectPriceLists)
    .filter((priceList) => priceList.id === selectedId || isOffered(priceList))
    .map((priceList) => ({
      value: priceList.id,
      label: priceList.name,
      description: priceList.archived ? 'Archived' : LIST_TYPE_LABELS[priceList.listType],
      priceList,
    }));
}
