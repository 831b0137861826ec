import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { selectEstimate } from '../../redux/estimates/selectEstimate.js';
import { selectEstimatePriceList } from '../../redux/prices/priceSelectors.js';
import { usePriceListOptions } from './usePriceListOptions.js';
import { useRepriceEstimate } from './useRepriceEstimate.js';

export function EstimatePriceListRow({ estimateId, editable = true, onSwitched }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const workType = useSelector((state) => selectEstimate(state, estimateId)?.workType);
  const currentList = useSelector((state) => selectEstimatePriceList(state, estimateId));
  const options = usePriceListOptions({ workType, selectedId: currentList?.id });
  const repriceEstimate = useRepriceEstimate(estimateId);

  function switchList(priceListId) {
    if (priceListId === currentList?.id) return;
    const { name, currentVersionId } = options.find(
      (option) => option.value === priceListId,
    ).priceList;
    repriceEstimate({ priceListId, priceListVersionId: currentVersionId }, `Priced with ${name}`);
    onSwitched();
  }

  return (
    <>
      <ListRow
        title="Price list"
        value={currentList?.name ?? 'None'}
        onPress={editable ? () => setIsPickerOpen(true) : undefined}
      />
      <OptionSheet
        visible={isPickerOpen}
        title="Price list"
        options={options}
        value={currentList?.id}
        onSelect={switchList}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
