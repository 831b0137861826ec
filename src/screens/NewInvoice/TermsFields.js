import { FieldRow } from '../../components/FieldRow.js';
import { FormNumberField } from '../../components/form/FormNumberField.js';
import { FormTextField } from '../../components/form/FormTextField.js';

export function PoNumberField({ isRequired, ...fieldProps }) {
  return (
    <FormTextField
      name="poNumber"
      label="PO number"
      optional={!isRequired}
      hint={isRequired ? 'This customer needs one' : undefined}
      autoCapitalize="characters"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function TermsFields({ form, isPoRequired }) {
  return (
    <FieldRow>
      <PoNumberField form={form} isRequired={isPoRequired} />
      <FormNumberField
        form={form}
        name="termsDays"
        label="Days to pay"
        emptyValue={0}
        placeholder="On receipt"
      />
    </FieldRow>
  );
}
