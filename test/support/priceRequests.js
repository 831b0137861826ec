export async function fetchPriceList(account, name) {
  const { body } = await account.request('GET', '/price-lists');
  const { id } = body.items.find((priceList) => priceList.name === name);
  return (await account.request('GET', `/price-lists/${id}`)).body;
}

export async function fetchCellCents(account, { workType, size, bracket }) {
  const { body } = await account.request('GET', '/price-cells');
  return body.items.find(
    (cell) => cell.workType === workType && cell.size === size && cell.bracket === bracket,
  ).priceCents;
}

export function putCellCents(account, cell, priceCents) {
  return account.request('PUT', '/price-cells', { items: [{ ...cell, priceCents }] });
}

/** Saves `changes` to the prices of `priceList`, based on the version that it was fetched at. */
export function postPriceChanges(account, priceList, changes) {
  const item = {
    priceListId: priceList.id,
    baseVersionId: priceList.currentVersionId,
    prices: { ...priceList.prices, ...changes },
  };
  return account.request('POST', '/price-list-versions', { items: [item] });
}
