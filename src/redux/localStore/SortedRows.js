import { compareNewestFirst } from './indexPages.js';

/** Returns the sorted `rows` with `changedRows` (by id; null removes a row) applied. */
function mergeRows(rows, changedRows) {
  const newRows = [...changedRows.values()].filter(Boolean).sort(compareNewestFirst);
  const mergedRows = [];
  let newIndex = 0;
  for (const row of rows) {
    while (newIndex < newRows.length && compareNewestFirst(newRows[newIndex], row) < 0) {
      mergedRows.push(newRows[newIndex]);
      newIndex += 1;
    }
    if (!changedRows.has(row.id)) mergedRows.push(row);
  }
  return mergedRows.concat(newRows.slice(newIndex));
}

/** List rows, newest first. Changes are collected and applied together when the list is read. */
export class SortedRows {
  #rows = Object.freeze([]);
  #addedPages = [];
  #changedRows = new Map();

  addPage(rows) {
    this.#addedPages.push(rows);
  }

  /** A null `row` removes it. */
  setRow(id, row) {
    this.#changedRows.set(id, row);
  }

  /** The array keeps its identity until a row changes. */
  listRows() {
    let rows = this.#rows;
    if (this.#addedPages.length > 0) {
      rows = rows.concat(...this.#addedPages).sort(compareNewestFirst);
      this.#addedPages = [];
    }
    if (this.#changedRows.size > 0) {
      rows = mergeRows(rows, this.#changedRows);
      this.#changedRows.clear();
    }
    this.#rows = Object.freeze(rows);
    return this.#rows;
  }
}
