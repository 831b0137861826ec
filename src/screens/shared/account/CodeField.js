import { CODE_LENGTH } from '@dentwright/domain/accounts/accountSchemas.js';
import { FormTextField } from '../../../components/form/FormTextField.js';

export function CodeField(fieldProps) {
  return (
    <FormTextField
      name="code"
      label="Code"
      hint={`The ${CODE_LENGTH} digits in the e-mail`}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...fieldProps}
    />
  );
}
