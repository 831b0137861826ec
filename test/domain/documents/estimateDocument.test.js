import { renderEstimateDocument } from '@dentwright/domain/documents/estimate/estimateDocument.js';
import { createEstimateFixture, SIGNATURE, SIGNED_BY_DANA } from '../../support/estimateFixture.js';
import { getHtmlText } from '../../support/getHtmlText.js';

const SETTINGS = { businessName: 'Summit Dent Repair', timeZone: 'America/Chicago' };

function renderFixture(fixture, options) {
  return renderEstimateDocument({ version: fixture.getVersion(), settings: SETTINGS, ...options });
}

const renderText = (patch) => getHtmlText(renderFixture(createEstimateFixture(patch)));

test('prints the discount and the tax between the subtotal and the total', () => {
  expect(renderText({ adjustmentPct: -10, taxRatePct: 8.25 })).toContain(
    'Subtotal $120.00 Discount 10% −$12.00 Sales tax 8.25% $8.91 Total $116.91',
  );
});

test('prints reference numbers with their leading zeros', () => {
  const text = renderText({
    stockNumber: '007',
    odometer: '04120',
    roNumber: '01',
    poNumber: '02',
  });

  expect(text).toContain('Stock 007 · Odometer 04120');
  expect(text).toContain('RO 01 · PO 02');
});

test("dates the estimate in the business's time zone", () => {
  const settings = { ...SETTINGS, timeZone: 'Pacific/Auckland' };

  expect(getHtmlText(renderFixture(createEstimateFixture(), { settings }))).toContain(
    'Date Jan 9, 2027',
  );
});

test('prints no note and no override reason', () => {
  const hood = { quarter: 3, note: 'INTERNAL', overrideCents: 9000, overrideReason: 'INTERNAL' };
  const fixture = createEstimateFixture({ notes: 'INTERNAL', panels: { hood } });

  expect(renderFixture(fixture)).not.toContain('INTERNAL');
});

test('lists a not-repairable panel that has no charge', () => {
  expect(renderText({ panels: { roof: { notRepairable: true } } })).toContain(
    'Roof Not PDR-repairable $0.00',
  );
});

describe('with unpriced damage', () => {
  const patch = { panels: { hood: { quarter: 3 }, roof: { hailCount: 40 } } };

  test('says that the total is incomplete, and why', () => {
    expect(renderText(patch)).toMatch(
      /This estimate is incomplete\. Roof needs a price.*Total \(incomplete\) \$120\.00/,
    );
  });

  test('offers nothing to sign', () => {
    expect(renderText(patch)).not.toContain('I authorize');
  });
});

describe('a claim', () => {
  test("shows the insurer's figure, ours and the difference", () => {
    expect(renderText({ insurerEstimateCents: 9000 })).toContain(
      "Insurer's estimate $90.00 Our estimate $120.00 Difference requested $30.00",
    );
  });

  test("requests nothing when the insurer's figure is the higher one", () => {
    expect(renderText({ insurerEstimateCents: 15000 })).toContain('Difference −$30.00');
  });

  test("shows the deductible as the customer's share of an undiminished total", () => {
    expect(renderText({ deductibleCents: 5000 })).toMatch(
      /Insurer \$70\.00 Customer \(deductible\) \$50\.00.*Total \$120\.00/,
    );
  });

  test('charges the customer no more than the total', () => {
    expect(renderText({ deductibleCents: 50000 })).toContain(
      'Insurer $0.00 Customer (deductible) $120.00',
    );
  });
});

describe('an approval', () => {
  let fixture;

  beforeEach(async () => {
    fixture = createEstimateFixture();
    await fixture.approve(SIGNED_BY_DANA);
  });

  test('prints with who, how and when', () => {
    expect(getHtmlText(renderFixture(fixture))).toContain(
      '$120.00 approved by Dana (customer) Signed in person · Jan 8, 2027, 9:00 AM CST',
    );
  });

  test('prints its signature only until the estimate changes', () => {
    expect(renderFixture(fixture)).toContain(SIGNATURE.path);

    fixture.edit({ model: 'Civic' });

    expect(renderFixture(fixture)).not.toContain(SIGNATURE.path);
  });
});

test('a signature prints under the terms that were signed, not later ones', async () => {
  const fixture = createEstimateFixture();
  await fixture.approve({ ...SIGNED_BY_DANA, terms: 'Lifetime guarantee' });
  const settings = { ...SETTINGS, terms: 'No guarantee' };

  expect(getHtmlText(renderFixture(fixture, { settings }))).toContain('Terms Lifetime guarantee');
});

test('escapes markup in every text that a person enters', async () => {
  const markup = '"><script>alert(1)</script>';
  const fillFields = (names) => Object.fromEntries(names.map((name) => [name, markup]));
  const fixture = createEstimateFixture({
    ...fillFields(['customerName', 'customerPhone', 'make', 'model', 'color', 'plate']),
    ...fillFields(['stockNumber', 'roNumber', 'poNumber', 'odometer']),
    ...fillFields(['insurerName', 'claimNumber', 'adjusterName', 'adjusterContact']),
    lines: { extra: { description: markup, cents: 100 } },
  });
  await fixture.approve({ approverName: markup });

  const document = renderFixture(fixture, {
    settings: {
      ...SETTINGS,
      ...fillFields(['businessName', 'address', 'phone', 'email', 'registrationNumber', 'terms']),
    },
    photos: [{ src: 'data:,', caption: markup }],
  });

  expect(document).not.toContain('<script');
  expect(getHtmlText(document)).toContain(`Customer ${markup}`);
});
