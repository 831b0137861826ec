/** Copies the named fields of `source` that hold a value, which keeps stored copies sparse. */
export function pickFields(source, fieldNames) {
  const picked = {};
  for (const name of fieldNames) {
    const value = source[name];
    if (value != null && value !== '' && value !== false) picked[name] = value;
  }
  return picked;
}
