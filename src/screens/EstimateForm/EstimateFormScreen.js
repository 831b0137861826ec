import { canEditEstimate } from '@dentwright/domain/estimates/status.js';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { selectEstimate } from '../../redux/estimates/selectEstimate.js';
import { selectActor } from '../../redux/records/recordSelectors.js';
import { OpenEstimate } from '../shared/estimates/OpenEstimate.js';
import { EditEstimateForm } from './EditEstimateForm.js';
import { NewEstimateForm } from './NewEstimateForm.js';

const EDIT_TITLE = 'Edit estimate';

function ExistingEstimate({ estimateId }) {
  const navigation = useNavigation();
  const estimate = useSelector((state) => selectEstimate(state, estimateId));
  const actor = useSelector(selectActor);
  if (canEditEstimate(actor, estimate)) return <EditEstimateForm estimate={estimate} />;

  return (
    <Screen title={EDIT_TITLE} onBack={navigation.goBack}>
      <EmptyState
        icon={Lock}
        title="This estimate is invoiced"
        message="Only the account owner can change it now."
      />
    </Screen>
  );
}

/** Edits `estimateId`, or else starts an estimate, for the saved customer `customerId` if given. */
export function EstimateFormScreen({ route }) {
  const { estimateId, customerId } = route.params ?? {};
  if (!estimateId) return <NewEstimateForm customerId={customerId} />;
  return (
    <OpenEstimate estimateId={estimateId} title={EDIT_TITLE}>
      <ExistingEstimate estimateId={estimateId} />
    </OpenEstimate>
  );
}
