import { createSavedCustomerFinder } from '@dentwright/domain/customers/customerKey.js';
import { createSelector } from '@reduxjs/toolkit';
import { selectCustomers } from './customerSelectors.js';

const selectSavedCustomerFinder = createSelector([selectCustomers], createSavedCustomerFinder);

/** `reference` is an estimate, or any other `{customerId, customerName}`. */
export function selectSavedCustomer(state, reference) {
  return selectSavedCustomerFinder(state)(reference);
}
