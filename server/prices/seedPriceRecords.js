import { WORK_TYPE_LABELS, WORK_TYPES } from '@dentwright/domain/estimates/workTypes.js';
import { getDefaultListField } from '@dentwright/domain/priceLists/priceLists.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import {
  STARTER_RI_CATALOG,
  STARTER_RI_RATE_CENTS,
} from '@dentwright/domain/priceLists/starterRiCatalog.js';
import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { deriveId } from '../security/deriveId.js';
import { insertPriceList } from './priceListStore.js';

const STARTER_LISTS = [
  { name: 'Standard hail', prices: STARTER_PRICES.hailByPanel },
  { name: 'Retail by the inch', prices: STARTER_PRICES.byInch },
  { name: 'Dealer per car', prices: STARTER_PRICES.flat },
];

/**
 * Gives a new organization its matrices, starter lists, default lists and R&I catalog. Their ids
 * derive from their names, so that when a restore seeds the organization again, a phone's copies
 * replace these records instead of duplicating them.
 */
export async function seedPriceRecords(transaction, orgId) {
  const settings = { riRateCents: STARTER_RI_RATE_CENTS };
  for (const workType of WORK_TYPES) {
    const matrix = await insertPriceList(transaction, {
      id: deriveId(orgId, `matrix.${workType}`),
      name: `${WORK_TYPE_LABELS[workType]} matrix`,
      prices: STARTER_PRICES.matrix,
      matrixWorkType: workType,
      builtIn: true,
    });
    settings[getDefaultListField(workType)] = matrix.id;
  }
  for (const { name, prices } of STARTER_LISTS) {
    await insertPriceList(transaction, { id: deriveId(orgId, `priceList.${name}`), name, prices });
  }
  for (const patch of STARTER_RI_CATALOG) {
    const id = deriveId(orgId, `riCatalogItem.${patch.name}`);
    await transaction.writePatch({ kind: 'riCatalogItem', id, patch });
  }
  await transaction.writePatch({ kind: 'settings', id: SETTINGS_ID, patch: settings });
}
