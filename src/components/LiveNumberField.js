import { createNumberCodec } from './parsing/numberCodec.js';
import { useLiveInput } from './parsing/useLiveInput.js';
import { TextField } from './TextField.js';

/** For screens without a submit button. An empty field commits `emptyValue`. */
export function LiveNumberField({
  value,
  onCommit,
  min = 0,
  max,
  decimals = 0,
  emptyValue = 0,
  ...fieldProps
}) {
  const codec = createNumberCodec({ min, max, decimals });
  const inputProps = useLiveInput({ value, onCommit, codec, emptyValue });
  return (
    <TextField
      inputMode={decimals > 0 ? 'decimal' : 'numeric'}
      placeholder={emptyValue === 0 ? '0' : undefined}
      selectTextOnFocus
      {...fieldProps}
      {...inputProps}
      error={inputProps.error ?? fieldProps.error}
    />
  );
}
