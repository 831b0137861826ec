import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { selectInitialPricing } from '../../redux/estimates/estimatePatches.js';
import { PriceListField } from '../EstimatePricing/PriceListField.js';
import { setFormValue } from './setFormValue.js';

/** Follows the work type and the customer until a list is chosen. */
export function InitialPriceListField({ form }) {
  const [workType, customerId, priceListId] = useWatch({
    control: form.control,
    name: ['workType', 'customerId', 'priceListId'],
  });
  const effectiveListId = useSelector(
    (state) => selectInitialPricing(state, { workType, customerId, priceListId }).priceListId,
  );
  return (
    <PriceListField
      workType={workType}
      value={effectiveListId}
      onChange={(priceList) => setFormValue(form, 'priceListId', priceList.id)}
    />
  );
}
