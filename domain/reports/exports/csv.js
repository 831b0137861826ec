import Papa from 'papaparse';

// A spreadsheet runs text that starts like this as a formula. A negative amount is exempt.
const FORMULA_PATTERN = /^(?!-\d+\.\d\d$)[=+\-@\t\r]/;

/** Each of `rows` is an object keyed by the names in `columns`. */
export function formatCsv(columns, rows, { header = true } = {}) {
  return Papa.unparse({ fields: columns, data: rows }, { header, escapeFormulae: FORMULA_PATTERN });
}

/** "2027-01-08" → "01/08/2027". */
export function formatCsvDate(date) {
  const [year, month, day] = date.split('-');
  return `${month}/${day}/${year}`;
}
