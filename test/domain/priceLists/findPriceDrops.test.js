import { findPriceDrops } from '@dentwright/domain/priceLists/findPriceDrops.js';

test('an equal price is not a drop', () => {
  expect(findPriceDrops([100, 100, 200])).toEqual([]);
});

test('a price is compared with the nearest priced bracket before it', () => {
  expect(findPriceDrops([100, null, NaN, 99])).toEqual([{ index: 3, previousIndex: 0 }]);
});
