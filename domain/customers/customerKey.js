/** Identifies a customer: by saved record, or else by name, whatever its case and spacing. */
export function getCustomerKey({ customerId, customerName }) {
  return customerId ?? `name:${customerName.trim().replace(/\s+/g, ' ').toLowerCase()}`;
}
