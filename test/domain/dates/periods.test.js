import { formatPeriod } from '@dentwright/domain/dates/formatPeriod.js';
import {
  ALL_TIME,
  getPeriod,
  getRecentWeeks,
  periodSchema,
  shiftPeriod,
} from '@dentwright/domain/dates/periods.js';

test.each([
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['week', '2027-01-04', '2027-01-04', '2027-01-10'],
  ['month', '2028-02-29', '2028-02-01', '2028-02-29'],
  ['quarter', '2026-11-15', '2026-10-01', '2026-12-31'],
  ['year', '2027-06-30', '2027-01-01', '2027-12-31'],
])('the %s of %s runs from %s to %s', (unit, date, startDate, endDate) => {
  expect(getPeriod(unit, date)).toEqual({ unit, startDate, endDate });
});

test('recent weeks end with the whole current week', () => {
  expect(getRecentWeeks(2, '2027-01-08')).toEqual({
    startDate: '2026-12-28',
    endDate: '2027-01-10',
  });
});

test('the month before January is December of the year before', () => {
  expect(shiftPeriod(getPeriod('month', '2027-01-31'), -1)).toEqual(
    getPeriod('month', '2026-12-01'),
  );
});

test('a custom period shifts by its own length', () => {
  expect(shiftPeriod({ startDate: '2027-01-01', endDate: '2027-01-14' }, 1)).toEqual({
    startDate: '2027-01-15',
    endDate: '2027-01-28',
  });
});

test('a period cannot end before it starts', () => {
  const { error } = periodSchema.safeParse({ startDate: '2027-01-02', endDate: '2027-01-01' });
  expect(error.issues[0].path).toEqual(['endDate']);
});

test.each([
  ['January 2027', getPeriod('month', '2027-01-08')],
  ['2027', getPeriod('year', '2027-01-08')],
  ['Jan 4 – Jan 10, 2027', getPeriod('week', '2027-01-08')],
  ['Dec 28, 2026 – Jan 3, 2027', getPeriod('week', '2027-01-01')],
  ['All time', ALL_TIME],
])('a period is formatted as %s', (expectedText, period) => {
  expect(formatPeriod(period)).toBe(expectedText);
});
