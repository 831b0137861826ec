import { formatVehicle } from '@dentwright/domain/estimates/formatVehicle.js';
import { canEditEstimate } from '@dentwright/domain/estimates/status.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { selectActor } from '../../redux/records/recordSelectors.js';
import { OpenEstimate } from '../shared/estimates/OpenEstimate.js';
import { useEstimateVersion } from '../shared/estimates/useEstimateVersion.js';
import { PauseWhileCovered } from '../shared/navigation/PauseWhileCovered.js';
import { SummaryBody } from './SummaryBody.js';
import { SummaryFooter } from './SummaryFooter.js';
import { SummaryModals } from './SummaryModals.js';
import { useSummaryActions } from './useSummaryActions.js';
import { useSummaryModal } from './useSummaryModal.js';

export function SummaryScreen({ route }) {
  const { estimateId } = route.params;
  return (
    <OpenEstimate estimateId={estimateId} title="Summary">
      <PauseWhileCovered>
        <Summary estimateId={estimateId} />
      </PauseWhileCovered>
    </OpenEstimate>
  );
}

function Summary({ estimateId }) {
  const navigation = useNavigation();
  const actor = useSelector(selectActor);
  const { estimate, version } = useEstimateVersion(estimateId);
  const [modal, setModal] = useSummaryModal(estimate);
  const actions = useSummaryActions({ estimate, version, setModal });
  const sharedProps = { estimate, version, actions, isEditable: canEditEstimate(actor, estimate) };

  return (
    <Screen
      title="Summary"
      subtitle={joinParts([formatVehicle(estimate), estimate.color])}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={Ellipsis}
          label="More actions"
          variant="onBar"
          onPress={() => actions.openModal('menu')}
        />
      }
      footer={<SummaryFooter {...sharedProps} />}
    >
      <SummaryBody {...sharedProps} />
      <SummaryModals modal={modal} {...sharedProps} />
    </Screen>
  );
}
