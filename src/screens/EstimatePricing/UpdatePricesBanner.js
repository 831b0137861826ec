import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';
import { getTotalWithTaxCents } from '@dentwright/domain/pricing/totalWithTax.js';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { selectEstimate } from '../../redux/estimates/selectEstimate.js';
import {
  selectPricedEstimate,
  selectPrices,
  selectPricingUpdate,
} from '../../redux/prices/priceSelectors.js';
import { useRepriceEstimate } from './useRepriceEstimate.js';

/** Shows only on a draft whose list has a newer version. */
export function UpdatePricesBanner({ estimateId }) {
  const estimate = useSelector((state) => selectEstimate(state, estimateId));
  const pricedEstimate = useSelector((state) => selectPricedEstimate(state, estimateId));
  const pricingUpdate = useSelector((state) => selectPricingUpdate(state, estimateId));
  const currentPrices = useSelector((state) =>
    selectPrices(state, pricingUpdate?.priceListVersionId),
  );
  const repriceEstimate = useRepriceEstimate(estimateId);
  if (!pricingUpdate) return null;

  const totalCents = getTotalWithTaxCents(priceEstimate(estimate, currentPrices));
  const outcome = totalCents === getTotalWithTaxCents(pricedEstimate) ? 'stays' : 'would be';
  return (
    <Banner
      title="This draft uses older prices"
      message={`At current prices the total ${outcome} ${formatCents(totalCents)}.`}
      actionLabel="Update to current prices"
      onAction={() => repriceEstimate(pricingUpdate, 'Prices updated')}
    />
  );
}
