import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadPhotoUri } from '../../redux/photos/photoThunks.js';
import { selectSyncStatus } from '../../redux/sync/syncSelectors.js';

/** Returns `{uri, error, retry}`, with neither `uri` nor `error` while loading. Key its user by photo. */
export function usePhotoUri({ estimateId, photoId, size }) {
  const dispatch = useDispatch();
  const [outcome, setOutcome] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);
  // After a failure, each sync is a reason to try again: the image or the connection may be back.
  const lastSyncAt = useSelector((state) => outcome.error && selectSyncStatus(state).lastSyncAt);

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadPhotoUri({ estimateId, photoId, size })).then(
      (uri) => isCurrent && setOutcome({ uri }),
      (error) => isCurrent && setOutcome({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, estimateId, photoId, size, attemptCount, lastSyncAt]);

  function retry() {
    setOutcome({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...outcome, retry };
}
