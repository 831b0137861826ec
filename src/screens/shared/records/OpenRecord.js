import { RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../components/EmptyState.js';
import { ErrorState } from '../../../components/ErrorState.js';
import { LoadingState } from '../../../components/LoadingState.js';
import { Screen } from '../../../components/Screen.js';
import { selectRecord } from '../../../redux/records/recordSelectors.js';
import { useOpenRecord } from '../../../redux/records/useOpenRecord.js';

/**
 * Holds a record open and renders `children` while it is available. Otherwise it renders a
 * screen named `title` with the loading, error or missing state. Edits do not render it again.
 */
export function OpenRecord({ kind, id, title, missingMessage, children }) {
  const navigation = useNavigation();
  const { isLoading, error, retry } = useOpenRecord(kind, id);
  const { label } = RECORD_KINDS[kind];
  const isAvailable = useSelector((state) => {
    const record = selectRecord(state, kind, id);
    return Boolean(record) && !record.deletedAt;
  });

  if (isAvailable) return children;
  return (
    <Screen title={title} onBack={navigation.goBack}>
      {isLoading && <LoadingState label={`Opening the ${label}`} />}
      {!isLoading && Boolean(error) && (
        <ErrorState
          title={`Could not open this ${label}`}
          message="It could not be read from this phone. Nothing has been lost."
          onRetry={retry}
        />
      )}
      {!isLoading && !error && (
        <EmptyState
          icon={FileX}
          title={`This ${label} is no longer here`}
          message={missingMessage}
          actionLabel="Back to estimates"
          onAction={() => navigation.popToTop()}
        />
      )}
    </Screen>
  );
}
