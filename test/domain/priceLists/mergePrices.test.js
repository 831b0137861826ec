import { mergePrices } from '@dentwright/domain/priceLists/mergePrices.js';

test('changes to different cells both survive', () => {
  expect(
    mergePrices({ base: { dime: [1, 2] }, local: { dime: [5, 2] }, remote: { dime: [1, null] } }),
  ).toEqual({ dime: [5, null] });
});

test('the local change to one cell wins', () => {
  expect(mergePrices({ base: [1], local: [5], remote: [7] })).toEqual([5]);
});

test('a price never moves into a bracket with other bounds', () => {
  const base = [{ min: 1, max: 5, dime: 100 }];
  const local = [{ min: 1, max: 5, dime: 200 }];
  expect(mergePrices({ base, local, remote: [{ min: 6, max: 9, dime: 300 }] })).toEqual(local);
});

test('a table that only the other side restructured is taken from it', () => {
  const remote = { cents: 1, markups: [{ key: 'wrap' }] };
  expect(
    mergePrices({ base: { cents: 1, markups: [] }, local: { cents: 2, markups: [] }, remote }),
  ).toEqual({ ...remote, cents: 2 });
});
