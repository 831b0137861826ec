import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { getEntryMode } from '@dentwright/domain/pricing/entryMode.js';

test.each([
  ['retail', 'matrix', 'coin'],
  ['hail', 'matrix', 'hailCount'],
  ['hail', 'hailByPanel', 'hailCountWithSize'],
  ['retail', 'byInch', 'inch'],
  ['route', 'flat', 'flat'],
])('%s work on a %s list is entered as %s', (workType, listType, expected) => {
  expect(getEntryMode(workType, STARTER_PRICES[listType])).toBe(expected);
});

test('hail work without prices is entered as a count', () => {
  expect(getEntryMode('hail', undefined)).toBe('hailCount');
});
