import {
  describeApprovalMethod,
  describeApprovalTitle,
} from '@dentwright/domain/approvals/describeApproval.js';
import { formatTimestamp } from '@dentwright/domain/dates/formatDate.js';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { selectDocumentSettings } from '../../redux/settings/settingsSelectors.js';

/** Who approved, how and when. */
export function ApprovalRow({ approval, onPress }) {
  const { timeZone } = useSelector(selectDocumentSettings);
  return (
    <ListRow
      icon={CircleCheck}
      title={describeApprovalTitle(approval)}
      subtitle={`${describeApprovalMethod(approval)}\n${formatTimestamp(approval.approvedAt, timeZone)}`}
      onPress={onPress}
    />
  );
}
