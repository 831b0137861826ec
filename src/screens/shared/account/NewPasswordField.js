import { MIN_PASSWORD_LENGTH } from '@dentwright/domain/accounts/accountSchemas.js';
import { FormPasswordField } from '../../../components/form/FormPasswordField.js';

export function NewPasswordField(fieldProps) {
  return (
    <FormPasswordField isNew hint={`At least ${MIN_PASSWORD_LENGTH} characters`} {...fieldProps} />
  );
}
