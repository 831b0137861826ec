import { useController } from 'react-hook-form';
import { useParsedText } from '../parsing/useParsedText.js';
import { TextField } from '../TextField.js';
import { getReturnKeyProps } from './getReturnKeyProps.js';

/** Text that does not parse is stored as NaN, which every schema rejects. */
export function FormParsedField({ form, name, nextName, codec, emptyValue = null, ...fieldProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { text, parseError, updateText, formatText } = useParsedText({
    value: field.value,
    codec,
    emptyValue,
  });

  return (
    <TextField
      ref={field.ref}
      value={text}
      error={fieldState.error && (parseError ?? fieldState.error.message)}
      enterKeyHint="done"
      onChangeText={(nextText) => field.onChange(updateText(nextText, NaN))}
      onBlur={() => {
        formatText();
        field.onBlur();
      }}
      {...getReturnKeyProps(form, nextName)}
      {...fieldProps}
    />
  );
}
