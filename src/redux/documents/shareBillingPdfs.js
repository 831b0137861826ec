import {
  getInvoiceDocumentName,
  renderInvoiceDocument,
} from '@dentwright/domain/documents/billing/invoiceDocument.js';
import {
  getReceiptDocumentName,
  renderReceiptDocument,
} from '@dentwright/domain/documents/billing/receiptDocument.js';
import {
  getStatementDocumentName,
  renderStatementDocument,
} from '@dentwright/domain/documents/billing/statementDocument.js';
import { findPayment } from '@dentwright/domain/invoices/payments.js';
import { ChangeRefusedError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { selectSavedCustomer } from '../customers/selectSavedCustomer.js';
import { selectInvoiceRows } from '../invoices/invoiceSelectors.js';
import { selectIsOwner, selectUser } from '../session/sessionSelectors.js';
import { getBusinessToday } from '../settings/getBusinessToday.js';
import { selectDocumentSettings } from '../settings/settingsSelectors.js';
import { sharePdf } from './sharePdf.js';

function selectAddressee(state, { customerId, customerName }) {
  return selectSavedCustomer(state, { customerId, customerName }) ?? { name: customerName };
}

export function shareInvoicePdf(invoice) {
  return async (dispatch, getState) => {
    const replacedNumbers = selectInvoiceRows(getState())
      .filter((row) => row.reissuedAsId === invoice.id)
      .map(({ number }) => number);
    const html = renderInvoiceDocument({
      invoice,
      settings: selectDocumentSettings(getState()),
      replacedNumbers,
    });
    return dispatch(sharePdf({ html, name: getInvoiceDocumentName(invoice) }));
  };
}

export function shareReceiptPdf(paymentId) {
  return async (dispatch, getState) => {
    const payment = findPayment(selectInvoiceRows(getState()), paymentId);
    // A payment disappears when the server refuses it.
    if (!payment) throw new ChangeRefusedError('not_found', 'This payment is no longer on record');
    const html = renderReceiptDocument({
      payment,
      customer: selectAddressee(getState(), payment.allocations[0].invoice),
      settings: selectDocumentSettings(getState()),
      today: dispatch(getBusinessToday()),
    });
    return dispatch(sharePdf({ html, name: getReceiptDocumentName(payment) }));
  };
}

export function shareStatementPdf({ statement, customerId, customerName }) {
  return async (dispatch, getState) => {
    const customer = selectAddressee(getState(), { customerId, customerName });
    const html = renderStatementDocument({
      statement,
      customer,
      settings: selectDocumentSettings(getState()),
      technicianName: selectIsOwner(getState()) ? undefined : selectUser(getState()).name,
    });
    return dispatch(sharePdf({ html, name: getStatementDocumentName({ statement, customer }) }));
  };
}
