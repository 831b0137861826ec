import { FormTextField } from '../../../components/form/FormTextField.js';

export function FullNameField(fieldProps) {
  return (
    <FormTextField
      name="name"
      label="Your name"
      autoComplete="name"
      autoCapitalize="words"
      {...fieldProps}
    />
  );
}
