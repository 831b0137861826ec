import fc from 'fast-check';
import { compareNewestFirst } from '../../../src/redux/localStore/indexPages.js';
import { SortedRows } from '../../../src/redux/localStore/SortedRows.js';

const buildRow = (id, minute) => ({ id, createdAt: new Date(minute * 60_000).toISOString() });

test('pages that overlap in time are listed newest first', () => {
  const sortedRows = new SortedRows();
  sortedRows.addPage([buildRow('a', 3), buildRow('c', 1)]);
  sortedRows.addPage([buildRow('b', 2)]);
  expect(sortedRows.listRows().map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('the list keeps its identity while no row changes', () => {
  const sortedRows = new SortedRows();
  sortedRows.setRow('a', buildRow('a', 1));
  expect(sortedRows.listRows()).toBe(sortedRows.listRows());
});

test('after any batch of changes, the list equals the current rows sorted anew', () => {
  const changeArbitrary = fc.record({ id: fc.nat(20).map(String), minute: fc.option(fc.nat(10)) });

  fc.assert(
    fc.property(fc.array(fc.array(changeArbitrary)), (batches) => {
      const sortedRows = new SortedRows();
      const rowsById = new Map();
      for (const changes of batches) {
        for (const { id, minute } of changes) {
          rowsById.set(id, minute === null ? null : buildRow(id, minute));
          sortedRows.setRow(id, rowsById.get(id));
        }
        const expectedRows = [...rowsById.values()].filter(Boolean).sort(compareNewestFirst);
        expect(sortedRows.listRows()).toEqual(expectedRows);
      }
    }),
    { seed: 8, numRuns: 200 },
  );
});
