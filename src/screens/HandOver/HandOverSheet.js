import { compareNames } from '@dentwright/domain/text/collation.js';
import Users from 'lucide-react-native/icons/users';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { Text } from '../../components/Text.js';
import { showToast, showUndoToast } from '../../components/toast/showToast.js';
import { selectEstimate } from '../../redux/estimates/selectEstimate.js';
import { selectResidentRecords } from '../../redux/records/recordSelectors.js';
import { runCommand } from '../../redux/records/recordThunks.js';
import { ROLE_LABELS } from '../shared/account/roleLabels.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';

/** Lets the owner hand an open estimate to another member. Works offline. */
export function HandOverSheet({ visible, estimateId, onClose }) {
  const dispatch = useDispatch();
  const authorId = useSelector((state) => selectEstimate(state, estimateId)?.authorId);
  const members = useSelector((state) => selectResidentRecords(state, 'member'))
    .filter((member) => member.status === 'active')
    .sort(compareNames);
  const findMember = (memberId) => members.find((member) => member.id === memberId);
  const hasRecipient = members.some((member) => member.id !== authorId);

  function reassignEstimate(memberId) {
    return dispatch(
      runCommand({ type: 'reassignEstimate', payload: { estimateId, authorId: memberId } }),
    );
  }

  async function handOver(memberId) {
    if (memberId === authorId) return;
    await reassignEstimate(memberId);
    const message = `Handed to ${findMember(memberId).name}`;
    // An estimate cannot go back to someone who has left the team.
    if (findMember(authorId))
      showUndoToast(message, () => reassignEstimate(authorId).catch(showErrorToast));
    else showToast({ message });
  }

  const options = members.map(({ id, name, role }) => ({
    value: id,
    label: name,
    description: ROLE_LABELS[role],
  }));

  return (
    <OptionSheet
      visible={visible}
      title="Hand over to"
      options={hasRecipient ? options : []}
      value={authorId}
      onSelect={(memberId) => handOver(memberId).catch(showErrorToast)}
      onClose={onClose}
    >
      {hasRecipient ? (
        <Text color="textMuted">
          The estimate and its photos move to their phone. You still see it under Team. Approval
          links that its technician sent stop working.
        </Text>
      ) : (
        <EmptyState
          icon={Users}
          title="No one else is on your team"
          message="Invite a technician from Team in the menu first."
        />
      )}
    </OptionSheet>
  );
}
