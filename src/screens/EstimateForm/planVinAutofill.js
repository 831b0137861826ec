const EMPTY_VEHICLE = { year: null, make: '', model: '', bodyStyle: null };

const isSameValue = (first, second) =>
  String(first).trim().toLowerCase() === String(second).toLowerCase();

/**
 * Decides which form `values` a `decoded` VIN may set. A value is replaceable when it is empty or is
 * still the one in `autofilled`; any other was typed, and differs from the VIN only as a conflict.
 *
 * @returns {{updates: object, conflictNames: string[]}} `updates` is also the next call's `autofilled`.
 */
export function planVinAutofill({ values, decoded, autofilled }) {
  const updates = {};
  const conflictNames = [];
  for (const [name, emptyValue] of Object.entries(EMPTY_VEHICLE)) {
    if (values[name] === emptyValue || values[name] === autofilled[name]) {
      // An earlier VIN's details are cleared, but some body style stays selected.
      updates[name] = decoded[name] ?? (name === 'bodyStyle' ? values[name] : emptyValue);
    } else if (name in decoded && !isSameValue(values[name], decoded[name])) {
      conflictNames.push(name);
    }
  }
  return { updates, conflictNames };
}
