import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Screen } from '../../components/Screen.js';
import { selectEstimate } from '../../redux/damage/damageSelectors.js';
import { useOpenRecord } from '../../redux/records/useOpenRecord.js';

/**
 * Holds an estimate open and renders `children` while it is available. Otherwise it renders a
 * screen named `title` with the loading, error or missing state. Edits do not render it again.
 */
export function OpenEstimate({ estimateId, title, children }) {
  const navigation = useNavigation();
  const { isLoading, error, retry } = useOpenRecord('estimate', estimateId);
  const isAvailable = useSelector((state) => {
    const estimate = selectEstimate(state, estimateId);
    return Boolean(estimate) && !estimate.deletedAt;
  });

  if (isAvailable) return children;
  return (
    <Screen title={title} onBack={navigation.goBack}>
      {isLoading && <LoadingState label="Opening the estimate" />}
      {!isLoading && Boolean(error) && (
        <ErrorState
          title="Could not open this estimate"
          message="It could not be read from this phone. Nothing has been lost."
          onRetry={retry}
        />
      )}
      {!isLoading && !error && (
        <EmptyState
          icon={FileX}
          title="This estimate is no longer here"
          message="It was deleted or handed to another team member."
          actionLabel="Back to estimates"
          onAction={() => navigation.popToTop()}
        />
      )}
    </Screen>
  );
}
