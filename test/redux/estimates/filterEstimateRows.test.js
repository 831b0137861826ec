import fc from 'fast-check';
import { filterEstimateRows } from '../../../src/redux/estimates/filterEstimateRows.js';
import { ROWS_PER_BLOCK } from '../../../src/redux/estimates/searchBlocks.js';

const HAIL_ROW = {
  id: 'hail',
  authorId: 'ana',
  customerName: "José O'Brien",
  make: 'Honda',
  vin: '1HGCV1F34MA000123',
  plate: 'KXT-4820',
  stockNumber: '00412',
  roNumber: 'RO7731',
  poNumber: '0098B',
  odometer: '64,205',
  workType: 'hail',
  status: 'approved',
};
const ROWS = [
  { id: 'declined', authorId: 'ben', workType: 'route', status: 'draft', declined: true },
  { id: 'deleted', authorId: 'ben', status: 'draft', deletedAt: '2027-01-04T10:00:00.000Z' },
  HAIL_ROW,
  { id: 'draft', authorId: 'ben', workType: 'retail', status: 'draft', stockNumber: '412' },
];

const listMatchingIds = (filters) => filterEstimateRows(ROWS, filters).map((row) => row.id);

test.each([
  [{}, ['declined', 'hail', 'draft']],
  [{ authorId: 'ana' }, ['hail']],
  [{ status: 'draft' }, ['declined', 'draft']],
  [{ status: 'declined' }, ['declined']],
  [{ status: 'draft', workType: 'retail' }, ['draft']],
  [{ limit: 2 }, ['declined', 'hail']],
])('%j gives %j', (filters, expectedIds) => {
  expect(listMatchingIds(filters)).toEqual(expectedIds);
});

test.each(['jose', 'obrien', 'o’brien', 'kxt4820', '64205', 'honda brien', '00412'])(
  'searching for "%s" finds only the matching row',
  (query) => {
    expect(listMatchingIds({ query })).toEqual(['hail']);
  },
);

test('a word does not match across two fields', () => {
  expect(listMatchingIds({ query: '123KXT' })).toEqual([]);
});

test('the words of a query must all be in one row', () => {
  expect(listMatchingIds({ query: 'honda 412', authorId: 'ben' })).toEqual([]);
});

test('matches on both sides of a block boundary keep their order', () => {
  const expectedIds = [0, ROWS_PER_BLOCK, ROWS_PER_BLOCK + 1, 3 * ROWS_PER_BLOCK];
  const rows = Array.from({ length: 3 * ROWS_PER_BLOCK + 1 }, (_, id) => ({
    id,
    make: expectedIds.includes(id) ? 'Kia' : 'Ford',
  }));
  expect(filterEstimateRows(rows, { query: 'kia' }).map(({ id }) => id)).toEqual(expectedIds);
});

test('a row that was edited since the last search is found by its new text', () => {
  const rows = Array.from({ length: 2 * ROWS_PER_BLOCK }, (_, id) => ({ id, make: 'Ford' }));
  filterEstimateRows(rows, { query: 'kia' });

  const editedRow = { id: 5, make: 'Kia' };

  expect(filterEstimateRows(rows.with(5, editedRow), { query: 'kia' })).toEqual([editedRow]);
});

test('any part of a searched field matches in any case', () => {
  const { customerName, vin, plate, stockNumber, roNumber, poNumber, odometer } = HAIL_ROW;
  const queryArbitrary = fc
    .tuple(
      fc.constantFrom(customerName, vin, plate, stockNumber, roNumber, poNumber, odometer),
      fc.nat(),
      fc.integer({ min: 1, max: 17 }),
    )
    .map(([text, start, length]) => text.slice(start % text.length).slice(0, length));

  fc.assert(
    fc.property(fc.mixedCase(queryArbitrary), (query) => {
      expect(listMatchingIds({ query })).toContain('hail');
    }),
    { seed: 4, numRuns: 300 },
  );
});
