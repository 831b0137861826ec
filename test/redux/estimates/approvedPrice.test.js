import { getCurrentVersion } from '@dentwright/domain/approvals/estimateVersion.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { createChargePatch } from '@dentwright/domain/pricing/panelRules.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';
import {
  approveEstimate,
  restorePriceInputs,
} from '../../../src/redux/approvals/approvalThunks.js';
import { SIGNED_BY_DANA } from '../../support/estimateFixture.js';
import { createEstimate, editEstimate } from '../../support/phoneActions.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

const buildCorrosionPatch = (selected) =>
  createChargePatch({ panelKey: 'hood', chargeKey: 'corrosion_protection', selected });

let phone;
let estimateId;

const loadEstimate = () => phone.loadRecord('estimate', estimateId);
const signEstimate = async () =>
  phone.dispatch(approveEstimate(await loadEstimate(), SIGNED_BY_DANA));

async function loadVersion() {
  const estimate = await loadEstimate();
  return getCurrentVersion(
    estimate,
    priceEstimate(estimate, STARTER_PRICES[estimate.priceListVersionId]),
  );
}

// 105.00 for the hood, 10.00 of automatic corrosion protection and a line of 25.00.
beforeEach(async () => {
  phone = await startOfflineTestPhone({
    records: Object.entries(STARTER_PRICES).map(([id, prices]) => ({
      kind: 'priceListVersion',
      id,
      prices,
    })),
  });
  estimateId = await createEstimate(phone, {
    workType: 'hail',
    priceListVersionId: 'hailByPanel',
    panels: { hood: { hailCount: 5, hailSize: 'dime' } },
    lines: { trip: { description: 'Trip charge', cents: 2500 } },
  });
});
afterEach(() => phone.close());

test('an automatic charge that was switched off is not approved', async () => {
  await editEstimate(phone, estimateId, buildCorrosionPatch(false));
  await signEstimate();
  expect(await loadVersion()).toMatchObject({
    state: 'approved',
    approvals: [{ priced: { totalCents: 13_000 } }],
  });
});

test.each([
  ['a higher count', { panels: { hood: { hailCount: 40, aluminum: true } } }],
  ['another panel', { panels: { roof: { overrideCents: 50_000, overrideReason: 'Sunroof' } } }],
  ['an added line', { lines: { wash: { description: 'Wash', cents: 1500 } } }],
  ['a removed line', { lines: { trip: { removed: true } } }],
  ['an automatic charge switched off', buildCorrosionPatch(false)],
  ['a discount and tax', { adjustmentPct: -10, taxRatePct: 8 }],
  ['another list', { workType: 'route', priceListVersionId: 'flat' }],
])('withdrawing a supplement of %s restores the signed version', async (description, patch) => {
  await signEstimate();
  await editEstimate(phone, estimateId, patch);
  const { baseline } = await loadVersion();

  await phone.dispatch(restorePriceInputs({ estimateId, inputs: baseline.inputs }));

  expect(await loadVersion()).toMatchObject({
    state: 'approved',
    priced: { totalCents: 14_000 },
    approvals: [{ signature: SIGNED_BY_DANA.signature }],
  });
});
