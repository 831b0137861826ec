import { useController } from 'react-hook-form';
import { TextField } from '../TextField.js';
import { getReturnKeyProps } from './getReturnKeyProps.js';

export function FormTextField({ form, name, nextName, onChangeText, ...fieldProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={field.onBlur}
      {...getReturnKeyProps(form, nextName)}
      {...fieldProps}
    />
  );
}
