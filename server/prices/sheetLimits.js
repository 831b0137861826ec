import { ApiError, createFieldError } from '../errors/ApiError.js';

const MAX_ROWS = 5000;
const MAX_COLUMNS = 250;
const MAX_CELLS = 50_000;

export function createSheetTooLargeError() {
  const message = 'A price file can have 5,000 rows, 250 columns and 50,000 cells at most';
  return new ApiError(413, 'too_large', message);
}

export function createUnreadableFileError(message) {
  return createFieldError(400, 'unreadable_file', 'file', message);
}

export function assertSheetsWithinLimits(sheets) {
  const rows = sheets.flatMap((sheet) => sheet.table);
  const cellCount = rows.reduce((sum, row) => sum + row.length, 0);
  if (
    rows.length > MAX_ROWS ||
    cellCount > MAX_CELLS ||
    rows.some((row) => row.length > MAX_COLUMNS)
  ) {
    throw createSheetTooLargeError();
  }
}
