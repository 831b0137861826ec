/**
 * Shows the messages of `fields` (`{name: message}`) at the form's fields and focuses the first.
 * Returns false when the form has none of those fields.
 */
export function applyFieldErrors(form, fields) {
  const entries = Object.entries(fields ?? {}).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  entries.forEach(([name, message], index) => {
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
  });
  return entries.length > 0;
}
