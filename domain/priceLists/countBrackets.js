/** Returns the index of the `{min, max}` bracket that holds `count`, or -1. A null `max` is open. */
export function findBracketIndex(brackets, count) {
  return brackets.findIndex(({ min, max }) => count >= min && (max === null || count <= max));
}

export function formatBracket({ min, max }) {
  if (max === null) return `${min}+`;
  return min === max ? String(min) : `${min}–${max}`;
}

export function findOverlappingBracket(brackets, { min, max }) {
  return brackets.find((other) => other.min <= (max ?? Infinity) && min <= (other.max ?? Infinity));
}
