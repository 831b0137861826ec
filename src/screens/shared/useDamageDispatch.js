import { ChangeRefusedError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../../components/toast/showToast.js';

/** Returns a dispatch for damage thunks that shows the reason when an edit is refused. */
export function useDamageDispatch() {
  const dispatch = useDispatch();
  return useCallback(
    async (thunk) => {
      try {
        return await dispatch(thunk);
      } catch (error) {
        if (!(error instanceof ChangeRefusedError)) throw error;
        const [fieldMessage] = Object.values(error.fields ?? {});
        showToast({ message: fieldMessage ?? error.message, tone: 'error' });
        return undefined;
      }
    },
    [dispatch],
  );
}
