import { addPercentToCents, getPercentOfCents } from '@dentwright/domain/money/percent.js';
import fc from 'fast-check';

test('90.50 plus 13% is 102.27, where floating point gives 102.26', () => {
  expect(addPercentToCents(9050, 13)).toBe(10227);
});

test('a discounted amount rounds its half cent up', () => {
  expect(addPercentToCents(9050, -13)).toBe(7874);
});

test('a tax rate with three decimals is exact', () => {
  expect(getPercentOfCents(10000, 8.875)).toBe(888);
});

test('a percent of a credit is the negation of that of the charge', () => {
  expect(getPercentOfCents(-9050, 13)).toBe(-1177);
});

test('a percent is within half a cent of the exact value, with halves up', () => {
  const property = fc.property(
    fc.bigInt({ min: 0n, max: 10n ** 14n }),
    fc.nat(10000),
    (cents, basisPoints) => {
      const scaledResult = BigInt(getPercentOfCents(Number(cents), basisPoints / 100)) * 10000n;
      const scaledError = Number(scaledResult - cents * BigInt(basisPoints));
      return scaledError > -5000 && scaledError <= 5000;
    },
  );
  expect(fc.check(property, { seed: 1, numRuns: 5000 }).counterexample).toBeNull();
});
