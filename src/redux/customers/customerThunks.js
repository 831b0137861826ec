import { selectDefaultPricing } from '../prices/priceSelectors.js';
import { editRecord } from '../records/recordThunks.js';

/** Resolves with the new customer's id. */
export function createCustomer(fields) {
  return async (dispatch, getState, { ids }) => {
    const id = ids.createId();
    await dispatch(editRecord({ kind: 'customer', id, patch: fields, create: true }));
    return id;
  };
}

/**
 * Saves the customer of an estimate, and resolves with the new id. A list that was picked in place
 * of the work type's default becomes the customer's own.
 */
export function createCustomerFromEstimate({ customerName, customerPhone, workType, priceListId }) {
  return (dispatch, getState) => {
    const defaultListId = selectDefaultPricing(getState(), { workType }).priceListId;
    return dispatch(
      createCustomer({
        name: customerName,
        phone: customerPhone,
        priceListId: priceListId === defaultListId ? null : priceListId,
      }),
    );
  };
}

/** Pass only the `fields` that changed, so that another phone's edits of the others survive. */
export function updateCustomer({ customerId, fields }) {
  return async (dispatch) => {
    if (Object.keys(fields).length === 0) return;
    await dispatch(editRecord({ kind: 'customer', id: customerId, patch: fields }));
  };
}
