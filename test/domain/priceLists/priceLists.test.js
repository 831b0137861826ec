import { findDefaultList } from '@dentwright/domain/priceLists/priceLists.js';

const PRICE_LISTS = [
  { id: 'routeMatrix', listType: 'matrix', matrixWorkType: 'route', builtIn: true },
  { id: 'hailMatrix', listType: 'matrix', matrixWorkType: 'hail', builtIn: true },
  { id: 'dealer', listType: 'flat' },
  { id: 'inch', listType: 'byInch' },
  { id: 'archived', listType: 'flat', archived: true },
];

const findDefaultId = (options) =>
  findDefaultList({
    priceLists: PRICE_LISTS,
    workType: 'route',
    settings: { routePriceListId: 'inch' },
    ...options,
  }).id;

test('a work type starts on its default list', () => {
  expect(findDefaultId({})).toBe('inch');
});

test('a customer’s own list comes first', () => {
  expect(findDefaultId({ customer: { priceListId: 'dealer' } })).toBe('dealer');
});

test('a dealer’s per-car rate is not applied to hail', () => {
  expect(findDefaultId({ workType: 'hail', customer: { priceListId: 'dealer' } })).toBe(
    'hailMatrix',
  );
});

test.each(['archived', 'hailMatrix', 'missing'])(
  'the unusable default %p falls back to the matrix',
  (routePriceListId) => {
    expect(findDefaultId({ settings: { routePriceListId } })).toBe('routeMatrix');
  },
);
