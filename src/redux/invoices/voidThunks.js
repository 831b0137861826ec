import { listActiveBillings } from '@dentwright/domain/invoices/billings.js';
import { buildVoidAndReissuePayload } from '@dentwright/domain/invoices/voidPayload.js';
import { createNotFoundError } from '@dentwright/domain/sync/recordKinds.js';
import { selectSavedCustomer } from '../customers/selectSavedCustomer.js';
import { loadRecords, runCommand } from '../records/recordThunks.js';
import { getBusinessToday } from '../settings/getBusinessToday.js';
import { selectDocumentSettings } from '../settings/settingsSelectors.js';
import { issueInvoiceIdentity } from './invoiceThunks.js';

/** Rejects if a record is missing, since a reissue would silently leave its vehicle off. */
function loadRequiredRecords(kind, ids) {
  return async (dispatch) => {
    const records = await dispatch(loadRecords({ kind, ids }));
    if (records.length < ids.length) throw createNotFoundError(kind);
    return records;
  };
}

export function voidInvoice({ invoiceId, reason }) {
  return (dispatch) => {
    const payload = { invoiceId, reason, date: dispatch(getBusinessToday()) };
    return dispatch(runCommand({ type: 'voidInvoice', payload }));
  };
}

/**
 * Takes the options of `buildVoidAndReissuePayload`. The new invoice has the customer's current
 * details. Resolves with its `{invoiceId, number}`, or with null when no vehicle remained.
 */
export function voidAndReissueInvoice({ invoiceId, reissueOptions, ...options }) {
  return async (dispatch, getState) => {
    const [invoice] = await dispatch(loadRequiredRecords('invoice', [invoiceId]));
    const estimateIds = invoice.vehicles.map(({ estimateId }) => estimateId);
    const estimates = await dispatch(loadRequiredRecords('estimate', estimateIds));
    const customer = selectSavedCustomer(getState(), invoice.customerId ? invoice : estimates[0]);
    const payload = await buildVoidAndReissuePayload({
      ...options,
      invoice,
      estimates,
      settings: selectDocumentSettings(getState()),
      date: dispatch(getBusinessToday()),
      issueInvoiceIdentity: () => dispatch(issueInvoiceIdentity()),
      reissueOptions: { customer, ...reissueOptions },
    });
    await dispatch(runCommand({ type: 'voidInvoice', payload }));
    const { reissue } = payload;
    return reissue ? { invoiceId: reissue.invoiceId, number: reissue.number } : null;
  };
}

/** Takes `estimate` off the invoices of its supplements, then reissues its first with `options`. */
function reissueEstimateInvoices(estimate, options) {
  return async (dispatch) => {
    const [firstBilling, ...supplementBillings] = listActiveBillings(estimate);
    for (const { id } of supplementBillings.reverse()) {
      await dispatch(
        voidAndReissueInvoice({
          invoiceId: id,
          reason: options.reason,
          reopenEstimateId: estimate.id,
        }),
      );
    }
    return dispatch(voidAndReissueInvoice({ invoiceId: firstBilling.id, ...options }));
  };
}

/** Bills an invoiced estimate at its current price. Resolves like `voidAndReissueInvoice`. */
export function reissueAtCurrentPrice(estimate) {
  return reissueEstimateInvoices(estimate, {
    reason: `Estimate ${estimate.number} was repriced`,
    repricedEstimateIds: [estimate.id],
  });
}

/** Moves an invoiced estimate back to draft. Resolves like `voidAndReissueInvoice`. */
export function reopenInvoicedEstimate(estimate) {
  return reissueEstimateInvoices(estimate, {
    reason: `Estimate ${estimate.number} moved back to draft`,
    reopenEstimateId: estimate.id,
  });
}
