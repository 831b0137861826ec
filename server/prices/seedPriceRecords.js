import { randomUUID } from 'node:crypto';
import { WORK_TYPE_LABELS, WORK_TYPES } from '@dentwright/domain/estimates/workTypes.js';
import { getDefaultListField } from '@dentwright/domain/priceLists/priceLists.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import {
  STARTER_RI_CATALOG,
  STARTER_RI_RATE_CENTS,
} from '@dentwright/domain/priceLists/starterRiCatalog.js';
import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { insertPriceList } from './priceListStore.js';

const STARTER_LISTS = [
  { name: 'Standard hail', prices: STARTER_PRICES.hailByPanel },
  { name: 'Retail by the inch', prices: STARTER_PRICES.byInch },
  { name: 'Dealer per car', prices: STARTER_PRICES.flat },
];

/** Gives a new organization its matrices, starter lists, default lists and R&I catalog. */
export async function seedPriceRecords(transaction) {
  const settings = { riRateCents: STARTER_RI_RATE_CENTS };
  for (const workType of WORK_TYPES) {
    const matrix = await insertPriceList(transaction, {
      name: `${WORK_TYPE_LABELS[workType]} matrix`,
      prices: STARTER_PRICES.matrix,
      matrixWorkType: workType,
      builtIn: true,
    });
    settings[getDefaultListField(workType)] = matrix.id;
  }
  for (const starterList of STARTER_LISTS) await insertPriceList(transaction, starterList);
  for (const patch of STARTER_RI_CATALOG) {
    await transaction.writePatch({ kind: 'riCatalogItem', id: randomUUID(), patch });
  }
  await transaction.writePatch({ kind: 'settings', id: SETTINGS_ID, patch: settings });
}
