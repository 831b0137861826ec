import { omitBaseline } from '@dentwright/domain/approvals/estimateVersion.js';
import {
  listDocumentPhotos,
  renderEstimateDocument,
} from '@dentwright/domain/documents/estimate/estimateDocument.js';
import { listSupplementLines } from '@dentwright/domain/documents/estimate/supplementTable.js';
import { PANEL_KEYS } from '@dentwright/domain/panels/panels.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';
import fc from 'fast-check';
import { createEstimateFixture } from '../../support/estimateFixture.js';
import { getHtmlText } from '../../support/getHtmlText.js';

const settings = { businessName: 'Summit Dent Repair', timeZone: 'America/Chicago' };
const takenAt = '2027-01-08T15:00:00.000Z';

const renderText = (version) => getHtmlText(renderEstimateDocument({ version, settings }));

async function createSupplement(patch) {
  const fixture = createEstimateFixture({
    panels: { hood: { quarter: 3 }, lf_door: { quarter: 1 } },
    photos: {
      hoodPhoto: { panelKey: 'hood', takenAt },
      doorPhoto: { panelKey: 'lf_door', takenAt },
      vinPhoto: { panelKey: null, subject: 'vin', takenAt },
    },
  });
  await fixture.approve();
  fixture.edit(patch);
  return fixture;
}

test.each([
  [
    'a changed line',
    { panels: { lf_door: { quarter: 2 } } },
    'Left front door · 2 quarter (was 1 quarter) $85.00 $120.00 +$35.00',
  ],
  ['an added line', { panels: { hood: { riCents: 5000 } } }, 'Hood · R&I (added) — $50.00 +$50.00'],
  [
    'a removed line',
    { panels: { lf_door: { quarter: 0 } } },
    'Left front door · 1 quarter (removed) $85.00 — −$85.00',
  ],
  ['an unchanged line', { adjustmentPct: 10 }, 'Hood · 3 quarter $120.00 $120.00 —'],
  ['sales tax', { taxRatePct: 10 }, 'Sales tax 10% (added) — $20.50 +$20.50'],
  [
    'the totals',
    { adjustmentCents: 1000 },
    'Approved before $205.00 Supplement 1 $10.00 Total $215.00',
  ],
])('a supplement prints %s', async (description, patch, expectedText) => {
  const fixture = await createSupplement(patch);

  expect(renderText(fixture.getVersion())).toContain(expectedText);
});

test('a supplement lists only the photos of its changed panels', async () => {
  const fixture = await createSupplement({ panels: { lf_door: { quarter: 2 } } });

  expect(listDocumentPhotos(fixture.getEstimate(), fixture.getVersion())).toMatchObject([
    { id: 'doorPhoto' },
  ]);
});

test('the full estimate names the supplement that it includes', async () => {
  const fixture = await createSupplement({ adjustmentCents: 1000 });

  expect(renderText(omitBaseline(fixture.getVersion()))).toContain(
    'Status Awaiting approval Includes Supplement 1',
  );
});

test("each of a supplement's columns adds up to its total", () => {
  const panelArbitrary = fc.record({
    dime: fc.nat(60),
    quarter: fc.nat(60),
    hailCount: fc.nat(1),
    oversize: fc.nat(3),
    aluminum: fc.boolean(),
    riCents: fc.nat(20_000),
    overrideCents: fc.option(fc.nat(90_000), { freq: 2 }),
  });
  const versionArbitrary = fc
    .record({
      workType: fc.constant('retail'),
      panels: fc.dictionary(fc.constantFrom(...PANEL_KEYS.slice(0, 5)), panelArbitrary),
      adjustmentPct: fc.integer({ min: -100, max: 100 }),
      taxRatePct: fc.constantFrom(0, 6.25, 8.875),
    })
    .map((inputs) => ({ inputs, priced: priceEstimate(inputs, STARTER_PRICES.matrix) }));
  const getAmountCents = ({ priced }) => priced.totalCents + priced.taxCents;

  fc.assert(
    fc.property(versionArbitrary, versionArbitrary, (baseline, current) => {
      const lines = listSupplementLines({ ...current, baseline });
      const sumColumn = (getCents) => lines.reduce((sum, line) => sum + (getCents(line) ?? 0), 0);

      expect(sumColumn((line) => line.approved?.cents)).toBe(getAmountCents(baseline));
      expect(sumColumn((line) => line.current?.cents)).toBe(getAmountCents(current));
      expect(sumColumn((line) => line.differenceCents)).toBe(
        getAmountCents(current) - getAmountCents(baseline),
      );
    }),
    { seed: 7104, numRuns: 500 },
  );
});
