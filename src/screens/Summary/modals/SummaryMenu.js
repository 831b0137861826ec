import { canDeleteEstimate } from '@dentwright/domain/estimates/status.js';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import History from 'lucide-react-native/icons/history';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Signature from 'lucide-react-native/icons/signature';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useSelector } from 'react-redux';
import { MenuSheet } from '../../../components/MenuSheet.js';
import { selectIsOwner } from '../../../redux/session/sessionSelectors.js';
import { selectResidentRecords } from '../../../redux/records/recordSelectors.js';
import { EstimatePriceListRow } from '../../EstimatePricing/EstimatePriceListRow.js';
import { useDraftActions } from '../../shared/estimates/useDraftActions.js';

const selectHasTeam = (state) => selectResidentRecords(state, 'member').length > 1;

export function SummaryMenu({ estimate, version, isEditable, actions, ...sheetProps }) {
  const { openModal, openScreen } = actions;
  const navigation = useNavigation();
  const isOwner = useSelector(selectIsOwner);
  const hasTeam = useSelector(selectHasTeam);
  const { deleteWithUndo, getDeclinedMenuItem } = useDraftActions();
  const isDraft = estimate.status === 'draft';
  const isSigned = version.approvals.some((approval) => approval.signature);

  function deleteDraft() {
    navigation.popToTop();
    deleteWithUndo(estimate);
  }

  const vehicleItems = [
    isEditable && {
      label: 'Edit details',
      icon: Pencil,
      onPress: () => openScreen('EstimateForm'),
    },
    {
      label: isEditable ? 'Edit damage' : 'View diagram',
      icon: Car,
      onPress: () => openScreen('Diagram'),
    },
    { label: 'Vehicle photos', icon: Camera, onPress: () => openModal('photos') },
  ];
  const priceItems = [
    isEditable && { label: 'Add a line', icon: Plus, onPress: () => openModal('freeLine') },
    isEditable && { label: 'Sales tax', icon: Percent, onPress: () => openModal('tax') },
    { label: 'Compare prices', icon: Scale, onPress: () => openScreen('ComparePrices') },
  ];
  const approvalItems = [
    !isSigned && { label: 'Get signature', icon: Signature, onPress: actions.requestSignature },
    { label: 'Approval links', icon: Link, onPress: () => openScreen('CustomerLinks') },
    isDraft && getDeclinedMenuItem(estimate),
    isOwner &&
      !isDraft && { label: 'Move back to draft', icon: Undo2, onPress: () => openModal('reopen') },
  ];
  const managementItems = [
    { label: 'History', icon: History, onPress: () => openScreen('History') },
    isOwner && { label: 'Pay split', icon: HandCoins, onPress: () => openScreen('PaySplit') },
    isOwner &&
      hasTeam && { label: 'Hand over', icon: ArrowRightLeft, onPress: () => openModal('handOver') },
    canDeleteEstimate(estimate) && {
      label: 'Delete draft',
      icon: Trash2,
      destructive: true,
      onPress: deleteDraft,
    },
  ];
  const priceListRow = (
    <EstimatePriceListRow
      estimateId={estimate.id}
      editable={isEditable}
      onSwitched={actions.closeModal}
    />
  );

  return (
    <MenuSheet
      title={`Estimate ${estimate.number}`}
      sections={[
        { title: 'Vehicle', items: vehicleItems },
        { title: 'Price', items: priceItems, children: priceListRow },
        { title: 'Approval', items: approvalItems },
        { title: 'Manage', items: managementItems },
      ]}
      {...sheetProps}
    />
  );
}
