import { formatBracket } from '../countBrackets.js';
import { parseHeading } from './sheetBlocks.js';
import { parsePanelGroups, parseSize } from './sheetLabels.js';
import { matchBracket, parseBracket, parseCount } from './sheetValues.js';

const GET_HEADING_KEY = {
  size: (column) => column.size,
  bracket: (column) => formatBracket(column.bracket),
};

function readColumns({ headerRows, bodyRows }) {
  const columnCount = Math.max(...[...headerRows, ...bodyRows].map((row) => row.cells.length));
  const columns = Array.from({ length: columnCount }, (_, index) => ({ index, title: '' }));
  for (const { cells } of headerRows) {
    const isBracketRow = cells.some(matchBracket);
    cells.forEach((text, index) => {
      const { size, bracket, role } = parseHeading(text);
      const column = columns[index];
      column.title = text || column.title;
      column.size = size ?? column.size;
      column.bracket = bracket ?? (isBracketRow ? parseBracket(text) : null) ?? column.bracket;
      column.role = role ?? column.role;
    });
  }
  return columns;
}

/**
 * A merged heading is stored in only one of its columns. It spans one run of the `innerField`
 * headings, and a run ends where one of them repeats.
 */
function fillMergedHeadings(columns, { innerField, mergedField }) {
  const getInnerKey = GET_HEADING_KEY[innerField];
  const runs = [[]];
  for (const column of columns.filter((candidate) => candidate[innerField])) {
    if (runs.at(-1).map(getInnerKey).includes(getInnerKey(column))) runs.push([]);
    runs.at(-1).push(column);
  }
  for (const run of runs) {
    const labeledColumns = run.filter((column) => column[mergedField]);
    if (new Set(labeledColumns.map(GET_HEADING_KEY[mergedField])).size !== 1) continue;
    for (const column of run) column[mergedField] = labeledColumns[0][mergedField];
  }
}

function isMostlyParsable(column, bodyRows, parseValue) {
  const texts = bodyRows.map((row) => row.cells[column.index]).filter(Boolean);
  return texts.length > 0 && texts.filter(parseValue).length * 2 >= texts.length;
}

/** Returns one column ("1-5"), two columns (minimum and maximum) or none. */
function findBracketColumns(labelColumns, bodyRows) {
  const findByRole = (role) => labelColumns.find((column) => column.role === role);
  if (findByRole('min') && findByRole('max')) return [findByRole('min'), findByRole('max')];

  const rangeColumn = labelColumns.find((column) =>
    isMostlyParsable(column, bodyRows, matchBracket),
  );
  if (rangeColumn) return [rangeColumn];

  const countColumns = labelColumns.filter((column) =>
    isMostlyParsable(column, bodyRows, parseCount),
  );
  if (countColumns.length === 2) return countColumns;
  return findByRole('bracket') ? [findByRole('bracket')] : [];
}

/**
 * Works out what each column of a block holds. A price takes its size and bracket from its column
 * where the header gives them, and otherwise from its row. Columns whose heading is missing or
 * unknown are recognized by their contents.
 */
export function readLayout(block) {
  const columns = readColumns(block);
  fillMergedHeadings(columns, { innerField: 'size', mergedField: 'bracket' });
  fillMergedHeadings(columns, { innerField: 'bracket', mergedField: 'size' });

  const isPriceColumn = (column) => column.size || column.bracket || column.role === 'price';
  const priceColumns = columns.filter(isPriceColumn);
  const labelColumns = columns.filter((column) => !isPriceColumn(column));
  const findLabelColumn = (role, parseValue) =>
    labelColumns.find((column) => column.role === role) ??
    labelColumns.find((column) => isMostlyParsable(column, block.bodyRows, parseValue));
  const isInHeader = (field) => priceColumns.some((column) => column[field]);

  const panelColumn = findLabelColumn('panel', parsePanelGroups);
  const sizeColumn = isInHeader('size') ? undefined : findLabelColumn('size', parseSize);
  const bracketColumns = isInHeader('bracket')
    ? []
    : findBracketColumns(labelColumns, block.bodyRows);
  const usedColumns = [panelColumn, sizeColumn, ...bracketColumns];
  return {
    priceColumns,
    // Where panel names are section titles, they share a column with the brackets.
    panelColumn: bracketColumns.includes(panelColumn) ? undefined : panelColumn,
    sizeColumn,
    bracketColumns,
    unusedColumns: labelColumns.filter((column) => !usedColumns.includes(column)),
  };
}
