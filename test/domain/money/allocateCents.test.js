import { allocateCents } from '@dentwright/domain/money/allocateCents.js';
import fc from 'fast-check';

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

test('the odd cent goes to the largest remainder', () => {
  expect(allocateCents(100, [33.33, 33.33, 33.34])).toEqual([33, 33, 34]);
});

test('a tie goes to the lowest index', () => {
  expect(allocateCents(101, [1, 1])).toEqual([51, 50]);
});

test('a zero weight gets nothing', () => {
  expect(allocateCents(-101, [0, 1, 1])).toEqual([0, -51, -50]);
});

test('shares add up to the total', () => {
  const property = fc.property(
    fc.integer(),
    fc.array(fc.nat(), { minLength: 1 }),
    (totalCents, weights) => {
      expect(sumValues(allocateCents(totalCents, weights))).toBe(totalCents);
    },
  );
  fc.assert(property, { seed: 3, numRuns: 500 });
});
