import { useController } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow.js';

export function FormSwitchField({ form, name, ...rowProps }) {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
