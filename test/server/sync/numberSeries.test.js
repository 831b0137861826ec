import { formatSeries } from '../../../server/sync/numberSeries.js';

test.each([
  [1, 'B'],
  [19, 'Z'],
  [20, 'BB'],
  [380, 'ZZ'],
  [381, 'BBB'],
])('series %i is %s', (seriesCount, expected) => {
  expect(formatSeries(seriesCount)).toBe(expected);
});

test('the first 10,000 series are distinct', () => {
  const series = Array.from({ length: 10_000 }, (_, index) => formatSeries(index + 1));
  expect(new Set(series).size).toBe(10_000);
});
