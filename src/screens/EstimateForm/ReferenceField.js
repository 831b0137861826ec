import { FormTextField } from '../../components/form/FormTextField.js';

/** An optional plate, stock, RO or PO number. It is text, so letters and leading zeros are kept. */
export function ReferenceField(fieldProps) {
  return (
    <FormTextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
