import { pickApprovalInputs } from '@dentwright/domain/approvals/approvalInputs.js';
import { buildDraftCopy } from '@dentwright/domain/estimates/buildDraftCopy.js';
import { DENT_SIZES } from '@dentwright/domain/panels/panels.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { createChargePatch } from '@dentwright/domain/pricing/panelRules.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';
import fc from 'fast-check';
import {
  assertProperty,
  centsArbitrary,
  fillKeys,
  panelKeyArbitrary,
  plainPanelFields,
  sumCents,
} from './pricingArbitraries.js';

const CHARGE_KEYS = STARTER_PRICES.hailByPanel.charges.map(({ key }) => key);

const buildCollection = (fields) =>
  fc
    .uniqueArray(fc.record({ panelKey: panelKeyArbitrary, removed: fc.boolean(), ...fields }), {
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
        overrideCents: fc.constantFrom(null, null, 0, 12345),
      }),
    ),
    dents: buildCollection({
      lengthInches: fc.integer({ min: 1, max: 30 }),
      crease: fc.boolean(),
    }),
    markups: buildCollection({
      markupKey: fc.constantFrom('deep', 'glue_pull', 'undefined_markup'),
    }),
    charges: fc
      .array(
        fc.record({
          panelKey: panelKeyArbitrary,
          chargeKey: fc.constantFrom(...CHARGE_KEYS),
          selected: fc.boolean(),
        }),
      )
      .map((choices) =>
        Object.assign({}, ...choices.map((choice) => createChargePatch(choice).charges)),
      ),
    riItems: buildCollection({
      name: fc.constant('Trim'),
      flatCents: centsArbitrary,
      shared: fc.boolean(),
    }),
  }),
});

test('any estimate under any list has lines that add up to the total', () => {
  assertProperty(caseArbitrary, ({ estimate, prices }) => {
    const { lines, totalCents } = priceEstimate(estimate, prices);
    expect(sumCents(lines)).toBe(totalCents);
  });
});

test('any estimate under any list has unique line keys', () => {
  assertProperty(caseArbitrary, ({ estimate, prices }) => {
    const keys = priceEstimate(estimate, prices).lines.map((line) => line.key);
    expect(new Set(keys).size).toBe(keys.length);
  });
});

test('any estimate under any list has no dented panel that is silently free', () => {
  assertProperty(caseArbitrary, ({ estimate, prices }) => {
    const freePanels = Object.entries(priceEstimate(estimate, prices).panels)
      .filter(([, panel]) => panel.dentCount > 0 && panel.subtotalCents === 0)
      .filter(([, panel]) => !panel.needsPrice && !panel.included && !panel.leftOut)
      .filter(([key, panel]) => !(panel.notRepairable && estimate.panels[key].chargeRemoved));
    expect(freePanels).toEqual([]);
  });
});

test('any estimate under any list has the same lines whatever the order of its items', () => {
  const reverseKeys = (object) => Object.fromEntries(Object.entries(object).reverse());
  assertProperty(caseArbitrary, ({ estimate, prices }) => {
    const reordered = { ...estimate };
    for (const name of ['panels', 'dents', 'markups', 'riItems'])
      reordered[name] = reverseKeys(estimate[name]);
    expect(priceEstimate(reordered, prices).lines).toEqual(priceEstimate(estimate, prices).lines);
  });
});

test.each([
  ['approval', pickApprovalInputs],
  ['draft copy', buildDraftCopy],
])('any estimate under any list has the same price as its %s', (_, copyEstimate) => {
  assertProperty(caseArbitrary, ({ estimate, prices }) => {
    expect(priceEstimate(copyEstimate(estimate), prices)).toEqual(priceEstimate(estimate, prices));
  });
});
