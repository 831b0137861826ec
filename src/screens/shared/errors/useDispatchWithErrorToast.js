import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { showErrorToast } from './showErrorToast.js';

/** Returns a dispatch that never rejects: it shows the failure and resolves with undefined. */
export function useDispatchWithErrorToast() {
  const dispatch = useDispatch();
  return useCallback(
    async (thunk) => {
      try {
        return await dispatch(thunk);
      } catch (error) {
        return showErrorToast(error);
      }
    },
    [dispatch],
  );
}
