import { ChangeRefusedError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import {
  deleteCustomerLink,
  fetchCustomerLinks,
  postCustomerLink,
} from '../../services/api/customerLinkApi.js';
import { selectIsRecordPending } from '../sync/syncSelectors.js';
import { syncNow } from '../sync/syncThunks.js';

/** Syncs first, because the server may not have the estimate yet. */
export function loadCustomerLinks(estimateId) {
  return async (dispatch, getState, { api }) => {
    await dispatch(syncNow());
    return fetchCustomerLinks(api, estimateId);
  };
}

/** A link shows the server's copy, so none is created while this phone holds newer changes. */
export function createCustomerLink({ estimateId, party }) {
  return async (dispatch, getState, { api }) => {
    await dispatch(syncNow());
    if (selectIsRecordPending(getState(), 'estimate', estimateId)) {
      throw new ChangeRefusedError(
        'not_synced',
        'Your latest changes have not synced yet. Check your signal and try again.',
      );
    }
    return postCustomerLink(api, { estimateId, party });
  };
}

export function revokeCustomerLink({ estimateId, linkId }) {
  return (dispatch, getState, { api }) => deleteCustomerLink(api, { estimateId, linkId });
}
