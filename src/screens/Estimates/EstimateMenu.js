import { formatVehicle } from '@dentwright/domain/estimates/formatVehicle.js';
import { canDeleteEstimate, canEditEstimate } from '@dentwright/domain/estimates/status.js';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useSelector } from 'react-redux';
import { MenuSheet } from '../../components/MenuSheet.js';
import { selectActor } from '../../redux/records/recordSelectors.js';
import { useDraftActions } from '../shared/estimates/useDraftActions.js';

/** The actions for an index `row`. The menu is closed while `row` is null. */
export function EstimateMenu({ row, onClose }) {
  const navigation = useNavigation();
  const actor = useSelector(selectActor);
  const { deleteWithUndo, getDeclinedMenuItem } = useDraftActions();

  const listItems = () => [
    {
      label: 'Open summary',
      icon: FileText,
      onPress: () => navigation.navigate('Summary', { estimateId: row.id }),
    },
    canEditEstimate(actor, row) && {
      label: 'Edit details',
      icon: Pencil,
      onPress: () => navigation.navigate('EstimateForm', { estimateId: row.id }),
    },
    row.status === 'draft' && getDeclinedMenuItem(row),
    canDeleteEstimate(row) && {
      label: 'Delete draft',
      icon: Trash2,
      destructive: true,
      onPress: () => deleteWithUndo(row),
    },
  ];

  return (
    <MenuSheet
      visible={row !== null}
      title={row ? formatVehicle(row) : ''}
      subtitle={row && `${row.number} · ${row.customerName}`}
      items={row && actor ? listItems() : []}
      onClose={onClose}
    />
  );
}
