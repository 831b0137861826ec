import { FormPercentField } from './FormPercentField.js';

const TAX_RATE_DECIMALS = 4;

/** Edits the form's `taxRatePct`, which is 0 when the field is empty. */
export function FormTaxRateField(fieldProps) {
  return (
    <FormPercentField
      name="taxRatePct"
      decimals={TAX_RATE_DECIMALS}
      emptyValue={0}
      {...fieldProps}
    />
  );
}
