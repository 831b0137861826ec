import { DELETION_GRACE_DAYS } from '@dentwright/domain/accounts/deletion.js';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../../components/ConfirmDialog.js';
import { requestDataDeletion } from '../../../redux/session/profileThunks.js';
import { selectBusinessName, selectIsOwner } from '../../../redux/session/sessionSelectors.js';
import { RequestError } from '../requests/RequestError.js';
import { useServerRequest } from '../requests/useServerRequest.js';

function describeConsequence({ isOwner, businessName }) {
  const consequence = isOwner
    ? `This deletes all of ${businessName}: every estimate, invoice, customer and photo, and everyone's account.`
    : `This deletes your account, name and e-mail address. Your estimates stay with ${businessName}.`;
  return `${consequence} You have ${DELETION_GRACE_DAYS} days to change your mind. After that it cannot be undone.`;
}

export function DeletionDialog({ visible, onExport, onClose }) {
  const dispatch = useDispatch();
  const isOwner = useSelector(selectIsOwner);
  const businessName = useSelector(selectBusinessName);
  const request = useServerRequest((action) => action());

  async function requestDeletion() {
    await dispatch(requestDataDeletion());
    onClose();
  }

  return (
    <ConfirmDialog
      visible={visible}
      title={isOwner ? 'Delete the whole business?' : 'Delete your personal data?'}
      message={describeConsequence({ isOwner, businessName })}
      confirmLabel="Request deletion"
      destructive
      onConfirm={() => request.run(requestDeletion)}
      secondaryLabel={isOwner ? 'Export everything first' : undefined}
      onSecondary={() => request.run(onExport)}
      onCancel={onClose}
      onClosed={request.reset}
    >
      {request.error && <RequestError request={request} />}
    </ConfirmDialog>
  );
}
