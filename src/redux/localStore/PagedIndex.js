import isEqual from 'fast-deep-equal';
import { INDEX_PREFIX } from './storageKeys.js';

const ROWS_PER_PAGE = 32;
/** The newest rows are in this many pages. The last page alone may be nearly empty. */
export const HEAD_PAGE_COUNT = 2;

export const getIndexRangeKey = (kind) => `${INDEX_PREFIX}${kind}`;

export function compareNewestFirst(first, second) {
  if (first.createdAt !== second.createdAt) return first.createdAt > second.createdAt ? -1 : 1;
  return first.id > second.id ? -1 : 1;
}

/**
 * The list rows of one record kind, stored in small numbered pages. New rows extend the range
 * upwards and the old rows of a first download extend it downwards, so reading from the last page
 * gives the newest rows first, and a changed row rewrites one page.
 */
export class PagedIndex {
  #storage;
  #kind;
  #range;
  #nextPageToLoad;
  #pages = new Map();
  #pageNumbersById = new Map();
  /** Changed rows by id, with null for a removed row. */
  #unsavedRows = new Map();
  #unsortedRows = new Map();
  #sortedRows = Object.freeze([]);

  constructor({ storage, kind, range }) {
    this.#storage = storage;
    this.#kind = kind;
    this.#range = range ?? { first: 0, last: -1 };
    this.#nextPageToLoad = this.#range.last;
    this.isLoaded = !range;
  }

  /** Loads the next `pageCount` pages, newest first. Calls must not overlap. */
  async loadPages(pageCount) {
    if (this.isLoaded) return;
    const length = Math.min(pageCount, this.#nextPageToLoad - this.#range.first + 1);
    const pageNumbers = Array.from({ length }, (_, offset) => this.#nextPageToLoad - offset);
    const pages = await this.#storage.readMany(pageNumbers.map(this.#getPageKey));
    pageNumbers.forEach((pageNumber, index) => {
      const rows = pages[index] ?? [];
      this.#pages.set(pageNumber, rows);
      for (const row of rows) {
        this.#pageNumbersById.set(row.id, pageNumber);
        if (!this.#unsavedRows.has(row.id)) this.#unsortedRows.set(row.id, row);
      }
    });
    this.#nextPageToLoad -= length;
    this.isLoaded = this.#nextPageToLoad < this.#range.first;
  }

  /** Changes a row in memory only, and returns whether it changed. A null `row` removes it. */
  setRow(id, row) {
    if (this.isLoaded && isEqual(this.#findRow(id), row)) return false;
    this.#unsavedRows.set(id, row);
    this.#unsortedRows.set(id, row);
    return true;
  }

  /** Returns all loaded rows, newest first. The array keeps its identity until a row changes. */
  listRows() {
    if (this.#unsortedRows.size === 0) return this.#sortedRows;
    const rows = this.#sortedRows.filter((row) => !this.#unsortedRows.has(row.id));
    this.#unsortedRows.forEach((row) => row && rows.push(row));
    this.#unsortedRows.clear();
    // Immer does not traverse a frozen array, which would cost milliseconds for 10,000 rows.
    this.#sortedRows = Object.freeze(rows.sort(compareNewestFirst));
    return this.#sortedRows;
  }

  /** Queues the pages of all changed rows for writing. The index must be fully loaded. */
  saveRows() {
    const previousRange = this.#range;
    const changedPages = new Map();
    this.#unsavedRows.forEach((row, id) => {
      const pageNumber = this.#pageNumbersById.get(id) ?? (row && this.#allocatePage(row));
      if (pageNumber === null) return;
      const rows = this.#getPage(pageNumber).filter((other) => other.id !== id);
      if (row) {
        rows.push(row);
        this.#pageNumbersById.set(row.id, pageNumber);
      } else {
        this.#pageNumbersById.delete(id);
      }
      this.#pages.set(pageNumber, rows);
      changedPages.set(this.#getPageKey(pageNumber), rows.length > 0 ? rows : null);
    });
    this.#unsavedRows.clear();
    // The range goes first: a page that is in range but missing reads as empty.
    if (this.#range !== previousRange)
      this.#storage.write(getIndexRangeKey(this.#kind), this.#range);
    this.#storage.writeMany([...changedPages]);
  }

  #getPageKey = (pageNumber) => `${getIndexRangeKey(this.#kind)}/${pageNumber}`;

  #getPage(pageNumber) {
    return this.#pages.get(pageNumber) ?? [];
  }

  #findRow(id) {
    if (this.#unsavedRows.has(id)) return this.#unsavedRows.get(id);
    return this.#getPage(this.#pageNumbersById.get(id)).find((row) => row.id === id) ?? null;
  }

  #allocatePage(row) {
    const { first, last } = this.#range;
    const isRecent = [last, last - 1].some((pageNumber) =>
      this.#getPage(pageNumber).some((other) => other.createdAt < row.createdAt),
    );
    const [edge, step] = isRecent ? [last, 1] : [first, -1];
    const pageNumber = this.#getPage(edge).length < ROWS_PER_PAGE ? edge : edge + step;
    if (pageNumber < first || pageNumber > last) {
      this.#range = { first: Math.min(first, pageNumber), last: Math.max(last, pageNumber) };
    }
    return pageNumber;
  }
}
