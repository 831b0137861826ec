import { RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { getEntryKey, INDEX_PREFIX } from './storageKeys.js';

// Fewer keys load faster, but only an estimate's row is small enough for a large page to stay
// below the 2 MB that Android can read.
const ESTIMATE_ROWS_PER_PAGE = 128;
const DEFAULT_ROWS_PER_PAGE = 32;
const RECORDS_PER_READ = 500;
/** This many rows parse within a few frames. */
const ROWS_PER_READ = 2_000;

export const getRowsPerPage = (kind) =>
  kind === 'estimate' ? ESTIMATE_ROWS_PER_PAGE : DEFAULT_ROWS_PER_PAGE;
export const getIndexRangeKey = (kind) => `${INDEX_PREFIX}${kind}`;
export const getIndexPageKey = (kind, pageNumber) => `${getIndexRangeKey(kind)}/${pageNumber}`;

export function compareNewestFirst(first, second) {
  if (first.createdAt !== second.createdAt) return first.createdAt > second.createdAt ? -1 : 1;
  return first.id > second.id ? -1 : 1;
}

/** A resident kind has no list rows. Its index only tells the next start which records exist. */
export function buildIndexRow(record) {
  return (
    RECORD_KINDS[record.kind].toIndexRow?.(record) ?? { id: record.id, createdAt: record.createdAt }
  );
}

/** Starts all of its reads at once, so that storage serves one while another is being parsed. */
export async function readIndexPages(storage, kind, pageNumbers) {
  const keys = pageNumbers.map((pageNumber) => getIndexPageKey(kind, pageNumber));
  const pagesPerRead = Math.ceil(ROWS_PER_READ / getRowsPerPage(kind));
  const reads = [];
  for (let start = 0; start < keys.length; start += pagesPerRead) {
    reads.push(storage.readMany(keys.slice(start, start + pagesPerRead)));
  }
  return (await Promise.all(reads)).flat();
}

async function readRowsFromRecords(storage, kind) {
  const keys = await storage.listKeys(getEntryKey(kind, ''));
  const rows = [];
  for (let start = 0; start < keys.length; start += RECORDS_PER_READ) {
    const entries = await storage.readMany(keys.slice(start, start + RECORDS_PER_READ));
    const serverCopies = entries.map((entry) => entry?.serverCopy).filter(Boolean);
    rows.push(...serverCopies.map(buildIndexRow));
  }
  return rows.sort(compareNewestFirst);
}

/**
 * Replaces the stored index of `kind` with one built from its records, and returns the new range.
 * Rows of unsynced work are left to the journal, as at every start.
 */
export async function rebuildIndexPages(storage, kind) {
  const rows = await readRowsFromRecords(storage, kind);
  const previousKeys = await storage.listKeys(getIndexPageKey(kind, ''));
  const rowsPerPage = getRowsPerPage(kind);
  const pageCount = Math.ceil(rows.length / rowsPerPage);
  const range = { first: 0, last: pageCount - 1 };
  const pages = Array.from({ length: pageCount }, (_, index) => [
    getIndexPageKey(kind, range.last - index),
    rows.slice(index * rowsPerPage, (index + 1) * rowsPerPage),
  ]);

  // The flag makes the next start rebuild again if the app is killed between these writes.
  storage.write(getIndexRangeKey(kind), { ...range, isRebuilding: true });
  storage.writeMany([...previousKeys.map((key) => [key, null]), ...pages]);
  storage.write(getIndexRangeKey(kind), range);
  return range;
}
