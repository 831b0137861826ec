import { useRef } from 'react';
import { useParsedText } from './useParsedText.js';

/**
 * Returns TextField props that commit each keystroke. Invalid text restores the value that the
 * field had on focus, so that typing 1000 into a field limited to 999 does not leave 100 saved.
 */
export function useLiveInput({ value, onCommit, ...parseOptions }) {
  const { text, parseError, updateText, formatText } = useParsedText({ value, ...parseOptions });
  const valueOnFocusRef = useRef(value);

  return {
    value: text,
    error: parseError,
    enterKeyHint: 'done',
    onFocus() {
      valueOnFocusRef.current = value;
    },
    onChangeText(nextText) {
      const nextValue = updateText(nextText, valueOnFocusRef.current ?? parseOptions.emptyValue);
      if (nextValue !== value) onCommit(nextValue);
    },
    onBlur: formatText,
  };
}
