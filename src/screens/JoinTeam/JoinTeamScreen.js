import { joinSchema } from '@dentwright/domain/accounts/accountSchemas.js';
import { useDispatch } from 'react-redux';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { joinTeam } from '../../redux/session/authThunks.js';
import { CodeField } from '../shared/account/CodeField.js';
import { FullNameField } from '../shared/account/FullNameField.js';
import { NewPasswordField } from '../shared/account/NewPasswordField.js';
import { UsernameField } from '../shared/account/UsernameField.js';
import { DiscardChangesGuard } from '../shared/forms/DiscardChangesGuard.js';
import { SubmitFooter } from '../shared/forms/SubmitFooter.js';
import { useServerForm } from '../shared/forms/useServerForm.js';
import { useBackToFirstScreen } from '../shared/navigation/useBackToFirstScreen.js';

export function JoinTeamScreen({ route }) {
  const { email = '', code = '' } = route.params ?? {};
  const dispatch = useDispatch();
  const goBack = useBackToFirstScreen();
  const { form, request, submit } = useServerForm({
    schema: joinSchema,
    // Not `defaultValues`: the invitation's link can arrive while this screen is open.
    values: { email, code, name: '', password: '' },
    send: (values) => dispatch(joinTeam(values)),
  });

  return (
    <Screen
      title="Join a team"
      onBack={goBack}
      footer={<SubmitFooter label="Join team" request={request} onSubmit={submit} />}
    >
      <Text color="textMuted">
        Enter the code from your invitation. No code? Ask your account owner to invite you.
      </Text>
      <UsernameField form={form} nextName="code" />
      <CodeField form={form} nextName="name" />
      <FullNameField form={form} nextName="password" />
      <NewPasswordField
        form={form}
        name="password"
        label="Choose a password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <DiscardChangesGuard when={form.formState.isDirty} />
    </Screen>
  );
}
