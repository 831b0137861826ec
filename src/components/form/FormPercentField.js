import { FormNumberField } from './FormNumberField.js';

export function FormPercentField(fieldProps) {
  return <FormNumberField decimals={2} suffix="%" selectTextOnFocus {...fieldProps} />;
}
