import { createNumberCodec } from '../parsing/numberCodec.js';
import { FormParsedField } from './FormParsedField.js';

/** The form value is a number, or null when the field is empty. The schema checks its range. */
export function FormNumberField({ decimals = 0, ...fieldProps }) {
  return (
    <FormParsedField
      codec={createNumberCodec({ decimals })}
      inputMode={decimals > 0 ? 'decimal' : 'numeric'}
      {...fieldProps}
    />
  );
}
