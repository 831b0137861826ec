import { changePasswordSchema } from '@dentwright/domain/accounts/accountSchemas.js';
import { FormPasswordField } from '../../components/form/FormPasswordField.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/toast/showToast.js';
import { changePassword } from '../../services/api/accountApi.js';
import { useServices } from '../../services/ServicesContext.js';
import { NewPasswordField } from '../shared/account/NewPasswordField.js';
import { SubmitFooter } from '../shared/forms/SubmitFooter.js';
import { useDiscardGuard } from '../shared/forms/useDiscardGuard.js';
import { useServerForm } from '../shared/forms/useServerForm.js';

export function ChangePasswordScreen({ navigation }) {
  const { api } = useServices();
  const { form, request, submit } = useServerForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    send: saveAndLeave,
  });
  const guard = useDiscardGuard(form.formState.isDirty);

  async function saveAndLeave(passwords) {
    await changePassword(api, passwords);
    showToast({ message: 'Password changed' });
    guard.leaveScreen();
  }

  return (
    <Screen
      title="Change password"
      onBack={navigation.goBack}
      footer={<SubmitFooter label="Change password" request={request} onSubmit={submit} />}
    >
      <Text color="textMuted">You stay signed in here, and are signed out on other phones.</Text>
      <FormPasswordField
        form={form}
        name="currentPassword"
        label="Current password"
        nextName="newPassword"
      />
      <NewPasswordField
        form={form}
        name="newPassword"
        label="New password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {guard.dialog}
    </Screen>
  );
}
