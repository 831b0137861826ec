import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { ApiError } from '../errors/ApiError.js';
import {
  createSheetTooLargeError,
  createUnreadableFileError,
  trimTrailingCells,
} from './sheetLimits.js';

const MAX_EXPANDED_BYTES = 5 * 1024 * 1024;
/** Deflate expands about 1,000 times at most, so one chunk yields no more than about 1 MB. */
const CHUNK_BYTES = 1024;
/** Some programs write an empty last row, 1,048,576, so the budget allows for two of those. */
const MAX_ADDRESSED_CELLS = 2_200_000;

const ERROR_TYPE_ATTRIBUTE = /\bt=["']e["']/g;
const FORMULA_WITHOUT_RESULT = /<c (r="\w+")[^<>]*><f>([^<]*)<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;

/** Counts the bytes as they inflate, because the sizes that an archive declares can be false. */
function extractXmlFiles(archive) {
  const files = {};
  let expandedBytes = 0;
  const unzip = new Unzip((entry) => {
    if (!/\.xml(\.rels)?$/.test(entry.name)) return;
    const chunks = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      expandedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) files[entry.name] = Buffer.concat(chunks);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(archive.subarray(offset, end), end >= archive.length);
    if (expandedBytes > MAX_EXPANDED_BYTES) {
      throw new ApiError(413, 'too_large', 'A workbook can hold 5 MB at most once it is unpacked');
    }
  }
  return files;
}

/** read-excel-file allocates every cell up to the farthest address, however few hold a value. */
function countAddressedCells(sheetXml) {
  const extent = { rowCount: 0, cellRowCount: 0, columnCount: 0 };
  for (const [, address] of sheetXml.matchAll(/(?<!xmlns:)\br\s*=\s*["']([^"']*)/g)) {
    const [, letters, digits] = /^([A-Z]*)(\d+)$/.exec(address) ?? [];
    if (!digits) throw new Error(`Invalid row or cell address: ${address}`);
    const columnNumber = [...letters].reduce(
      (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
      0,
    );
    extent.rowCount = Math.max(extent.rowCount, Number(digits));
    extent.columnCount = Math.max(extent.columnCount, columnNumber);
    if (letters) extent.cellRowCount = extent.rowCount;
  }
  return extent.rowCount + extent.cellRowCount * extent.columnCount;
}

/**
 * read-excel-file reads an error (#REF!), or a formula saved without its result, as an empty cell,
 * which means "no price". As text, each gets a warning with its row and column.
 */
function convertFailedCellsToText(sheetXml) {
  return sheetXml
    .replace(ERROR_TYPE_ATTRIBUTE, 't="str"')
    .replace(FORMULA_WITHOUT_RESULT, '<c $1 t="str"><v>=$2</v></c>');
}

/** Formats a value as a spreadsheet displays it. Formula results round to the cent. */
function formatCellValue(value) {
  if (typeof value === 'number') return String(Number(value.toFixed(2)));
  if (!(value instanceof Date)) return String(value ?? '');
  return `${value.getUTCDate()}-${value.toLocaleString('en-US', { month: 'short', timeZone: 'UTC' })}`;
}

/** Returns each sheet of an xlsx file as `{name, table}`, where `table` holds rows of cell texts. */
export async function readWorkbook(archive) {
  try {
    const files = extractXmlFiles(archive);
    let addressedCellCount = 0;
    for (const [name, file] of Object.entries(files)) {
      if (!file.includes('sheetData')) continue;
      const sheetXml = convertFailedCellsToText(file.toString());
      addressedCellCount += countAddressedCells(sheetXml);
      files[name] = Buffer.from(sheetXml);
    }
    if (addressedCellCount > MAX_ADDRESSED_CELLS) throw createSheetTooLargeError();

    // Repacking ensures that the reader sees only the bytes that were measured.
    const sheets = await readExcelFile(Buffer.from(zipSync(files, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      table: trimTrailingCells(data.map((row) => row.map(formatCellValue))),
    }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw createUnreadableFileError(
      'This file is not a readable Excel workbook. Save it as .xlsx or CSV.',
    );
  }
}
