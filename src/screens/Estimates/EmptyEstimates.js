import Car from 'lucide-react-native/icons/car';
import SearchX from 'lucide-react-native/icons/search-x';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { selectIsIndexLoaded } from '../../redux/records/recordSelectors.js';
import { selectIsFirstDownloadRunning } from '../../redux/sync/syncSelectors.js';

const selectIsLoading = (state) =>
  !selectIsIndexLoaded(state, 'estimate') || selectIsFirstDownloadRunning(state);

export function EmptyEstimates({ isFiltered, hasTeamMatches, onClearFilters, onShowTeam }) {
  const isLoading = useSelector(selectIsLoading);
  const teamAction = hasTeamMatches && { actionLabel: "Show the team's", onAction: onShowTeam };

  if (isLoading) return <LoadingState label="Loading estimates" />;
  if (isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        title="No matching estimates"
        message={
          hasTeamMatches
            ? 'None of yours match, but your team has a match.'
            : 'Try part of a name, VIN, plate, stock, RO or PO number.'
        }
        actionLabel="Clear search and filters"
        onAction={onClearFilters}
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
