import { DENT_SIZES, PANEL_KEYS } from '@dentwright/domain/panels/panels.js';
import { MATRIX_SIZES } from '@dentwright/domain/priceLists/matrixBrackets.js';
import { applyMatrixSettings } from '@dentwright/domain/priceLists/matrixSettings.js';
import { STACKING_MODES } from '@dentwright/domain/priceLists/pricesSchema.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';
import { stackMarkups } from '@dentwright/domain/pricing/stackMarkups.js';
import { MAX_PRICE_CENTS } from '@dentwright/domain/validation/limits.js';
import fc from 'fast-check';
import {
  assertProperty,
  centsArbitrary,
  fillKeys,
  panelKeyArbitrary,
  plainPanelFields,
  sumCents,
} from './pricingArbitraries.js';

const WHOLE = 10000n;

function roundFraction(numerator, denominator) {
  return numerator / denominator + (2n * (numerator % denominator) >= denominator ? 1n : 0n);
}

describe('the matrix, against its formula in exact arithmetic', () => {
  function computeExactTotal({
    workType,
    panels,
    cells,
    oversizeCents,
    aluminumBasisPoints,
    adjustmentBasisPoints,
  }) {
    const findCell = (size, count) =>
      BigInt(count && cells[size][[1, 5, 10, 20, 35, 50, 999].findIndex((max) => count <= max)]);
    let subtotal = 0n;
    for (const panel of Object.values(panels)) {
      const dents =
        workType === 'hail'
          ? findCell('hail', panel.hailCount)
          : DENT_SIZES.reduce((sum, size) => sum + findCell(size, panel[size]), 0n);
      const repair = dents + BigInt(panel.oversize) * BigInt(oversizeCents);
      const factor = WHOLE + BigInt(panel.aluminum ? aluminumBasisPoints : 0);
      subtotal += roundFraction(repair * factor, WHOLE) + BigInt(panel.riCents);
    }
    return String(roundFraction(subtotal * (WHOLE + BigInt(adjustmentBasisPoints)), WHOLE));
  }

  function computeTotal({
    workType,
    panels,
    cells,
    oversizeCents,
    aluminumBasisPoints,
    adjustmentBasisPoints,
  }) {
    const prices = applyMatrixSettings(
      { ...STARTER_PRICES.matrix, cells },
      { oversizeCents, aluminumPct: aluminumBasisPoints / 100 },
    );
    return String(
      priceEstimate({ workType, panels, adjustmentPct: adjustmentBasisPoints / 100 }, prices)
        .totalCents,
    );
  }

  test('agrees on random jobs', () => {
    const jobArbitrary = fc.record({
      workType: fc.constantFrom('retail', 'hail'),
      panels: fc.dictionary(panelKeyArbitrary, fc.record(plainPanelFields)),
      cells: fc.record(
        fillKeys(MATRIX_SIZES, fc.array(centsArbitrary, { minLength: 7, maxLength: 7 })),
      ),
      oversizeCents: centsArbitrary,
      aluminumBasisPoints: fc.nat(20000),
      adjustmentBasisPoints: fc.integer({ min: -10000, max: 10000 }),
    });
    assertProperty(
      jobArbitrary,
      (job) => {
        expect(computeTotal(job)).toBe(computeExactTotal(job));
      },
      500,
    );
  });

  test('agrees with every value at its limit', () => {
    const cents = MAX_PRICE_CENTS - 1;
    const job = {
      workType: 'retail',
      panels: fillKeys(PANEL_KEYS, {
        ...fillKeys([...DENT_SIZES, 'oversize'], 999),
        aluminum: true,
        riCents: cents,
      }),
      cells: fillKeys(MATRIX_SIZES, Array(7).fill(cents)),
      oversizeCents: cents,
      aluminumBasisPoints: 19999,
      adjustmentBasisPoints: 9999,
    };
    expect(computeTotal(job)).toBe(computeExactTotal(job));
  });
});

test('stacked markups equal the exact factor, capped and rounded once', () => {
  const caseArbitrary = fc.record({
    baseCents: centsArbitrary,
    rates: fc.array(fc.nat(8000), { minLength: 1, maxLength: 4 }),
    stacking: fc.constantFrom(...STACKING_MODES),
    cap: fc.option(fc.nat(20000)),
  });
  assertProperty(
    caseArbitrary,
    ({ baseCents, rates, stacking, cap }) => {
      const appliedRates = {
        highest: [Math.max(...rates)],
        added: [rates.reduce((sum, rate) => sum + rate)],
        compounded: rates,
      }[stacking];
      const applyRates = (basisPoints) => {
        const product = basisPoints.reduce(
          (value, rate) => value * (WHOLE + BigInt(rate)),
          BigInt(baseCents),
        );
        return Number(roundFraction(product, WHOLE ** BigInt(basisPoints.length)));
      };
      const expectedCents = Math.min(
        applyRates(appliedRates),
        cap === null ? Infinity : applyRates([cap]),
      );

      const markups = rates.map((rate, key) => ({ key, pct: rate / 100 }));
      const lines = stackMarkups(baseCents, [...rates.keys()], {
        markups,
        stacking,
        markupCapPct: cap === null ? null : cap / 100,
      });
      expect(baseCents + sumCents(lines)).toBe(expectedCents);
    },
    500,
  );
});
