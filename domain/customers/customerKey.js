/** Identifies a customer: by saved record, or else by name, whatever its case and spacing. */
export function getCustomerKey({ customerId, customerName }) {
  return customerId ?? `name:${customerName.trim().replace(/\s+/g, ' ').toLowerCase()}`;
}

export const getCustomerNameKey = ({ customerName }) => getCustomerKey({ customerName });

/** Two saved customers are compared by id. A one-off name matches any customer of that name. */
export function isSameCustomer(first, second) {
  return first.customerId && second.customerId
    ? first.customerId === second.customerId
    : getCustomerNameKey(first) === getCustomerNameKey(second);
}

/** A saved customer's `rows` include those written under their name before they were saved. */
export function filterByCustomer(rows, customer) {
  const customerKeys = [customer.customerId, getCustomerNameKey(customer)];
  return rows.filter((row) => customerKeys.includes(getCustomerKey(row)));
}

/**
 * Returns a function that finds the saved customer of a `{customerId, customerName}`: by id, or by
 * name for work that was written before they were saved.
 */
export function createSavedCustomerFinder(customers) {
  const customersByKey = new Map(customers.map((customer) => [customer.id, customer]));
  for (const customer of customers.filter(({ archived }) => !archived)) {
    customersByKey.set(getCustomerKey({ customerName: customer.name }), customer);
  }
  return (reference) => customersByKey.get(getCustomerKey(reference));
}
