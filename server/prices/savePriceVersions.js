import { isDeepStrictEqual } from 'node:util';
import {
  applyMatrixSettings,
  getMatrixSettings,
} from '@dentwright/domain/priceLists/matrixSettings.js';
import { createInvalidInputError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { ApiError } from '../errors/ApiError.js';
import { loadBuiltInMatrices, loadPriceList, replacePrices } from './priceListStore.js';

function assertSameListType({ listType }, { prices }) {
  if (prices.listType === listType) return;
  throw createInvalidInputError({ 'prices.listType': `This list's type is ${listType}` });
}

/** A repeat of a save whose reply was lost has a stale base but equal prices, and succeeds. */
function assertBaseIsCurrent(priceList, { baseVersionId, prices }) {
  if (baseVersionId === priceList.currentVersionId) return;
  if (isDeepStrictEqual(prices, priceList.prices)) return;
  const message = `${priceList.name} was changed on another device, so nothing was saved`;
  throw new ApiError(409, 'stale_prices', message);
}

function findChangedMatrixSettings(saves) {
  const changedEntries = saves
    .filter(({ priceList }) => priceList.builtIn)
    .flatMap(({ priceList, prices }) => {
      const previousSettings = getMatrixSettings(priceList.prices);
      const entries = Object.entries(getMatrixSettings(prices));
      return entries.filter(([name, value]) => value !== previousSettings[name]);
    });
  return Object.fromEntries(changedEntries);
}

/**
 * Saves each `{priceListId, baseVersionId, prices}` as a new version, and returns the lists. A new
 * aluminum percent or oversize price on one built-in matrix is applied to all four.
 */
export async function savePriceVersions(transaction, items) {
  const saves = [];
  for (const item of items) {
    const priceList = await loadPriceList(transaction, item.priceListId);
    assertSameListType(priceList, item);
    assertBaseIsCurrent(priceList, item);
    saves.push({ priceList, prices: item.prices });
  }

  const matrixSettings = findChangedMatrixSettings(saves);
  const savedLists = [];
  for (const { priceList, prices } of saves) {
    const nextPrices = priceList.builtIn ? applyMatrixSettings(prices, matrixSettings) : prices;
    savedLists.push(await replacePrices(transaction, priceList, nextPrices));
  }
  await saveMatrixSettings(transaction, matrixSettings);
  return savedLists;
}

export async function saveMatrixSettings(transaction, matrixSettings) {
  for (const matrix of await loadBuiltInMatrices(transaction)) {
    await replacePrices(transaction, matrix, applyMatrixSettings(matrix.prices, matrixSettings));
  }
}
