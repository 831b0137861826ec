import isEqual from 'fast-deep-equal';
import {
  compareNewestFirst,
  getIndexPageKey,
  getIndexRangeKey,
  getRowsPerPage,
  rebuildIndexPages,
} from './indexPages.js';

/** The newest rows are in this many pages. The last page alone may be nearly empty. */
export const HEAD_PAGE_COUNT = 2;

/** Returns `rows` with `changedRows` (by id; null removes a row) applied, newest first. */
function mergeRows(rows, changedRows) {
  const mergedRows = rows.filter((row) => !changedRows.has(row.id));
  changedRows.forEach((row) => row && mergedRows.push(row));
  return mergedRows.sort(compareNewestFirst);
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
  /** The loaded pages and the changed rows that `#sortedRows` does not reflect yet. */
  #unlistedPages = [];
  #unlistedRows = new Map();
  #sortedRows = Object.freeze([]);

  constructor({ storage, kind, range }) {
    this.#storage = storage;
    this.#kind = kind;
    this.#range = range ?? { first: 0, last: -1 };
    this.#nextPageToLoad = this.#range.last;
    this.rowsPerPage = getRowsPerPage(kind);
    this.isLoaded = !range;
  }

  /** Loads the next `pageCount` pages, newest first. Calls must not overlap. */
  async loadPages(pageCount) {
    if (this.isLoaded) return;
    if (this.#range.isRebuilding) await this.#rebuildPages();
    try {
      await this.#readNextPages(pageCount);
    } catch (error) {
      // A retry can cure a failed read, but never a page that does not parse.
      if (error.cause?.name !== 'SyntaxError') throw error;
      await this.#rebuildPages();
      await this.#readNextPages(pageCount);
    }
  }

  async #rebuildPages() {
    this.#range = await rebuildIndexPages(this.#storage, this.#kind);
    this.#nextPageToLoad = this.#range.last;
    this.#pages.clear();
    this.#pageNumbersById.clear();
    this.#unlistedPages = [];
    this.#sortedRows = Object.freeze([]);
  }

  async #readNextPages(pageCount) {
    const length = Math.min(pageCount, this.#nextPageToLoad - this.#range.first + 1);
    const pageNumbers = Array.from({ length }, (_, offset) => this.#nextPageToLoad - offset);
    const pages = await this.#storage.readMany(pageNumbers.map(this.#getPageKey));
    pageNumbers.forEach((pageNumber, index) => {
      const rows = pages[index] ?? [];
      this.#pages.set(pageNumber, rows);
      rows.forEach((row) => this.#pageNumbersById.set(row.id, pageNumber));
      this.#unlistedPages.push(rows);
    });
    // These replace their stored versions, which may be in the pages just loaded.
    this.#unsavedRows.forEach((row, id) => this.#unlistedRows.set(id, row));
    this.#nextPageToLoad -= length;
    this.isLoaded = this.#nextPageToLoad < this.#range.first;
  }

  /** Changes a row in memory only, and returns whether it changed. A null `row` removes it. */
  setRow(id, row) {
    if (this.isLoaded && isEqual(this.#findRow(id), row)) return false;
    this.#unsavedRows.set(id, row);
    this.#unlistedRows.set(id, row);
    return true;
  }

  /** Returns all loaded rows, newest first. The array keeps its identity until a row changes. */
  listRows() {
    if (this.#unlistedPages.length + this.#unlistedRows.size === 0) return this.#sortedRows;
    const rows = mergeRows(this.#sortedRows.concat(...this.#unlistedPages), this.#unlistedRows);
    this.#unlistedPages = [];
    this.#unlistedRows.clear();
    // Immer does not traverse a frozen array, which would cost milliseconds for 10,000 rows.
    this.#sortedRows = Object.freeze(rows);
    return this.#sortedRows;
  }

  /**
   * Queues the pages of the changed rows for writing, and leaves those whose id passes `isDeferred`
   * for a later call. The index must be fully loaded.
   */
  saveRows(isDeferred) {
    const previousRange = this.#range;
    const changedPages = new Map();
    // A queued page must not be mutated, so each is copied before its first change.
    const editPage = (pageNumber) => {
      if (!changedPages.has(pageNumber)) {
        changedPages.set(pageNumber, [...this.#getPage(pageNumber)]);
        this.#pages.set(pageNumber, changedPages.get(pageNumber));
      }
      return changedPages.get(pageNumber);
    };

    const newRows = [];
    for (const [id, row] of this.#unsavedRows) {
      if (isDeferred(id)) continue;
      this.#unsavedRows.delete(id);
      const pageNumber = this.#pageNumbersById.get(id);
      if (pageNumber !== undefined) this.#replaceRow(editPage(pageNumber), id, row);
      else if (row) newRows.push(row);
    }
    this.#insertRows(newRows, editPage);

    // The range goes first: a page that is in range but missing reads as empty.
    if (this.#range !== previousRange)
      this.#storage.write(getIndexRangeKey(this.#kind), this.#range);
    this.#storage.writeMany(
      [...changedPages].map(([pageNumber, rows]) => [
        this.#getPageKey(pageNumber),
        rows.length > 0 ? rows.sort(compareNewestFirst) : null,
      ]),
    );
  }

  #getPageKey = (pageNumber) => getIndexPageKey(this.#kind, pageNumber);

  #getPage(pageNumber) {
    return this.#pages.get(pageNumber) ?? [];
  }

  #findRow(id) {
    if (this.#unsavedRows.has(id)) return this.#unsavedRows.get(id);
    return this.#getPage(this.#pageNumbersById.get(id)).find((row) => row.id === id) ?? null;
  }

  #replaceRow(page, id, row) {
    const index = page.findIndex((other) => other.id === id);
    if (row) {
      page[index] = row;
      return;
    }
    page.splice(index, 1);
    this.#pageNumbersById.delete(id);
  }

  /** Adds rows to both ends of the range from the inside outwards, which keeps the pages in order. */
  #insertRows(rows, editPage) {
    const { last } = this.#range;
    const headRows = [...this.#getPage(last), ...this.#getPage(last - 1)];
    const oldestHeadRow = headRows.sort(compareNewestFirst).pop();
    const isRecent = (row) => oldestHeadRow && compareNewestFirst(row, oldestHeadRow) < 0;
    const insertRow = (row, pageNumber) => {
      editPage(pageNumber).push(row);
      this.#pageNumbersById.set(row.id, pageNumber);
    };

    rows.sort(compareNewestFirst);
    for (const row of rows.filter(isRecent).reverse()) {
      insertRow(row, this.#allocatePage(this.#range.last, 1));
    }
    for (const row of rows.filter((other) => !isRecent(other))) {
      insertRow(row, this.#allocatePage(this.#range.first, -1));
    }
  }

  /** Returns the page at `edge` if it has room, or else extends the range by `step`. */
  #allocatePage(edge, step) {
    const { first, last } = this.#range;
    const pageNumber = this.#getPage(edge).length < this.rowsPerPage ? edge : edge + step;
    if (pageNumber < first || pageNumber > last) {
      this.#range = { first: Math.min(first, pageNumber), last: Math.max(last, pageNumber) };
    }
    return pageNumber;
  }
}
