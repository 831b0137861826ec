import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { pinToast } from '../../components/toast/showToast.js';
import { selectHasWriteFailure } from '../../redux/sync/syncSelectors.js';
import { syncNow } from '../../redux/sync/syncThunks.js';

/** Shows a failing local write over whichever screen or sheet is on top, until it succeeds. */
export function WriteFailureNotice() {
  const dispatch = useDispatch();
  const hasWriteFailure = useSelector(selectHasWriteFailure);

  useEffect(() => {
    if (!hasWriteFailure) return undefined;
    return pinToast({
      message: "Not saved. This phone's storage may be full.",
      tone: 'error',
      actionLabel: 'Retry',
      onAction: () => dispatch(syncNow()),
    });
  }, [dispatch, hasWriteFailure]);

  return null;
}
