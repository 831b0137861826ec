import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { createMarkupPatch } from '@dentwright/domain/pricing/panelRules.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';
import {
  HAIL_CLAIM_DAMAGE,
  HAIL_CLAIM_PRICES,
  RETAIL_DOOR_DAMAGE,
} from '../../support/priceFixtures.js';

const { matrix, hailByPanel, byInch, flat } = STARTER_PRICES;

const listAmounts = ({ lines }) => lines.map(({ label, cents }) => [label, cents]);

describe('hail by panel', () => {
  const priceHood = (hood) => priceEstimate({ workType: 'hail', panels: { hood } }, hailByPanel);
  const claim = priceEstimate({ workType: 'hail', ...HAIL_CLAIM_DAMAGE }, HAIL_CLAIM_PRICES);

  test('the worked claim is 4,458.50', () => {
    expect(claim).toMatchObject({ totalCents: 445850, unpricedCount: 0 });
  });

  test('oversize follows the markup', () => {
    expect(listAmounts(claim).slice(0, 3)).toEqual([
      ['85 hail dents, quarter size', 65000],
      ['Aluminum 25%', 16250],
      ['3 oversize', 15000],
    ]);
  });

  test("each R&I item has a line after its panel's repair", () => {
    expect(listAmounts(claim).slice(3, 5)).toEqual([
      ['R&I Hood, 1.2 h at $60.00', 7200],
      ['R&I Hood insulator, 0.3 h at $60.00', 1800],
    ]);
  });

  test.each(hailByPanel.hailTables.hood)(
    'both edges of $min–$max take its cell',
    ({ min, max, nickel }) => {
      const prices = [min, max].map(
        (hailCount) => priceHood({ hailCount, hailSize: 'nickel' }).lines[0].cents,
      );
      expect(prices).toEqual([nickel, nickel]);
    },
  );

  test.each([
    ['an off-matrix cell', { hailCount: 101, hailSize: 'half' }],
    ['a count past the last bracket', { hailCount: 201, hailSize: 'dime' }],
    ['a count with no size', { hailCount: 10 }],
  ])('%s needs a price', (_, hood) => {
    expect(priceHood(hood)).toMatchObject({ unpricedCount: 1, lines: [{ cents: null }] });
  });

  test('coin counts take one look-up, at the majority size', () => {
    expect(listAmounts(priceHood({ dime: 4, half: 2 }))[0]).toEqual([
      '6 hail dents, dime size',
      16000,
    ]);
  });

  test('a tie for the majority goes to the larger size', () => {
    expect(priceHood({ dime: 2, quarter: 2 }).lines[0].label).toBe('4 hail dents, quarter size');
  });
});

describe('by the inch', () => {
  function priceLengths(lengths, additionalDent = byInch.inchRates.additionalDent) {
    const dents = { ...lengths.map((lengthInches) => ({ panelKey: 'hood', lengthInches })) };
    const prices = { ...byInch, inchRates: { ...byInch.inchRates, additionalDent } };
    return priceEstimate({ workType: 'retail', dents }, prices).lines.map((line) => line.cents);
  }

  test.each([matrix, byInch])('the retail door is 675.00 on the $listType list', (prices) => {
    expect(priceEstimate({ workType: 'retail', ...RETAIL_DOOR_DAMAGE }, prices).totalCents).toBe(
      67500,
    );
  });

  test.each([
    [1, 12500],
    [1.01, 17500],
    [24, 115000],
    [24.01, null],
  ])('a length of %p is priced %p', (lengthInches, cents) => {
    expect(priceLengths([lengthInches])).toEqual([cents]);
  });

  test('the most expensive dent pays in full, whenever it was entered', () => {
    expect(priceLengths([1, 4], { mode: 'percent', pct: 50 })).toEqual([27500, 6250]);
  });

  test('an additional dent never costs more than it would alone', () => {
    expect(priceLengths([4, 1], { mode: 'amount', cents: 20000 })).toEqual([27500, 12500]);
  });

  test('coin counts are priced by their diameter', () => {
    const estimate = { workType: 'retail', panels: { hood: { dime: 2, half: 2 } } };
    expect(listAmounts(priceEstimate(estimate, byInch))).toEqual([
      ['2 half-dollar', 22500],
      ['2 dime (additional)', 10000],
    ]);
  });
});

describe('flat', () => {
  const priceCar = (panels, fields, prices = flat) =>
    priceEstimate({ workType: 'route', panels, ...fields }, prices);

  test('a car with no dents is not charged', () => {
    expect(priceCar({ hood: { aluminum: true } }).lines).toEqual([]);
  });

  test('the per-car price and each markup are charged once', () => {
    const panel = { dime: 1, aluminum: true };
    expect(listAmounts(priceCar({ hood: panel, roof: panel }))).toEqual([
      ['1 dime (included)', 0],
      ['1 dime (included)', 0],
      ['Dent repair, per vehicle', 8000],
      ['Aluminum 25%', 2000],
    ]);
  });

  test('equal measured dents are counted in the label', () => {
    expect(priceCar({}, RETAIL_DOOR_DAMAGE).lines[0].label).toBe(
      '4-inch crease, 2 × 1-inch dent (included)',
    );
  });

  test('a deep dent adds 30% to the car', () => {
    const deep = createMarkupPatch({ panelKey: 'hood', markupKey: 'deep', selected: true });
    expect(priceCar({ hood: { dime: 1 } }, deep).totalCents).toBe(10400);
  });

  test('an included panel stays green when R&I adds on top', () => {
    expect(priceCar({ hood: { dime: 1, riCents: 20000 } })).toMatchObject({
      totalCents: 28000,
      panels: { hood: { included: true, severity: 'light' } },
    });
  });

  test('an overridden panel is priced instead of the per-car rate', () => {
    expect(priceCar({ hood: { dime: 1, overrideCents: 20000 } }).totalCents).toBe(20000);
  });

  test('a per-panel rate is charged and marked up on each panel', () => {
    const prices = { ...flat, flatRate: { per: 'panel', cents: 6000 } };
    expect(
      priceCar({ hood: { dime: 9, aluminum: true }, roof: { oversize: 1 } }, {}, prices).totalCents,
    ).toBe(13500);
  });
});
