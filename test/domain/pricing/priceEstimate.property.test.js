import { DENT_SIZES, PANEL_KEYS } from '@dentwright/domain/panels/panels.js';
import { MATRIX_SIZES } from '@dentwright/domain/priceLists/matrixBrackets.js';
import { applyMatrixSettings } from '@dentwright/domain/priceLists/matrixSettings.js';
import { STACKING_MODES } from '@dentwright/domain/priceLists/pricesSchema.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';
import { stackMarkups } from '@dentwright/domain/pricing/stackMarkups.js';
import { MAX_PRICE_CENTS } from '@dentwright/domain/validation/limits.js';
import fc from 'fast-check';

const WHOLE = 10000n;

function assertProperty(arbitrary, predicate, numRuns = 150) {
  fc.assert(fc.property(arbitrary, predicate), { seed: 20270108, numRuns });
}

const fillKeys = (keys, value) => Object.fromEntries(keys.map((key) => [key, value]));
const sumCents = (lines) => lines.reduce((sum, line) => sum + (line.cents ?? 0), 0);

function roundFraction(numerator, denominator) {
  return numerator / denominator + (2n * (numerator % denominator) >= denominator ? 1n : 0n);
}

const centsArbitrary = fc.oneof(fc.nat(100_000), fc.nat(MAX_PRICE_CENTS));
const countArbitrary = fc.oneof(fc.constant(0), fc.nat(60), fc.nat(999));
const panelKeyArbitrary = fc.constantFrom(...PANEL_KEYS);
const plainPanelFields = {
  ...fillKeys([...DENT_SIZES, 'hailCount', 'oversize'], countArbitrary),
  aluminum: fc.boolean(),
  riCents: centsArbitrary,
};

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

describe('any estimate under any list', () => {
  const buildCollection = (fields) =>
    fc
      .uniqueArray(fc.record({ panelKey: panelKeyArbitrary, ...fields }), {
        selector: JSON.stringify,
      })
      .map((items) => Object.fromEntries(items.map((item, index) => [`id${index}`, item])));

  const caseArbitrary = fc.record({
    prices: fc.constantFrom(...Object.values(STARTER_PRICES), undefined),
    estimate: fc.record({
      workType: fc.constantFrom('retail', 'hail'),
      adjustmentCents: fc.integer(),
      panels: fc.dictionary(
        panelKeyArbitrary,
        fc.record({
          ...plainPanelFields,
          ...fillKeys(['notRepairable', 'chargeRemoved', 'leftOut'], fc.boolean()),
          hailSize: fc.constantFrom(...DENT_SIZES, null),
          overrideCents: fc.constantFrom(null, null, 12345),
        }),
      ),
      dents: buildCollection({
        lengthInches: fc.integer({ min: 1, max: 30 }),
        crease: fc.boolean(),
      }),
      markups: buildCollection({
        markupKey: fc.constantFrom('deep', 'glue_pull', 'undefined_markup'),
      }),
      riItems: buildCollection({
        name: fc.constant('Trim'),
        flatCents: centsArbitrary,
        shared: fc.boolean(),
      }),
    }),
  });

  test('has lines that add up to the total', () => {
    assertProperty(caseArbitrary, ({ estimate, prices }) => {
      const { lines, totalCents } = priceEstimate(estimate, prices);
      expect(sumCents(lines)).toBe(totalCents);
    });
  });

  test('has unique line keys', () => {
    assertProperty(caseArbitrary, ({ estimate, prices }) => {
      const keys = priceEstimate(estimate, prices).lines.map((line) => line.key);
      expect(new Set(keys).size).toBe(keys.length);
    });
  });

  test('has no dented panel that is silently free', () => {
    assertProperty(caseArbitrary, ({ estimate, prices }) => {
      const freePanels = Object.entries(priceEstimate(estimate, prices).panels)
        .filter(([, panel]) => panel.dentCount > 0 && panel.subtotalCents === 0)
        .filter(([, panel]) => !panel.needsPrice && !panel.included && !panel.leftOut)
        .filter(([key, panel]) => !(panel.notRepairable && estimate.panels[key].chargeRemoved));
      expect(freePanels).toEqual([]);
    });
  });

  test('has the same lines whatever the order of its items', () => {
    const reverseKeys = (object) => Object.fromEntries(Object.entries(object).reverse());
    assertProperty(caseArbitrary, ({ estimate, prices }) => {
      const reordered = { ...estimate };
      for (const name of ['panels', 'dents', 'markups', 'riItems'])
        reordered[name] = reverseKeys(estimate[name]);
      expect(priceEstimate(reordered, prices).lines).toEqual(priceEstimate(estimate, prices).lines);
    });
  });
});
