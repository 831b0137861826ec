import { canEditEstimate } from '@dentwright/domain/estimates/status.js';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Screen } from '../../components/Screen.js';
import { selectActor, selectRecord } from '../../redux/records/recordSelectors.js';
import { useOpenRecord } from '../../redux/records/useOpenRecord.js';
import { EditEstimateForm } from './EditEstimateForm.js';
import { NewEstimateForm } from './NewEstimateForm.js';

function ExistingEstimate({ estimateId }) {
  const navigation = useNavigation();
  const { isLoading, error, retry } = useOpenRecord('estimate', estimateId);
  const estimate = useSelector((state) => selectRecord(state, 'estimate', estimateId));
  const actor = useSelector(selectActor);

  const isAvailable = Boolean(estimate) && !estimate.deletedAt;
  if (isAvailable && canEditEstimate(actor, estimate))
    return <EditEstimateForm estimate={estimate} />;

  function renderState() {
    if (isLoading) return <LoadingState />;
    if (error) return <ErrorState title="Could not open this estimate" onRetry={retry} />;
    if (!isAvailable) return <EmptyState title="This estimate is no longer here" />;
    return (
      <EmptyState
        icon={Lock}
        title="This estimate is invoiced"
        message="Only the account owner can change it now."
      />
    );
  }

  return (
    <Screen title="Edit estimate" onBack={navigation.goBack}>
      {renderState()}
    </Screen>
  );
}

/** Edits `estimateId`, or else starts an estimate, for the saved customer `customerId` if given. */
export function EstimateFormScreen({ route }) {
  const { estimateId, customerId } = route.params ?? {};
  if (estimateId) return <ExistingEstimate estimateId={estimateId} />;
  return <NewEstimateForm customerId={customerId} />;
}
