import { filterByCustomer } from '@dentwright/domain/customers/customerKey.js';
import { useMemo } from 'react';
import { useFocusedSelector } from './useFocusedSelector.js';

/** Returns one customer's share of the estimate or invoice rows that `selectRows` gives. */
export function useCustomerRows(selectRows, { customerId, customerName }) {
  const rows = useFocusedSelector(selectRows);
  return useMemo(
    () => filterByCustomer(rows, { customerId, customerName }),
    [rows, customerId, customerName],
  );
}
