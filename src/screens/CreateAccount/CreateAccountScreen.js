import { registerSchema } from '@dentwright/domain/accounts/accountSchemas.js';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { FormTextField } from '../../components/form/FormTextField.js';
import { Screen } from '../../components/Screen.js';
import { createAccount } from '../../redux/session/authThunks.js';
import { FullNameField } from '../shared/account/FullNameField.js';
import { NewPasswordField } from '../shared/account/NewPasswordField.js';
import { usePrivacyPolicy } from '../shared/account/usePrivacyPolicy.js';
import { UsernameField } from '../shared/account/UsernameField.js';
import { getDeviceTimeZone } from '../shared/dates/getDeviceTimeZone.js';
import { DiscardChangesGuard } from '../shared/forms/DiscardChangesGuard.js';
import { SubmitFooter } from '../shared/forms/SubmitFooter.js';
import { useServerForm } from '../shared/forms/useServerForm.js';

export function CreateAccountScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const openPrivacyPolicy = usePrivacyPolicy();
  const { form, request, submit } = useServerForm({
    schema: registerSchema,
    defaultValues: { name: '', email: route.params.email, password: '', businessName: '' },
    send: (values) => dispatch(createAccount({ ...values, timeZone: getDeviceTimeZone() })),
  });

  return (
    <Screen
      title="Create account"
      subtitle="For you, or for your whole crew"
      onBack={navigation.goBack}
      footer={<SubmitFooter label="Create account" request={request} onSubmit={submit} />}
    >
      <FullNameField form={form} nextName="email" />
      <UsernameField form={form} nextName="password" />
      <NewPasswordField form={form} name="password" label="Password" nextName="businessName" />
      <FormTextField
        form={form}
        name="businessName"
        label="Business name"
        hint="Printed on your estimates and invoices"
        autoCapitalize="words"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label="Privacy policy" variant="plain" compact onPress={openPrivacyPolicy} />
      <DiscardChangesGuard when={form.formState.isDirty} />
    </Screen>
  );
}
