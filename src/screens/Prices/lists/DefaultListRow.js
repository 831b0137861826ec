import { WORK_TYPE_LABELS } from '@dentwright/domain/estimates/workTypes.js';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ListRow } from '../../../components/ListRow.js';
import { OptionSheet } from '../../../components/OptionSheet.js';
import { selectDefaultPricing } from '../../../redux/prices/priceSelectors.js';
import { setDefaultPriceList } from '../../../redux/prices/priceThunks.js';
import { usePriceListOptions } from '../../EstimatePricing/usePriceListOptions.js';
import { showErrorToast } from '../../shared/errors/showErrorToast.js';

export function DefaultListRow({ workType }) {
  const dispatch = useDispatch();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { priceListId } = useSelector((state) => selectDefaultPricing(state, { workType }));
  const options = usePriceListOptions({ workType, selectedId: priceListId });
  const listName = options.find((option) => option.value === priceListId)?.label;

  return (
    <>
      <ListRow
        title={WORK_TYPE_LABELS[workType]}
        label={`Default for ${workType}: ${listName}`}
        value={listName}
        onPress={() => setIsPickerOpen(true)}
      />
      <OptionSheet
        visible={isPickerOpen}
        title={`Default for ${workType} work`}
        options={options}
        value={priceListId}
        onSelect={(id) => dispatch(setDefaultPriceList(workType, id)).catch(showErrorToast)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
