import { moneyCodec } from './parsing/moneyCodec.js';
import { useLiveInput } from './parsing/useLiveInput.js';
import { TextField } from './TextField.js';

/** For screens without a submit button. An empty field commits 0. */
export function LiveMoneyField({ cents, onCommit, ...fieldProps }) {
  const inputProps = useLiveInput({ value: cents, onCommit, codec: moneyCodec, emptyValue: 0 });
  return (
    <TextField
      prefix="$"
      inputMode="decimal"
      placeholder="0.00"
      selectTextOnFocus
      {...fieldProps}
      {...inputProps}
      error={inputProps.error ?? fieldProps.error}
    />
  );
}
