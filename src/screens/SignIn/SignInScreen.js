import { loginSchema } from '@dentwright/domain/accounts/accountSchemas.js';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Column } from '../../components/Column.js';
import { FormPasswordField } from '../../components/form/FormPasswordField.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { spacing } from '../../components/theme/tokens.js';
import { signIn } from '../../redux/session/authThunks.js';
import { selectSignOut } from '../../redux/session/sessionSelectors.js';
import { UsernameField } from '../shared/account/UsernameField.js';
import { SubmitFooter } from '../shared/forms/SubmitFooter.js';
import { useServerForm } from '../shared/forms/useServerForm.js';
import { BrandHeader } from './BrandHeader.js';
import { SignOutBanner } from './SignOutBanner.js';

export function SignInScreen({ navigation }) {
  const dispatch = useDispatch();
  const signOut = useSelector(selectSignOut);
  const { form, request, submit } = useServerForm({
    schema: loginSchema,
    defaultValues: { email: signOut?.reason === 'unauthorized' ? signOut.email : '', password: '' },
    send: (credentials) => dispatch(signIn(credentials)),
  });

  const openWithEmail = (routeName) =>
    navigation.navigate(routeName, { email: form.getValues('email') });

  return (
    <Screen
      headerContent={<BrandHeader />}
      footer={<SubmitFooter label="Sign in" request={request} onSubmit={submit} />}
    >
      <Column style={styles.fields}>
        {signOut && <SignOutBanner signOut={signOut} />}
        <UsernameField form={form} nextName="password" />
        <Column gap="none">
          <FormPasswordField
            form={form}
            name="password"
            label="Password"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          <Row justify="flex-end">
            <Button
              label="Reset password"
              variant="plain"
              compact
              onPress={() => openWithEmail('ResetPassword')}
            />
          </Row>
        </Column>
      </Column>

      <Column gap="sm">
        <Text variant="secondary" color="textMuted" align="center">
          New to Dentwright?
        </Text>
        <Row wrap>
          <Button
            label="Create account"
            variant="secondary"
            compact
            style={styles.link}
            onPress={() => openWithEmail('CreateAccount')}
          />
          <Button
            label="Join a team"
            variant="secondary"
            compact
            style={styles.link}
            onPress={() => openWithEmail('JoinTeam')}
          />
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: spacing.sm },
  link: { flexGrow: 1, flexBasis: '40%' },
});
