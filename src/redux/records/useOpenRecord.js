import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectRecord } from './recordSelectors.js';
import { closeRecord, openRecord } from './recordThunks.js';

/**
 * Holds a record open while the component is mounted, without rendering again on its edits. With
 * neither `isLoading` nor `error`, a record that `selectRecord` lacks does not exist on this phone.
 */
export function useOpenRecord(kind, id) {
  const dispatch = useDispatch();
  const isAvailable = useSelector((state) => Boolean(selectRecord(state, kind, id)));
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState(null);
  const attemptKey = `${kind}/${id}/${attemptCount}`;

  useEffect(() => {
    if (!id) return undefined;
    let isCurrent = true;
    const recordOutcome = (error) => isCurrent && setOutcome({ attemptKey, error });
    dispatch(openRecord({ kind, id })).then(() => recordOutcome(null), recordOutcome);
    return () => {
      isCurrent = false;
      dispatch(closeRecord({ kind, id }));
    };
  }, [dispatch, kind, id, attemptKey]);

  const retry = useCallback(() => setAttemptCount((count) => count + 1), []);
  const isSettled = outcome?.attemptKey === attemptKey;
  return {
    isLoading: Boolean(id) && !isAvailable && !isSettled,
    error: isSettled && !isAvailable ? outcome.error : null,
    retry,
  };
}
