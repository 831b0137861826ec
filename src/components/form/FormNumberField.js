import { createNumberCodec } from '../parsing/numberCodec.js';
import { FormParsedField } from './FormParsedField.js';

/** The form value is a number, or null when the field is empty. */
export function FormNumberField({ min, max, decimals = 0, ...fieldProps }) {
  return (
    <FormParsedField
      codec={createNumberCodec({ min, max, decimals })}
      inputMode={decimals > 0 ? 'decimal' : 'numeric'}
      {...fieldProps}
    />
  );
}
