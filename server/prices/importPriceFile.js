import { parseHailSheet } from '@dentwright/domain/priceLists/sheets/parseHailSheet.js';
import {
  createFileWarning,
  quoteCell,
} from '@dentwright/domain/priceLists/sheets/sheetWarnings.js';
import Papa from 'papaparse';
import { readWorkbook } from './readWorkbook.js';
import {
  assertSheetsWithinLimits,
  createUnreadableFileError,
  trimTrailingCells,
} from './sheetLimits.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const DELIMITERS = [';', '\t', '|', ','];

/** Papa Parse's own guess takes the comma when a title row sits above prices such as "80,00". */
function findMostFrequentDelimiter(text) {
  const counts = DELIMITERS.map((delimiter) => text.split(delimiter).length);
  return DELIMITERS[counts.indexOf(Math.max(...counts))];
}

function readCsv(bytes) {
  const text = bytes.toString().replace(/\r\n?/g, '\n').trimEnd();
  const { data, errors } = Papa.parse(text, { delimiter: findMostFrequentDelimiter });
  if (errors.length > 0) {
    throw createUnreadableFileError(
      `Row ${errors[0].row + 1} has a stray quotation mark. Check that the file is CSV UTF-8 or .xlsx.`,
    );
  }
  return [{ name: 'CSV', table: trimTrailingCells(data) }];
}

function createNoPricesError(results) {
  const firstWarning = results.flatMap((result) => result.warnings)[0];
  const advice =
    'The file must be CSV UTF-8 or .xlsx, with panel names, dent counts such as 1-5, and the headings Dime, Nickel, Quarter and Half-dollar.';
  return createUnreadableFileError(
    ['No prices were found.', firstWarning?.message, advice].filter(Boolean).join(' '),
  );
}

/** Reads a CSV or xlsx hail matrix. Of a workbook, it reads the first sheet that holds prices. */
export async function importPriceFile(bytes) {
  if (bytes.length === 0) throw createUnreadableFileError('This file is empty.');
  const isWorkbook = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const sheets = isWorkbook ? await readWorkbook(bytes) : readCsv(bytes);
  assertSheetsWithinLimits(sheets);

  const results = sheets
    .filter(({ table }) => table.length > 0)
    .map(({ name, table }) => ({ name, ...parseHailSheet(table) }));
  const imported = results.find(({ cells }) => cells.some((cell) => cell.priceCents !== null));
  if (!imported) throw createNoPricesError(results);

  const skippedSheetWarnings = results
    .filter((result) => result !== imported)
    .map(({ name }) =>
      createFileWarning(
        `Sheet ${quoteCell(name)} was skipped. Only ${quoteCell(imported.name)} was read.`,
      ),
    );
  return { cells: imported.cells, warnings: [...skippedSheetWarnings, ...imported.warnings] };
}
