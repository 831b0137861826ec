import { FormTextField } from '../../../components/form/FormTextField.js';

export function ReasonField(fieldProps) {
  return (
    <FormTextField
      name="reason"
      label="Reason"
      hint="For your team. Never printed."
      {...fieldProps}
    />
  );
}
