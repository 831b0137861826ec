import { useState } from 'react';

/**
 * Holds the text of a field whose value is not a string. The typed text is shown for as long as it
 * stands for `value`; when `value` changes for another reason, its formatted form is shown.
 */
export function useParsedText({ value, codec, emptyValue, showsEmptyValue = false }) {
  const [draft, setDraft] = useState(null);
  const [previousValue, setPreviousValue] = useState(value);

  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (draft && !Object.is(draft.value, value)) setDraft(null);
  }

  /** Returns the value that `text` stands for: `fallbackValue` if it does not parse. */
  function updateText(text, fallbackValue) {
    const trimmedText = text.trim();
    const parsed = trimmedText === '' ? { value: emptyValue } : codec.parse(trimmedText);
    const nextValue = parsed.error ? fallbackValue : parsed.value;
    setDraft({ text, value: nextValue, error: parsed.error });
    return nextValue;
  }

  function formatText() {
    if (!draft?.error) setDraft(null);
  }

  const isBlank =
    value == null ||
    value === '' ||
    Number.isNaN(value) ||
    (value === emptyValue && !showsEmptyValue);
  const formattedValue = isBlank ? '' : codec.format(value);
  return { text: draft?.text ?? formattedValue, parseError: draft?.error, updateText, formatText };
}
