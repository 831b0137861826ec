import isEqual from 'fast-deep-equal';
import {
  compareNewestFirst,
  getIndexPageKey,
  getIndexRangeKey,
  getRowsPerPage,
  readIndexPages,
  rebuildIndexPages,
} from './indexPages.js';
import { SortedRows } from './SortedRows.js';

/** The newest rows are in this many pages. The last page alone may be nearly empty. */
export const HEAD_PAGE_COUNT = 2;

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
  /** Changed rows by id, with null for a removed row. */
  #unsavedRows = new Map();
  #sortedRows = new SortedRows();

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
    this.#sortedRows = new SortedRows();
  }

  async #readNextPages(pageCount) {
    const length = Math.min(pageCount, this.#nextPageToLoad - this.#range.first + 1);
    const pageNumbers = Array.from({ length }, (_, offset) => this.#nextPageToLoad - offset);
    const pages = await readIndexPages(this.#storage, this.#kind, pageNumbers);
    pageNumbers.forEach((pageNumber, index) => {
      const rows = pages[index] ?? [];
      this.#pages.set(pageNumber, rows);
      this.#sortedRows.addPage(rows);
    });
    // These replace their stored versions, which may be in the pages just loaded.
    this.#unsavedRows.forEach((row, id) => this.#sortedRows.setRow(id, row));
    this.#nextPageToLoad -= length;
    this.isLoaded = this.#nextPageToLoad < this.#range.first;
  }

  /** Changes a row in memory only. Returns false if it had this change. A null `row` removes it. */
  setRow(id, row) {
    if (isEqual(this.#unsavedRows.get(id), row)) return false;
    this.#unsavedRows.set(id, row);
    this.#sortedRows.setRow(id, row);
    return true;
  }

  /** Returns all loaded rows, newest first. The array keeps its identity until a row changes. */
  listRows() {
    return this.#sortedRows.listRows();
  }

  /**
   * Queues the pages of the changed rows for writing, and leaves those whose id passes `isDeferred`
   * for a later call. The index must be fully loaded.
   */
  saveRows(isDeferred) {
    const changedRows = new Map([...this.#unsavedRows].filter(([id]) => !isDeferred(id)));
    changedRows.forEach((row, id) => this.#unsavedRows.delete(id));
    const previousRange = this.#range;
    const changedPages = new Map();
    const newRows = this.#replaceRows(changedRows, changedPages);
    this.#insertRows(newRows, changedPages);

    // The range goes first: a page that is in range but missing reads as empty.
    if (this.#range !== previousRange)
      this.#storage.write(getIndexRangeKey(this.#kind), this.#range);
    this.#storage.writeMany(
      [...changedPages].map(([pageNumber, rows]) => [
        getIndexPageKey(this.#kind, pageNumber),
        rows.length > 0 ? rows.sort(compareNewestFirst) : null,
      ]),
    );
  }

  #getPage(pageNumber) {
    return this.#pages.get(pageNumber) ?? [];
  }

  /** Applies the `changedRows` that are in a page, and returns the others. */
  #replaceRows(changedRows, changedPages) {
    const remainingRows = new Map(changedRows);
    const isChanged = ({ id }) => changedRows.has(id);
    for (const [pageNumber, page] of this.#pages) {
      if (remainingRows.size === 0) break;
      if (!page.some(isChanged)) continue;
      page.forEach(({ id }) => remainingRows.delete(id));
      const rows = page.map((row) => (isChanged(row) ? changedRows.get(row.id) : row));
      if (!isEqual(rows, page)) this.#setPage(pageNumber, rows.filter(Boolean), changedPages);
    }
    return [...remainingRows.values()].filter(Boolean);
  }

  #setPage(pageNumber, rows, changedPages) {
    this.#pages.set(pageNumber, rows);
    changedPages.set(pageNumber, rows);
  }

  /** Adds rows to both ends of the range from the inside outwards, which keeps the pages in order. */
  #insertRows(rows, changedPages) {
    if (rows.length === 0) return;
    const { last } = this.#range;
    const headRows = [...this.#getPage(last), ...this.#getPage(last - 1)];
    const oldestHeadRow = headRows.sort(compareNewestFirst).pop();
    const isRecent = (row) => oldestHeadRow && compareNewestFirst(row, oldestHeadRow) < 0;
    const insertRow = (row, pageNumber) => {
      // A queued page must not be mutated, so each is copied before its first change.
      if (!changedPages.has(pageNumber)) {
        this.#setPage(pageNumber, [...this.#getPage(pageNumber)], changedPages);
      }
      this.#getPage(pageNumber).push(row);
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
