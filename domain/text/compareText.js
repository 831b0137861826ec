/** Orders by code unit, since locale collation differs between a phone and the server. */
export function compareText(first, second) {
  return Number(first > second) - Number(first < second);
}
