import Car from 'lucide-react-native/icons/car';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { LoadingState } from '../../components/LoadingState.js';
import {
  selectHasTeamMatches,
  selectIsListFiltered,
} from '../../redux/estimates/estimateListSelectors.js';
import { CLEARED_FILTERS, filtersChanged } from '../../redux/estimates/estimateListSlice.js';
import { selectIsIndexLoaded } from '../../redux/records/recordSelectors.js';
import { selectIsFirstDownloadRunning, selectSyncStatus } from '../../redux/sync/syncSelectors.js';

const selectIsLoading = (state) =>
  !selectIsIndexLoaded(state, 'estimate') || selectIsFirstDownloadRunning(state);

const selectIsDownloadPaused = (state) =>
  selectIsFirstDownloadRunning(state) && Boolean(selectSyncStatus(state).problem);

export function EmptyEstimates() {
  const dispatch = useDispatch();
  const isLoading = useSelector(selectIsLoading);
  const isFiltered = useSelector(selectIsListFiltered);
  const hasTeamMatches = useSelector(selectHasTeamMatches);
  const isDownloadPaused = useSelector(selectIsDownloadPaused);
  const teamAction = hasTeamMatches && {
    actionLabel: "Show the team's",
    onAction: () => dispatch(filtersChanged({ scope: 'team' })),
  };

  if (isDownloadPaused) {
    return (
      <EmptyState
        icon={CloudOff}
        title="Download paused"
        message="Earlier estimates arrive once there is a connection. You can write new ones now."
      />
    );
  }
  if (isLoading) return <LoadingState label="Loading estimates" />;
  if (isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        title="No matching estimates"
        message={
          hasTeamMatches
            ? 'None of yours match, but your team has a match.'
            : 'Try part of a name, VIN or plate, or a stock, RO, PO or claim number.'
        }
        actionLabel="Clear search and filters"
        onAction={() => dispatch(filtersChanged(CLEARED_FILTERS))}
        {...teamAction}
      />
    );
  }
  return (
    <EmptyState
      icon={Car}
      title="No estimates yet"
      message="Add a vehicle, tap its dents, and the price adds up as you go."
      {...teamAction}
    />
  );
}
