import { SelectField } from '../SelectField.js';
import { useChoiceController } from './useChoiceController.js';

export function FormSelectField({ form, name, onChange, ...fieldProps }) {
  const controlProps = useChoiceController({ form, name, onChange });
  return <SelectField {...controlProps} {...fieldProps} />;
}
