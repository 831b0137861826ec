import fc from 'fast-check';
import { OrderedStorage } from '../../../src/redux/localStore/OrderedStorage.js';
import { compareNewestFirst, getIndexRangeKey } from '../../../src/redux/localStore/indexPages.js';
import { HEAD_PAGE_COUNT, PagedIndex } from '../../../src/redux/localStore/PagedIndex.js';
import { createManualClock } from '../../support/manualClock.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';

const KIND = 'invoice';

const isNeverDeferred = () => false;
const buildRow = (number, total = 0) => ({
  id: `row-${number}`,
  createdAt: new Date(number * 60_000).toISOString(),
  total,
});

function createStorage() {
  return new OrderedStorage({
    store: createMemoryStorage().open('test'),
    clock: createManualClock(),
  });
}

async function openIndex(storage, pageCount = Infinity) {
  await storage.flush();
  const range = await storage.read(getIndexRangeKey(KIND));
  const index = new PagedIndex({ storage, kind: KIND, range });
  await index.loadPages(pageCount);
  return index;
}

/** Saves the 100 rows from `firstNumber` on, in no order of time. */
function saveShuffledRows(index, firstNumber) {
  for (let offset = 0; offset < 100; offset += 1) {
    const row = buildRow(firstNumber + ((offset * 37) % 100));
    index.setRow(row.id, row);
  }
  index.saveRows(isNeverDeferred);
}

test.each([
  ['older rows follow newer ones', [100, 0]],
  ['newer rows follow older ones', [0, 100]],
])('the head pages hold the newest rows when %s', async (_description, firstNumbers) => {
  const storage = createStorage();
  const index = await openIndex(storage);
  firstNumbers.forEach((firstNumber) => saveShuffledRows(index, firstNumber));

  const headRows = (await openIndex(storage, HEAD_PAGE_COUNT)).listRows();

  expect(headRows.length).toBeGreaterThan(index.rowsPerPage);
  expect(headRows).toEqual(index.listRows().slice(0, headRows.length));
});

test('a row that changes before its page is loaded replaces the stored row', async () => {
  const storage = createStorage();
  saveShuffledRows(await openIndex(storage), 0);
  const index = await openIndex(storage, HEAD_PAGE_COUNT);

  index.setRow('row-0', buildRow(0, 500));
  index.listRows();
  await index.loadPages(Infinity);

  expect(index.listRows().filter(({ id }) => id === 'row-0')).toEqual([buildRow(0, 500)]);
});

test('after any changes, some of them deferred, a reopened index lists the same rows', async () => {
  const changeArbitrary = fc.record({ number: fc.nat(150), total: fc.option(fc.nat(3)) });
  const batchArbitrary = fc.array(changeArbitrary, { maxLength: 80, size: 'max' });

  await fc.assert(
    fc.asyncProperty(fc.array(batchArbitrary), async (batches) => {
      const storage = createStorage();
      const index = await openIndex(storage);
      const expectedRowsById = new Map();
      for (const changes of batches) {
        for (const { number, total } of changes) {
          const row = total === null ? null : buildRow(number, total);
          index.setRow(`row-${number}`, row);
          expectedRowsById.set(`row-${number}`, row);
        }
        index.saveRows((id) => id.endsWith('7'));
      }
      index.saveRows(isNeverDeferred);

      const expectedRows = [...expectedRowsById.values()].filter(Boolean).sort(compareNewestFirst);
      expect((await openIndex(storage)).listRows()).toEqual(expectedRows);
    }),
    { seed: 8, numRuns: 50 },
  );
});
