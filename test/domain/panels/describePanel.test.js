import { describePanel } from '@dentwright/domain/panels/describePanel.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';

function summarizeHood(hood, listType) {
  return priceEstimate({ workType: 'retail', panels: { hood } }, STARTER_PRICES[listType]).panels
    .hood;
}

test.each([
  ['Hood, no damage', {}, 'matrix'],
  ['Hood, 1 dent, light damage, $85.00', { quarter: 1 }, 'matrix'],
  [
    'Hood, 3 dents, severe damage, $120.00, not PDR-repairable',
    { quarter: 3, notRepairable: true },
    'matrix',
  ],
  ['Hood, 40 dents, Needs a price', { hailCount: 40 }, 'matrix'],
  ['Hood, 41 dents, Needs a price', { hailCount: 40, quarter: 1 }, 'matrix'],
  ['Hood, 40 dents, Left out', { hailCount: 40, leftOut: true }, 'matrix'],
  ['Hood, 2 dents, light damage, Included', { dime: 2 }, 'flat'],
  ['Hood, 2 dents, light damage, Included + $50.00', { dime: 2, riCents: 5000 }, 'flat'],
])('a panel is spoken as "%s"', (expected, hood, listType) => {
  expect(describePanel('Hood', summarizeHood(hood, listType), 0)).toBe(expected);
});

test('photos are spoken last', () => {
  expect(describePanel('Hood', summarizeHood({}, 'matrix'), 2)).toBe('Hood, no damage, 2 photos');
});
