/**
 * Takes one column's prices in bracket order. Returns `{index, previousIndex}` for each price that
 * is lower than the nearest priced bracket before it.
 */
export function findPriceDrops(columnCents) {
  const pricedIndexes = [...columnCents.keys()].filter((index) =>
    Number.isInteger(columnCents[index]),
  );
  return pricedIndexes
    .slice(1)
    .map((index, position) => ({ index, previousIndex: pricedIndexes[position] }))
    .filter(({ index, previousIndex }) => columnCents[index] < columnCents[previousIndex]);
}
