import { getLatestApproval } from '../approvals/approvals.js';
import { getCustomerKey } from '../customers/customerKey.js';
import { sumField } from './ledger.js';

/** `estimate` is a record or an index row. */
export function isBillable({ status, declined, deletedAt }) {
  return status !== 'invoiced' && !declined && !deletedAt;
}

/** Lists `{key, customerId, customerName, estimateCount, cents}` in the order of `estimateRows`. */
export function listBillableCustomers(estimateRows) {
  const customersByKey = new Map();
  for (const row of estimateRows.filter(isBillable)) {
    const key = getCustomerKey(row);
    const { customerId, customerName } = row;
    const customer = customersByKey.get(key) ?? {
      key,
      customerId,
      customerName,
      estimateCount: 0,
      cents: 0,
    };
    customer.estimateCount += 1;
    customer.cents += row.total;
    customersByKey.set(key, customer);
  }
  return [...customersByKey.values()];
}

/**
 * Returns the `{totalCents, taxCents}` that an invoice of `items`, each `{estimate, priced}`, would
 * have. The total includes tax. See `buildInvoicePayload` for `currentPriceEstimateIds`.
 */
export function previewInvoiceTotal(items, currentPriceEstimateIds) {
  const billedPrices = items.map(({ estimate, priced }) =>
    currentPriceEstimateIds.includes(estimate.id)
      ? priced
      : (getLatestApproval(estimate)?.priced ?? priced),
  );
  const taxCents = sumField(billedPrices, 'taxCents');
  return { totalCents: sumField(billedPrices, 'totalCents') + taxCents, taxCents };
}
