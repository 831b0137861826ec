import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { showErrorToast } from './showErrorToast.js';

/** Returns a dispatch for damage thunks that shows the reason when an edit is refused. */
export function useDamageDispatch() {
  const dispatch = useDispatch();
  return useCallback((thunk) => Promise.resolve(dispatch(thunk)).catch(showErrorToast), [dispatch]);
}
