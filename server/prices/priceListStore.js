import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { WORK_TYPES } from '@dentwright/domain/estimates/workTypes.js';
import { findBuiltInMatrix } from '@dentwright/domain/priceLists/priceLists.js';
import { ApiError } from '../errors/ApiError.js';

// A "price list" in this directory is a priceList record joined with its current version's `prices`.
// A `reader` is a record transaction, or the result of `records.createReader`.

async function joinPrices(reader, record) {
  const { prices } = await reader.getRecord('priceListVersion', record.currentVersionId);
  return { ...record, prices };
}

export async function loadPriceList(reader, id) {
  const record = await reader.getRecord('priceList', id);
  if (!record) throw new ApiError(404, 'not_found', 'This price list was not found');
  return joinPrices(reader, record);
}

/** Returns the four built-in matrices in the order of WORK_TYPES. */
export async function loadBuiltInMatrices(reader) {
  const records = await reader.listRecords('priceList');
  const matrices = [];
  for (const workType of WORK_TYPES) {
    matrices.push(await joinPrices(reader, findBuiltInMatrix(records, workType)));
  }
  return matrices;
}

async function writeVersion(transaction, priceListId, prices) {
  const id = randomUUID();
  await transaction.writePatch({ kind: 'priceListVersion', id, patch: { priceListId, prices } });
  return id;
}

export async function insertPriceList(
  transaction,
  { id = randomUUID(), name, prices, matrixWorkType = null, builtIn = false },
) {
  const currentVersionId = await writeVersion(transaction, id, prices);
  const { listType } = prices;
  const patch = { name, listType, matrixWorkType, builtIn, archived: false, currentVersionId };
  await transaction.writePatch({ kind: 'priceList', id, patch });
  return { id, ...patch, prices };
}

/** Unchanged prices make no version, so that drafts are not offered an update that changes nothing. */
export async function replacePrices(transaction, priceList, prices) {
  if (isDeepStrictEqual(prices, priceList.prices)) return priceList;
  const currentVersionId = await writeVersion(transaction, priceList.id, prices);
  await transaction.writePatch({
    kind: 'priceList',
    id: priceList.id,
    patch: { currentVersionId },
  });
  return { ...priceList, currentVersionId, prices };
}
