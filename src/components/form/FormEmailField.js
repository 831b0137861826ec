import { FormTextField } from './FormTextField.js';

export function FormEmailField(fieldProps) {
  return (
    <FormTextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...fieldProps} />
  );
}
