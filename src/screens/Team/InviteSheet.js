import { invitationSchema } from '@dentwright/domain/accounts/accountSchemas.js';
import { FormEmailField } from '../../components/form/FormEmailField.js';
import { Sheet } from '../../components/Sheet.js';
import { showToast } from '../../components/toast/showToast.js';
import { inviteMember } from '../../services/api/accountApi.js';
import { useServices } from '../../services/ServicesContext.js';
import { SubmitFooter } from '../shared/forms/SubmitFooter.js';
import { useServerForm } from '../shared/forms/useServerForm.js';

/** An address that was typed but not sent is still there when the sheet is opened again. */
export function InviteSheet({ visible, onClose, onInvited }) {
  const { api } = useServices();
  const { form, request, submit } = useServerForm({
    schema: invitationSchema,
    defaultValues: { email: '' },
    send: sendInvitation,
  });

  async function sendInvitation({ email }) {
    const member = await inviteMember(api, { email });
    onClose();
    onInvited();
    showToast({ message: `Invitation sent to ${member.email}` });
    return member;
  }

  function resetSheet() {
    const wasSent = Boolean(request.data);
    form.reset({ email: wasSent ? '' : form.getValues('email') });
    request.reset();
  }

  return (
    <Sheet
      visible={visible}
      title="Invite a technician"
      onClose={onClose}
      onClosed={resetSheet}
      footer={<SubmitFooter label="Send invitation" request={request} onSubmit={submit} />}
    >
      <FormEmailField
        form={form}
        name="email"
        label="E-mail"
        hint="They get a code to join with, and choose their own password"
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
