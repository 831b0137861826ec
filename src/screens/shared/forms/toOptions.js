/** Converts `{value: label}` to the `options` of a choice component. */
export function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
