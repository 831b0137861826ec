import {
  createDeletionRequest,
  updateProfile,
  withdrawDeletionRequest,
} from '../../services/api/accountApi.js';
import { selectUser } from './sessionSelectors.js';
import { applyUser, runTransition } from './sessionTransitions.js';

/** `requestChanges(api, user)` calls the server and resolves with the user's changed fields. */
function updateUser(requestChanges) {
  return async (dispatch, getState, { api }) => {
    const token = api.getToken();
    const changes = await requestChanges(api, selectUser(getState()));
    const mergeChanges = () =>
      dispatch(applyUser({ token, user: { ...selectUser(getState()), ...changes } }));
    await dispatch(runTransition(token, mergeChanges));
  };
}

export function saveProfile(profile) {
  return updateUser((api) => updateProfile(api, profile));
}

export function requestDataDeletion() {
  return updateUser(async (api) => ({ deletionRequest: await createDeletionRequest(api) }));
}

export function withdrawDataDeletion() {
  return updateUser(async (api, user) => {
    await withdrawDeletionRequest(api, user.deletionRequest.id);
    return { deletionRequest: null };
  });
}
