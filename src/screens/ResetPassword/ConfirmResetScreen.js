import { resetConfirmSchema } from '@dentwright/domain/accounts/accountSchemas.js';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useDispatch } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { showToast } from '../../components/toast/showToast.js';
import { resetPassword } from '../../redux/session/authThunks.js';
import { requestResetCode } from '../../services/api/accountApi.js';
import { useServices } from '../../services/ServicesContext.js';
import { CodeField } from '../shared/account/CodeField.js';
import { NewPasswordField } from '../shared/account/NewPasswordField.js';
import { UsernameField } from '../shared/account/UsernameField.js';
import { runWithRetryToast } from '../shared/errors/runWithRetryToast.js';
import { SubmitFooter } from '../shared/forms/SubmitFooter.js';
import { useServerForm } from '../shared/forms/useServerForm.js';
import { useBackToFirstScreen } from '../shared/navigation/useBackToFirstScreen.js';

export function ConfirmResetScreen({ route }) {
  const { email = '', code = '', wasCodeSent = false } = route.params ?? {};
  const dispatch = useDispatch();
  const { api } = useServices();
  const goBack = useBackToFirstScreen();
  const { form, request, submit } = useServerForm({
    schema: resetConfirmSchema,
    // Not `defaultValues`: the e-mail's link can arrive while this screen is open.
    values: { email, code, password: '' },
    send: (values) => dispatch(resetPassword(values)),
  });

  async function resendCode() {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    await requestResetCode(api, form.getValues());
    showToast({ message: 'A new code is on its way' });
  }

  return (
    <Screen
      title="Choose a new password"
      subtitle="Signs you out on other phones"
      onBack={goBack}
      footer={<SubmitFooter label="Save and sign in" request={request} onSubmit={submit} />}
    >
      {wasCodeSent && (
        <Banner
          icon={MailCheck}
          title="Check your e-mail"
          message="If the code doesn't arrive in a minute, look in your spam folder."
        />
      )}
      <UsernameField form={form} nextName="code" />
      <CodeField form={form} nextName="password" />
      <NewPasswordField
        form={form}
        name="password"
        label="New password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        label="Send a new code"
        variant="plain"
        compact
        onPress={() => runWithRetryToast(resendCode)}
      />
    </Screen>
  );
}
