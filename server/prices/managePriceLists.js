import { WORK_TYPES } from '@dentwright/domain/estimates/workTypes.js';
import {
  findBuiltInMatrix,
  getDefaultListField,
} from '@dentwright/domain/priceLists/priceLists.js';
import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { ApiError, createFieldError } from '../errors/ApiError.js';
import { insertPriceList, loadPriceList } from './priceListStore.js';

/** Phones keep every list in memory. */
const MAX_PRICE_LISTS = 500;

function assertUniqueName(name, otherRecords) {
  const duplicate = otherRecords.find((record) => record.name.toLowerCase() === name.toLowerCase());
  if (!duplicate) return;
  const message = `${duplicate.archived ? 'An archived' : 'Another'} list already has this name`;
  throw createFieldError(409, 'name_taken', 'name', message);
}

export async function createPriceList(transaction, { name, prices, matrixWorkType }) {
  const records = await transaction.listRecords('priceList');
  if (records.length >= MAX_PRICE_LISTS) {
    throw new ApiError(
      409,
      'too_many_price_lists',
      `A business can have ${MAX_PRICE_LISTS} price lists at most`,
    );
  }
  assertUniqueName(name, records);
  return insertPriceList(transaction, {
    name,
    prices,
    matrixWorkType: prices.listType === 'matrix' ? (matrixWorkType ?? 'retail') : null,
  });
}

export async function duplicatePriceList(transaction, id, name) {
  const { prices, matrixWorkType } = await loadPriceList(transaction, id);
  return createPriceList(transaction, { name, prices, matrixWorkType });
}

async function resetDefaultsToMatrix(transaction, archivedId, records) {
  const settings = await transaction.getRecord('settings', SETTINGS_ID);
  for (const workType of WORK_TYPES) {
    const field = getDefaultListField(workType);
    if (settings[field] !== archivedId) continue;
    const patch = { [field]: findBuiltInMatrix(records, workType).id };
    await transaction.writePatch({ kind: 'settings', id: SETTINGS_ID, patch });
  }
}

/** `patch` holds `name`, `archived` or both. */
export async function updatePriceList(transaction, id, patch) {
  const priceList = await loadPriceList(transaction, id);
  if (priceList.builtIn) {
    throw new ApiError(409, 'built_in_list', 'A work type’s matrix cannot be renamed or archived');
  }
  const otherRecords = (await transaction.listRecords('priceList')).filter(
    (record) => record.id !== id,
  );
  if (patch.name) assertUniqueName(patch.name, otherRecords);
  if (patch.archived) await resetDefaultsToMatrix(transaction, id, otherRecords);
  await transaction.writePatch({ kind: 'priceList', id, patch });
  return { ...priceList, ...patch };
}
