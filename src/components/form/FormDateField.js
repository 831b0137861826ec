import { dateCodec } from '../parsing/dateCodec.js';
import { FormParsedField } from './FormParsedField.js';

/** The form value is an ISO date (YYYY-MM-DD), or null when the field is empty. */
export function FormDateField(fieldProps) {
  return (
    <FormParsedField
      codec={dateCodec}
      placeholder="MM/DD/YYYY"
      inputMode="numeric"
      {...fieldProps}
    />
  );
}
