// Measures the decoder against a labelled CSV with the columns vin, year, make, model, body, source.
// A row whose source contains "(EU" is European-market, and its year is the first registration.
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { decodeVin } from '@dentwright/domain/vin/decodeVin.js';
import { isWellFormedVin } from '@dentwright/domain/vin/vin.js';

const ACCEPTED_BODY_STYLES = {
  coupe: ['sedan'],
  convertible: ['sedan'],
  hatchback: ['sedan', 'suv'],
  wagon: ['sedan', 'suv'],
};

const toComparisonKey = (text = '') => text.toLowerCase().replace(/[^a-z0-9]/g, '');
const getFirstWord = (text) => text.toLowerCase().split(/[ -]/)[0];

/**
 * Two names are one family when one has every word of the other ("Ram 1500", "Ram Pickup 1500"), or
 * when either names a whole line that the other starts with ("3 Series", "328i").
 */
function isSameModelFamily(expected, actual) {
  const coversName = (name, otherName) =>
    name.split(' ').every((word) => toComparisonKey(otherName).includes(toComparisonKey(word))) ||
    (/series|class/i.test(name) && toComparisonKey(otherName).startsWith(getFirstWord(name)));
  return actual !== undefined && (coversName(expected, actual) || coversName(actual, expected));
}

const COLUMN_CHECKS = {
  year: ({ year, decoded }) => Number(year) === decoded.year,
  make: ({ make, decoded }) => toComparisonKey(make) === toComparisonKey(decoded.make),
  model: ({ model, decoded }) => isSameModelFamily(model, decoded.model),
  body: ({ body, decoded }) => (ACCEPTED_BODY_STYLES[body] ?? [body]).includes(decoded.bodyStyle),
};

function printMismatches(rows, column) {
  for (const row of rows) {
    console.log(`  ${row.vin} expected ${row[column]}, decoded ${JSON.stringify(row.decoded)}`);
  }
}

function reportUnitedStatesRows(rows) {
  for (const [column, isCorrect] of Object.entries(COLUMN_CHECKS)) {
    const labelledRows = rows.filter((row) => row[column]);
    const mismatches = labelledRows.filter((row) => !isCorrect(row));
    const correctCount = labelledRows.length - mismatches.length;
    const percent = ((100 * correctCount) / labelledRows.length).toFixed(1);
    console.log(`${column}: ${correctCount} of ${labelledRows.length} (${percent}%)`);
    printMismatches(mismatches, column);
  }
}

function reportEuropeanRows(rows) {
  const refusedCount = rows.filter((row) => !isWellFormedVin(row.vin)).length;
  const datedRows = rows.filter((row) => row.decoded.year);
  console.log(
    `European: ${rows.length} rows, ${refusedCount} refused, ${datedRows.length} given a year`,
  );
  printMismatches(datedRows, 'year');
}

const [csvPath] = process.argv.slice(2);
if (!csvPath) {
  console.error('Usage: npm run vin:measure -- CSV_PATH');
  process.exit(1);
}

const maxYear = new Date().getFullYear() + 1;
const { data } = Papa.parse(readFileSync(csvPath, 'utf8'), {
  header: true,
  skipEmptyLines: 'greedy',
});
const rows = data.map((row) => ({ ...row, decoded: decodeVin(row.vin, { maxYear }) }));
const isEuropeanRow = (row) => row.source?.includes('(EU');
reportUnitedStatesRows(rows.filter((row) => !isEuropeanRow(row)));
reportEuropeanRows(rows.filter(isEuropeanRow));
