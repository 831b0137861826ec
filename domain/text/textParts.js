/** Joins the parts that have a value: `joinParts(['Blue', null, 'SUV'])` gives "Blue · SUV". */
export function joinParts(parts, separator = ' · ') {
  return parts.filter(Boolean).join(separator);
}

/** Puts `label` before `value`, unless `value` starts with it, as "PO-5634" starts with "PO". */
export function labelValue(label, value) {
  if (!value) return null;
  const [leadingLetters] = /^[a-z]*/i.exec(value);
  return leadingLetters.toLowerCase() === label.toLowerCase() ? value : `${label} ${value}`;
}
