import { moneyCodec } from '../parsing/moneyCodec.js';
import { FormParsedField } from './FormParsedField.js';

/** The form value is in cents, or null when the field is empty. */
export function FormMoneyField(fieldProps) {
  return (
    <FormParsedField
      codec={moneyCodec}
      prefix="$"
      inputMode="decimal"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
