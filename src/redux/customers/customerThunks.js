import { editRecord } from '../records/recordThunks.js';

/** Resolves with the new customer's id. */
export function createCustomer(fields) {
  return async (dispatch, getState, { ids }) => {
    const id = ids.createId();
    await dispatch(editRecord({ kind: 'customer', id, patch: fields, create: true }));
    return id;
  };
}

/** Pass only the `fields` that changed, so that another phone's edits of the others survive. */
export function updateCustomer({ customerId, fields }) {
  return async (dispatch) => {
    if (Object.keys(fields).length === 0) return;
    await dispatch(editRecord({ kind: 'customer', id: customerId, patch: fields }));
  };
}
