import { useDispatch, useSelector } from 'react-redux';
import { showUndoToast } from '../../components/toast/showToast.js';
import { selectEstimate } from '../../redux/estimates/selectEstimate.js';
import { setEstimatePricing } from '../../redux/prices/priceThunks.js';
import { withErrorToast } from '../shared/errors/withErrorToast.js';

/** No picker offers an old version, so Undo is the only way back to the previous prices. */
export function useRepriceEstimate(estimateId) {
  const dispatch = useDispatch();
  const estimate = useSelector((state) => selectEstimate(state, estimateId));

  const setPricing = withErrorToast((pricing) => dispatch(setEstimatePricing(estimateId, pricing)));

  return async function repriceEstimate(pricing, message) {
    const { priceListId = null, priceListVersionId = null } = estimate;
    if (await setPricing(pricing)) {
      showUndoToast(message, () => setPricing({ priceListId, priceListVersionId }));
    }
  };
}
