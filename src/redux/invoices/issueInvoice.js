import { getBusinessDate } from '@dentwright/domain/dates/businessDate.js';
import { buildInvoicePayload } from '@dentwright/domain/invoices/invoicePayload.js';
import { selectRecord } from '../records/recordSelectors.js';
import { getCorrectedTime, issueNumber, runCommand } from '../records/recordThunks.js';
import { selectDocumentSettings } from '../settings/settingsSelectors.js';

/**
 * Resolves with an invoice payload dated today, under the next number. It takes the options of
 * `buildInvoicePayload`, of which only `estimates` is required.
 */
export function prepareInvoicePayload({ estimates, ...options }) {
  return async (dispatch, getState, { ids }) => {
    const settings = selectDocumentSettings(getState());
    return buildInvoicePayload({
      invoiceId: ids.createId(),
      issueDate: getBusinessDate(dispatch(getCorrectedTime()), settings.timeZone),
      customer: selectRecord(getState(), 'customer', estimates[0].customerId),
      number: await dispatch(issueNumber('invoice')),
      estimates,
      settings,
      ...options,
    });
  };
}

/** Takes the options of `prepareInvoicePayload`, and resolves with `{invoiceId, number}`. */
export function issueInvoice(options) {
  return async (dispatch) => {
    const payload = await dispatch(prepareInvoicePayload(options));
    await dispatch(runCommand({ type: 'issueInvoice', payload }));
    return { invoiceId: payload.invoiceId, number: payload.number };
  };
}
