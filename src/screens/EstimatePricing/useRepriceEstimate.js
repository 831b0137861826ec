import { useDispatch, useSelector } from 'react-redux';
import { showUndoToast } from '../../components/toast/showToast.js';
import { invertPatch } from '../../redux/damage/undoPatches.js';
import { selectEstimate } from '../../redux/estimates/selectEstimate.js';
import { setEstimatePricing } from '../../redux/prices/priceThunks.js';
import { withErrorToast } from '../shared/errors/withErrorToast.js';

/** No picker offers an old version, so Undo is the only way back to the previous prices. */
export function useRepriceEstimate(estimateId) {
  const dispatch = useDispatch();
  const estimate = useSelector((state) => selectEstimate(state, estimateId));

  const setPricing = withErrorToast((pricing, damagePatch) =>
    dispatch(setEstimatePricing(estimateId, pricing, damagePatch)),
  );

  return async function repriceEstimate(pricing, message, damagePatch = {}) {
    const { priceListId = null, priceListVersionId = null } = estimate;
    const inversePatch = invertPatch(estimate, damagePatch);
    if (await setPricing(pricing, damagePatch)) {
      showUndoToast(message, () => setPricing({ priceListId, priceListVersionId }, inversePatch));
    }
  };
}
