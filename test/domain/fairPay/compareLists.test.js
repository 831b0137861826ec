import { compareLists } from '@dentwright/domain/fairPay/compareLists.js';
import { sumField } from '@dentwright/domain/money/sumField.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import {
  HAIL_CLAIM_DAMAGE,
  HAIL_CLAIM_PRICES,
  HAIL_CLAIM_TOTAL_CENTS,
} from '../../support/priceFixtures.js';

const { matrix, hailByPanel } = STARTER_PRICES;

function compareWithStarterHail(fields, options) {
  return compareLists({
    estimate: { workType: 'hail', ...fields },
    currentPrices: matrix,
    otherPrices: hailByPanel,
    ...options,
  });
}

test('the row differences add up to the difference of the totals', () => {
  const { other, rows } = compareWithStarterHail(HAIL_CLAIM_DAMAGE, {
    currentPrices: HAIL_CLAIM_PRICES,
  });
  expect(sumField(rows, 'differenceCents')).toBe(other.totalCents - HAIL_CLAIM_TOTAL_CENTS);
});

test('the overall difference is what the other list pays more', () => {
  const { current, other, differenceCents } = compareWithStarterHail({
    panels: { roof: { hailCount: 40, hailSize: 'quarter' } },
  });
  expect(differenceCents).toBe(other.totalCents - current.totalCents);
});

test('hail counted without a size is compared at the assumed size', () => {
  const { rows } = compareWithStarterHail(
    { panels: { roof: { hailCount: 160 } } },
    { assumedHailSize: 'quarter' },
  );
  expect(rows[0]).toMatchObject({
    current: { cents: 65000 },
    other: { cents: 139000 },
    differenceCents: 74000,
  });
});

test('a panel that the other list cannot price is not counted as free', () => {
  expect(
    compareWithStarterHail({ panels: { cowl: { hailCount: 90, hailSize: 'dime' } } }),
  ).toMatchObject({ differenceCents: 0, rows: [{ differenceCents: null }] });
});

test('an override does not carry over to the other list', () => {
  const { rows } = compareWithStarterHail({
    panels: { roof: { hailCount: 1, hailSize: 'dime', overrideCents: 5000 } },
  });
  expect(rows[0]).toMatchObject({ current: { cents: 5000 }, other: { cents: 13000 } });
});
