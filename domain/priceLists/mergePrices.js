import isEqual from 'fast-deep-equal';

const IDENTITY_FIELDS = ['key', 'min', 'max', 'maxInches', 'mode', 'per'];

/** Two values merge part by part only while they describe the same rows, rules or mode. */
function getStructure(value) {
  if (Array.isArray(value)) return value.map(getStructure);
  return value && typeof value === 'object' ? IDENTITY_FIELDS.map((field) => value[field]) : null;
}

/**
 * Three-way merge: applies the changes from `base` to `local` on top of `remote`. Where both sides
 * changed one value, or one side restructured a table that both changed, `local` wins.
 */
export function mergePrices({ base, local, remote }) {
  if (isEqual(local, base)) return remote;
  const structure = getStructure(base);
  const isMergeable =
    structure !== null && [local, remote].every((side) => isEqual(getStructure(side), structure));
  if (!isMergeable) return local;

  const mergeAt = (key) => mergePrices({ base: base[key], local: local[key], remote: remote[key] });
  return Array.isArray(local)
    ? local.map((_, index) => mergeAt(index))
    : Object.fromEntries(Object.keys(remote).map((key) => [key, mergeAt(key)]));
}
