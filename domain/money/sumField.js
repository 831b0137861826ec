/** A null value, such as the `cents` of a line that needs a price, adds nothing. */
export function sumField(items, fieldName) {
  return items.reduce((sum, item) => sum + (item[fieldName] ?? 0), 0);
}
