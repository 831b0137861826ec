import HandCoins from 'lucide-react-native/icons/hand-coins';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { MenuSheet } from '../../components/MenuSheet.js';
import { showToast } from '../../components/toast/showToast.js';
import { selectPayeeLookup } from '../../redux/pay/paySelectors.js';
import { inviteMember, removeMember, resendInvitation } from '../../services/api/accountApi.js';
import { useServices } from '../../services/ServicesContext.js';
import { runWithRetryToast } from '../shared/errors/runWithRetryToast.js';
import { describePayRate } from '../shared/pay/describePayRate.js';
import { PayRateSheet } from '../shared/pay/PayRateSheet.js';
import { RemoveMemberDialog } from './RemoveMemberDialog.js';

/** The menu for `member`, which is null while no one is selected. */
export function MemberActions({ member, onClose, onChanged }) {
  const { api } = useServices();
  const getPayee = useSelector(selectPayeeLookup);
  const [editedPayeeId, setEditedPayeeId] = useState(null);
  const [memberToRemove, setMemberToRemove] = useState(null);

  function sendChange(sendRequest, { pendingMessage, successMessage }) {
    return runWithRetryToast(async () => {
      showToast({ message: pendingMessage });
      await sendRequest();
      showToast({ message: successMessage });
      onChanged();
    });
  }

  function listItems({ id, userId, email, status }) {
    const sendMessages = {
      pendingMessage: 'Sending…',
      successMessage: `New code sent to ${email}`,
    };
    const revokeMessages = { pendingMessage: 'Revoking…', successMessage: 'Invitation revoked' };
    return [
      status === 'invited' && {
        label: 'Resend invitation',
        description: 'A new code replaces the old one',
        icon: Send,
        onPress: () => sendChange(() => resendInvitation(api, id), sendMessages),
      },
      status === 'invited' && {
        label: 'Revoke invitation',
        description: 'Their code stops working',
        icon: MailX,
        destructive: true,
        onPress: () => sendChange(() => removeMember(api, id), revokeMessages),
      },
      status === 'active' && {
        label: 'Pay percent',
        description: describePayRate(getPayee(userId)),
        icon: HandCoins,
        onPress: () => setEditedPayeeId(userId),
      },
      status === 'active' && {
        label: 'Remove from team',
        icon: UserMinus,
        destructive: true,
        onPress: () => setMemberToRemove(member),
      },
      status === 'removed' && {
        label: 'Invite again',
        description: 'They get their estimates back when they join',
        icon: Send,
        onPress: () => sendChange(() => inviteMember(api, { email }), sendMessages),
      },
    ];
  }

  return (
    <>
      <MenuSheet
        visible={Boolean(member)}
        title={member?.name || member?.email}
        subtitle={member?.name && member.email}
        items={member ? listItems(member) : []}
        onClose={onClose}
      />
      <PayRateSheet payeeId={editedPayeeId} onClose={() => setEditedPayeeId(null)} />
      <RemoveMemberDialog
        member={memberToRemove}
        onClose={() => setMemberToRemove(null)}
        onRemoved={onChanged}
      />
    </>
  );
}
