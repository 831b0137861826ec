import { getPanelEntry } from '@dentwright/domain/panels/panelEntries.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { selectRunningTotal } from '../../src/redux/damage/damageSelectors.js';
import { selectEstimate } from '../../src/redux/estimates/selectEstimate.js';
import { openRecord } from '../../src/redux/records/recordThunks.js';
import { ESTIMATE_FIELDS } from './syncClient.js';
import { startOfflineTestPhone } from './testPhone.js';

export const ESTIMATE_ID = 'estimate';

/** An estimate on a list that has two versions of `prices`: `previous` and `current`. */
export function buildDiagramRecords({ estimate, prices = STARTER_PRICES.matrix } = {}) {
  const version = { kind: 'priceListVersion', priceListId: 'list', prices };
  return [
    {
      kind: 'priceList',
      id: 'list',
      name: 'Test list',
      listType: prices.listType,
      currentVersionId: 'current',
    },
    { ...version, id: 'previous' },
    { ...version, id: 'current' },
    {
      ...ESTIMATE_FIELDS,
      kind: 'estimate',
      id: ESTIMATE_ID,
      number: 'B-1001',
      status: 'draft',
      priceListId: 'list',
      priceListVersionId: 'current',
      customerName: 'Dana Whitfield',
      total: 0,
      ...estimate,
    },
  ];
}

/** Starts the real store, offline, with the estimate of buildDiagramRecords open. */
export async function openTestEstimate({ user, ...recordOptions } = {}) {
  const phone = await startOfflineTestPhone({ user, records: buildDiagramRecords(recordOptions) });
  await phone.dispatch(openRecord({ kind: 'estimate', id: ESTIMATE_ID }));
  const getEstimate = () => selectEstimate(phone.getState(), ESTIMATE_ID);
  return {
    ...phone,
    getEstimate,
    getPanel: (panelKey) => getPanelEntry(getEstimate(), panelKey),
    getTotalCents: () => selectRunningTotal(phone.getState(), ESTIMATE_ID).totalCents,
  };
}
