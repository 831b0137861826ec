import { ChoiceChips } from '../ChoiceChips.js';
import { useChoiceController } from './useChoiceController.js';

export function FormChoiceField({ form, name, onChange, ...fieldProps }) {
  const controlProps = useChoiceController({ form, name, onChange });
  return <ChoiceChips {...controlProps} {...fieldProps} />;
}
