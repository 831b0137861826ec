import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { ErrorState } from '../../../components/ErrorState.js';
import { LoadingState } from '../../../components/LoadingState.js';
import { Screen } from '../../../components/Screen.js';
import { selectIsIndexLoaded } from '../../../redux/records/recordSelectors.js';
import { selectSettings } from '../../../redux/settings/settingsSelectors.js';
import {
  selectIsFirstDownloadRunning,
  selectSyncStatus,
} from '../../../redux/sync/syncSelectors.js';
import { syncNow } from '../../../redux/sync/syncThunks.js';

/**
 * Renders `children` once this phone holds every index row of `kinds`, since a sum of only some
 * would be wrong. Until then it renders a screen named `title` with the loading or error state.
 */
export function CompleteIndexes({ kinds, title, children }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isLoaded = useSelector((state) => kinds.every((kind) => selectIsIndexLoaded(state, kind)));
  const isDownloading = useSelector(
    (state) => selectIsFirstDownloadRunning(state) || !selectSettings(state),
  );
  const hasReadFailure = useSelector((state) => selectSyncStatus(state).hasReadFailure);
  const hasSyncProblem = useSelector((state) => Boolean(selectSyncStatus(state).problem));

  function renderState() {
    const retry = () => dispatch(syncNow());
    if (hasReadFailure) {
      return (
        <ErrorState
          title="Could not read your records"
          message="They could not be read from this phone. Nothing has been lost."
          onRetry={retry}
        />
      );
    }
    if (isDownloading && hasSyncProblem) {
      return (
        <ErrorState
          title="Still downloading"
          message="These figures need all of your records. Connect to finish the first download."
          onRetry={retry}
        />
      );
    }
    return (
      <LoadingState label={isDownloading ? 'Downloading your records' : 'Loading your records'} />
    );
  }

  if (isLoaded && !isDownloading) return children;
  return (
    <Screen title={title} onBack={navigation.goBack}>
      {renderState()}
    </Screen>
  );
}
