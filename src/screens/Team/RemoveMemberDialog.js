import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { showToast } from '../../components/toast/showToast.js';
import { removeMember } from '../../services/api/accountApi.js';
import { useServices } from '../../services/ServicesContext.js';
import { RequestError } from '../shared/requests/RequestError.js';
import { useServerRequest } from '../shared/requests/useServerRequest.js';

export function RemoveMemberDialog({ member, onClose, onRemoved }) {
  const { api } = useServices();
  const request = useServerRequest(async () => {
    await removeMember(api, member.id);
    onClose();
    onRemoved();
    showToast({ message: `${member.name} was removed` });
  });

  return (
    <ConfirmDialog
      visible={Boolean(member)}
      title={`Remove ${member?.name}?`}
      message="They are signed out, and approval links they sent stop working. Their estimates stay with you. Work they have not synced reaches you only if you invite them back."
      confirmLabel="Remove"
      destructive
      onConfirm={request.run}
      onCancel={onClose}
      onClosed={request.reset}
    >
      {request.error && <RequestError request={request} />}
    </ConfirmDialog>
  );
}
