/** Returns the entries of `values` that differ from `initialValues`. */
export function pickChangedFields(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== initialValues[name]),
  );
}
