import { getLatestApproval } from '../approvals/approvals.js';
import { createSavedCustomerFinder, getCustomerKey } from '../customers/customerKey.js';
import { sumField } from '../money/sumField.js';
import { subtractBillings } from './billings.js';

/** True for the index row of an invoiced estimate with an approved amount that is not billed yet. */
export const hasRemainder = (row) => 'remainderCents' in row;

/** `row` is an estimate's index row. */
export function isBillable(row) {
  return row.status === 'invoiced' ? hasRemainder(row) : !row.declined && !row.deletedAt;
}

/** Returns what an invoice would bill for a billable `row`, before tax. */
export const getBillableCents = (row) => row.remainderCents ?? row.total;

/** Lists `{key, customerId, customerName, estimateCount, cents}` in the order of `estimateRows`. */
export function listBillableCustomers(estimateRows, savedCustomers) {
  const findSavedCustomer = createSavedCustomerFinder(savedCustomers);
  const customersByKey = new Map();
  for (const row of estimateRows.filter(isBillable)) {
    const { id: customerId = row.customerId, name: customerName = row.customerName } =
      findSavedCustomer(row) ?? {};
    const key = getCustomerKey({ customerId, customerName });
    const customer = customersByKey.get(key) ?? {
      key,
      customerId,
      customerName,
      estimateCount: 0,
      cents: 0,
    };
    customer.estimateCount += 1;
    customer.cents += getBillableCents(row);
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
    subtractBillings(
      estimate,
      currentPriceEstimateIds.includes(estimate.id)
        ? priced
        : (getLatestApproval(estimate)?.priced ?? priced),
    ),
  );
  const taxCents = sumField(billedPrices, 'taxCents');
  return { totalCents: sumField(billedPrices, 'totalCents') + taxCents, taxCents };
}
