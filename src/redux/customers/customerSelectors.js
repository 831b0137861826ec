import { toSearchText } from '@dentwright/domain/search/searchText.js';
import { compareNames } from '@dentwright/domain/text/collation.js';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecord, selectResidentRecords } from '../records/recordSelectors.js';

export function selectCustomer(state, customerId) {
  return customerId ? selectRecord(state, 'customer', customerId) : undefined;
}

/** Sorted by name, archived customers included. */
export const selectCustomers = createSelector(
  [(state) => selectResidentRecords(state, 'customer')],
  (customers) => [...customers].sort(compareNames),
);

export const selectActiveCustomers = createSelector([selectCustomers], (customers) =>
  customers.filter((customer) => !customer.archived),
);

export function searchCustomers(customers, query) {
  const term = toSearchText(query);
  return customers.filter(({ name, contactName, phone }) =>
    toSearchText([name, contactName, phone].join('|')).includes(term),
  );
}

/** Returns the customer named `name`, unless several have that name. */
export function findCustomerByName(customers, name) {
  const searchText = toSearchText(name);
  const matches = customers.filter((customer) => toSearchText(customer.name) === searchText);
  return matches.length === 1 ? matches[0] : undefined;
}
