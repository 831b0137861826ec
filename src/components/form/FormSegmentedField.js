import { FieldFrame } from '../FieldFrame.js';
import { SegmentedControl } from '../SegmentedControl.js';
import { useChoiceController } from './useChoiceController.js';

export function FormSegmentedField({ form, name, label, options, onSelect }) {
  const { ref, error, value, onChange } = useChoiceController({ form, name, onChange: onSelect });
  return (
    <FieldFrame ref={ref} label={label} error={error}>
      <SegmentedControl fill label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
