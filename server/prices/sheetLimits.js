import { ApiError, createFieldError } from '../errors/ApiError.js';

const MAX_ROWS = 5000;
const MAX_COLUMNS = 250;
const MAX_CELLS = 20_000;

export function createSheetTooLargeError() {
  const message = 'A price file can have 5,000 rows, 250 columns and 20,000 cells at most';
  return new ApiError(413, 'too_large', message);
}

export function createUnreadableFileError(message) {
  return createFieldError(400, 'unreadable_file', 'file', message);
}

/** Spreadsheets pad rows out to the last formatted column, which must not count against a limit. */
export function trimTrailingCells(table) {
  if (table.length > MAX_ROWS) throw createSheetTooLargeError();
  return table.map((row) => row.slice(0, row.findLastIndex(Boolean) + 1));
}

/** Every row counts as wide as its sheet's widest, because its missing cells are read too. */
export function assertSheetsWithinLimits(sheets) {
  let cellCount = 0;
  for (const { table } of sheets) {
    const rowLengths = table.map((row) => row.length).filter(Boolean);
    const columnCount = Math.max(0, ...rowLengths);
    cellCount += rowLengths.length * columnCount;
    if (columnCount > MAX_COLUMNS || cellCount > MAX_CELLS) throw createSheetTooLargeError();
  }
}
