import { estimateKind } from '@dentwright/domain/estimates/estimateKind.js';
import { isBillable } from '@dentwright/domain/invoices/billableEstimates.js';
import { buildInvoicePayload } from '@dentwright/domain/invoices/invoicePayload.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';
import { selectSavedCustomer } from '../customers/selectSavedCustomer.js';
import { selectLocalFlag, setLocalFlag } from '../flags/flagsSlice.js';
import { selectPrices } from '../prices/priceSelectors.js';
import { issueNumber, loadRecords, runCommand } from '../records/recordThunks.js';
import { getBusinessToday } from '../settings/getBusinessToday.js';
import { selectDocumentSettings } from '../settings/settingsSelectors.js';
import { DISMISSED_NOTICES_FLAG } from './invoiceSelectors.js';

/** Resolves with `{invoiceId, number}` for a new invoice. */
export function issueInvoiceIdentity() {
  return async (dispatch, getState, { ids }) => ({
    invoiceId: ids.createId(),
    number: await dispatch(issueNumber('invoice')),
  });
}

/** Resolves with `{estimate, priced}` for each of `estimateIds` that can still be invoiced. */
export function loadBillableEstimates(estimateIds) {
  return async (dispatch, getState) => {
    const estimates = await dispatch(loadRecords({ kind: 'estimate', ids: estimateIds }));
    return estimates
      .filter((estimate) => isBillable(estimateKind.toIndexRow(estimate)))
      .map((estimate) => ({
        estimate,
        priced: priceEstimate(estimate, selectPrices(getState(), estimate.priceListVersionId)),
      }));
  };
}

export function dismissVoidNotice(invoiceId) {
  return (dispatch, getState) => {
    const dismissedIds = selectLocalFlag(getState(), DISMISSED_NOTICES_FLAG) ?? [];
    return dispatch(
      setLocalFlag({ name: DISMISSED_NOTICES_FLAG, value: [...dismissedIds, invoiceId] }),
    );
  };
}

/**
 * Issues an invoice dated today under the next number, and resolves with `{invoiceId, number}`. It
 * takes the options of `buildInvoicePayload`, of which only `estimates` is required.
 */
export function issueInvoice({ estimates, ...options }) {
  return async (dispatch, getState) => {
    const identity = await dispatch(issueInvoiceIdentity());
    const payload = buildInvoicePayload({
      ...identity,
      issueDate: dispatch(getBusinessToday()),
      customer: selectSavedCustomer(getState(), estimates[0]),
      estimates,
      settings: selectDocumentSettings(getState()),
      ...options,
    });
    await dispatch(runCommand({ type: 'issueInvoice', payload }));
    if (options.reissueOfId) await dispatch(dismissVoidNotice(options.reissueOfId));
    return identity;
  };
}
