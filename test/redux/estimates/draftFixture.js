import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { createEstimate } from '../../../src/redux/estimates/estimateThunks.js';
import { ESTIMATE_FIELDS } from '../../support/syncClient.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

export const HOOD_DAMAGE = { panels: { hood: { quarter: 3 } } };

const buildPriceList = (id, prices, fields) => [
  {
    kind: 'priceList',
    id,
    name: id,
    listType: prices.listType,
    currentVersionId: `${id}-v1`,
    ...fields,
  },
  { kind: 'priceListVersion', id: `${id}-v1`, priceListId: id, prices },
];

const RECORDS = [
  { kind: 'settings', id: SETTINGS_ID, taxRatePct: 8.25 },
  ...['retail', 'route', 'hail'].flatMap((workType) =>
    buildPriceList(workType, STARTER_PRICES.matrix, { builtIn: true, matrixWorkType: workType }),
  ),
  ...buildPriceList('perCar', STARTER_PRICES.flat),
  { kind: 'customer', id: 'dealer', name: 'Dealer', priceListId: 'perCar', taxExempt: true },
];

/** An offline phone with a matrix for each work type, and a tax-exempt dealer on a per-car list. */
export async function startDraftPhone() {
  const phone = await startOfflineTestPhone({ records: RECORDS });
  const loadEstimate = (id) => phone.loadRecord('estimate', id);

  async function createDraft(fields) {
    return loadEstimate(await phone.dispatch(createEstimate({ ...ESTIMATE_FIELDS, ...fields })));
  }

  return { phone, loadEstimate, createDraft };
}
