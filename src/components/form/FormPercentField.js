import { FormNumberField } from './FormNumberField.js';

export function FormPercentField(fieldProps) {
  return <FormNumberField max={100} decimals={2} suffix="%" selectTextOnFocus {...fieldProps} />;
}
