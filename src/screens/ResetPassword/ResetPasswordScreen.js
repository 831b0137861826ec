import { resetRequestSchema } from '@dentwright/domain/accounts/accountSchemas.js';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { requestResetCode } from '../../services/api/accountApi.js';
import { useServices } from '../../services/ServicesContext.js';
import { UsernameField } from '../shared/account/UsernameField.js';
import { SubmitFooter } from '../shared/forms/SubmitFooter.js';
import { useServerForm } from '../shared/forms/useServerForm.js';

export function ResetPasswordScreen({ navigation, route }) {
  const { api } = useServices();
  const { form, request, submit } = useServerForm({
    schema: resetRequestSchema,
    defaultValues: { email: route.params.email },
    async send({ email }) {
      await requestResetCode(api, { email });
      navigation.navigate('ConfirmReset', { email, wasCodeSent: true });
    },
  });

  return (
    <Screen
      title="Reset password"
      onBack={navigation.goBack}
      footer={<SubmitFooter label="Send code" request={request} onSubmit={submit} />}
    >
      <Text color="textMuted">
        We'll e-mail you a code. Enter it on the next screen and choose a new password.
      </Text>
      <UsernameField form={form} enterKeyHint="send" onSubmitEditing={submit} />
      <Button
        label="I already have a code"
        variant="plain"
        compact
        onPress={() => navigation.navigate('ConfirmReset', { email: form.getValues('email') })}
      />
    </Screen>
  );
}
