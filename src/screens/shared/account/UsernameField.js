import { FormEmailField } from '../../../components/form/FormEmailField.js';

/** The account's e-mail, marked so that a password manager stores it with the password. */
export function UsernameField(fieldProps) {
  return <FormEmailField name="email" label="E-mail" autoComplete="username" {...fieldProps} />;
}
