import { formatAxisTick, listAxisTicks } from '../../src/components/charts/axisScale.js';

test.each([
  [[0], ['$0', '$1']],
  [
    [36_000, 1000],
    ['$0', '$100', '$200', '$300', '$400'],
  ],
  [[145_000], ['$0', '$500', '$1k', '$1.5k']],
  [
    [-40_000, 3_000_000],
    ['−$10k', '$0', '$10k', '$20k', '$30k'],
  ],
  [[250_000_000], ['$0', '$1M', '$2M', '$3M']],
])('the axis for %j cents reads %j', (amountsCents, expectedLabels) => {
  expect(listAxisTicks(amountsCents).map(formatAxisTick)).toEqual(expectedLabels);
});
