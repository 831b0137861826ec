export const formatTerms = (termsDays) => (termsDays ? `Net ${termsDays}` : 'Due on receipt');

/** True when the invoice itself must carry a PO. `estimates` are records or index rows. */
export function isInvoicePoRequired(customer, estimates) {
  return Boolean(customer?.needsPo) && estimates.some((estimate) => !estimate.poNumber);
}
