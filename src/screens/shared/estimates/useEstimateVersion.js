import { getCurrentVersion } from '@dentwright/domain/approvals/estimateVersion.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectEstimate } from '../../../redux/estimates/selectEstimate.js';
import { selectPricedEstimate } from '../../../redux/prices/priceSelectors.js';

/** Returns `{estimate, version}`, its current `EstimateVersion`. Use it inside `OpenEstimate`. */
export function useEstimateVersion(estimateId) {
  const estimate = useSelector((state) => selectEstimate(state, estimateId));
  const priced = useSelector((state) => selectPricedEstimate(state, estimateId));
  const version = useMemo(() => getCurrentVersion(estimate, priced), [estimate, priced]);
  return { estimate, version };
}
