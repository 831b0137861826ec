import { runCommand } from '../records/recordThunks.js';
import { getBusinessToday } from '../settings/getBusinessToday.js';
import { selectInvoiceRows } from './invoiceSelectors.js';

function runCommandDatedToday(type, payload) {
  return (dispatch) =>
    dispatch(runCommand({ type, payload: { ...payload, date: dispatch(getBusinessToday()) } }));
}

/** `payment` is `{date, method, reference, allocations}`. Resolves with the payment's id. */
export function recordPayment(payment) {
  return async (dispatch) => {
    const { changeId } = await dispatch(runCommand({ type: 'recordPayment', payload: payment }));
    return changeId;
  };
}

/** Reverses a payment on every invoice that it covers, or undoes a write-off. */
export function reverseLedgerEntry({ entryId, reason }) {
  return (dispatch, getState) => {
    const invoiceIds = selectInvoiceRows(getState())
      .filter((row) => row.ledger?.[entryId])
      .map(({ id }) => id);
    return dispatch(runCommandDatedToday('reversePayment', { entryId, invoiceIds, reason }));
  };
}

export function writeOffBalance({ invoiceId, cents, reason }) {
  return runCommandDatedToday('writeOffBalance', { invoiceId, cents, reason });
}

export function transferCredit({ fromInvoiceId, toInvoiceId, cents }) {
  return runCommandDatedToday('transferCredit', { fromInvoiceId, toInvoiceId, cents });
}
