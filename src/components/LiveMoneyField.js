import { moneyCodec } from './parsing/moneyCodec.js';
import { useLiveInput } from './parsing/useLiveInput.js';
import { TextField } from './TextField.js';

/** For screens without a submit button. An empty field commits `emptyValue`. */
export function LiveMoneyField({ cents, onCommit, emptyValue = 0, ...fieldProps }) {
  const inputProps = useLiveInput({ value: cents, onCommit, codec: moneyCodec, emptyValue });
  return (
    <TextField
      prefix="$"
      inputMode="decimal"
      placeholder={emptyValue === 0 ? '0.00' : undefined}
      selectTextOnFocus
      {...fieldProps}
      {...inputProps}
      error={inputProps.error ?? fieldProps.error}
    />
  );
}
