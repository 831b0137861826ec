import {
  buildApprovalPayload,
  buildReopenPayload,
} from '@dentwright/domain/approvals/approvals.js';
import { buildPriceInputsPatch } from '@dentwright/domain/approvals/buildPriceInputsPatch.js';
import { createNotFoundError } from '@dentwright/domain/sync/recordKinds.js';
import { selectPrices } from '../prices/priceSelectors.js';
import { editRecord, loadRecords, runCommand } from '../records/recordThunks.js';

/**
 * Approves `estimate` as the person saw it, even if a sync has changed the record since.
 *
 * @param {object} [details] `party`, `method`, `approverName` and `signature`.
 */
export function approveEstimate(estimate, details) {
  return runCommand({ type: 'approveEstimate', payload: buildApprovalPayload(estimate, details) });
}

export function reopenEstimate(estimate) {
  return runCommand({ type: 'reopenEstimate', payload: buildReopenPayload(estimate) });
}

/** Sets everything that prices an estimate back to `inputs`, those of an approval or a version. */
export function restorePriceInputs({ estimateId, inputs }) {
  return async (dispatch, getState) => {
    const [estimate] = await dispatch(loadRecords({ kind: 'estimate', ids: [estimateId] }));
    if (!estimate) throw createNotFoundError('estimate');
    const prices = selectPrices(getState(), inputs.priceListVersionId);
    const patch = buildPriceInputsPatch(estimate, inputs, prices);
    await dispatch(editRecord({ kind: 'estimate', id: estimateId, patch }));
  };
}
