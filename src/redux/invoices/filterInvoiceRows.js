import { listSearchTerms } from '@dentwright/domain/estimates/estimateSearch.js';
import { getInvoiceState } from '@dentwright/domain/invoices/invoiceState.js';
import { toSearchText } from '@dentwright/domain/search/searchText.js';
import { weakMapMemoize } from '@reduxjs/toolkit';

const getRowSearchText = weakMapMemoize((row) => {
  const { number, customerName, poNumber, vehicleReferences, ledger = {} } = row;
  const references = Object.values(ledger).map((entry) => entry.reference);
  return toSearchText([number, customerName, poNumber, vehicleReferences, ...references].join('|'));
});

/** `filter` is a key of INVOICE_FILTER_LABELS, or null for all. Open includes overdue. */
export function filterInvoiceRows(rows, filter, today) {
  if (!filter) return rows;
  const states = filter === 'open' ? ['open', 'overdue'] : [filter];
  return rows.filter((row) => states.includes(getInvoiceState(row, today)));
}

/** Each word of `query` must occur in the number, customer, PO, or a vehicle's or payment's reference. */
export function searchInvoiceRows(rows, query) {
  const terms = listSearchTerms(query);
  if (terms.length === 0) return rows;
  return rows.filter((row) => terms.every((term) => getRowSearchText(row).includes(term)));
}
