import { formatBracket } from '../countBrackets.js';
import { parsePanelGroups, parseSize } from './sheetLabels.js';
import {
  parseBracket,
  parseBracketFromDate,
  parsePrice,
  parseSplitBracket,
} from './sheetValues.js';
import { createWarning, quoteCell } from './sheetWarnings.js';

const getText = (row, column) => row.cells[column.index] ?? '';

function skipRow(row, columnIndex, reason) {
  return { warning: createWarning(row.rowNumber, columnIndex, `${reason} The row was skipped.`) };
}

/** An empty panel cell continues the panel above it, as a merged cell does. */
function readPanelGroups(row, { panelColumn }, previousPanelGroups) {
  const text = panelColumn ? getText(row, panelColumn) : '';
  const value = text ? parsePanelGroups(text) : previousPanelGroups;
  if (value) return { value };
  const reason = text ? `${quoteCell(text)} is not a panel we know.` : 'No panel is named.';
  return skipRow(row, panelColumn?.index ?? 0, reason);
}

function readBracket(row, { bracketColumns }) {
  const texts = bracketColumns.map((column) => getText(row, column));
  const value = texts.length === 2 ? parseSplitBracket(...texts) : parseBracket(texts[0]);
  if (value) return { value };

  const { index } = bracketColumns[0];
  const quotedText = quoteCell(texts.join(' to '));
  const dateBracket = texts.length === 1 && parseBracketFromDate(texts[0]);
  if (!dateBracket) return skipRow(row, index, `${quotedText} is not a dent count such as 1-5.`);
  const text = `${quotedText} is a date. It was read as ${formatBracket(dateBracket)} dents.`;
  return { value: dateBracket, warning: createWarning(row.rowNumber, index, text) };
}

function readSize(row, { sizeColumn }) {
  const text = getText(row, sizeColumn);
  const value = parseSize(text);
  if (value) return { value };
  const reason = `${quoteCell(text)} is not dime, nickel, quarter or half-dollar.`;
  return skipRow(row, sizeColumn.index, reason);
}

/** An unquoted "$1,100" splits into two cells and shifts every later price by one column. */
function findOverflowColumn(row, { priceColumns, unusedColumns }) {
  const column = unusedColumns.find(({ index }) => index === priceColumns.at(-1).index + 1);
  const text = column && !column.title ? getText(row, column) : '';
  return text && !parsePrice(text).problem ? column : undefined;
}

function readPrices(row, priceColumns, { panelGroups, bracket, size }) {
  const warnings = [];
  const entries = priceColumns.flatMap((column) => {
    const text = getText(row, column);
    const { priceCents, problem } = parsePrice(text);
    if (problem) {
      const message = `${quoteCell(text)} was read as no price. ${problem}.`;
      warnings.push(createWarning(row.rowNumber, column.index, message));
    }
    return panelGroups.map((panel) => ({
      cell: { panel, ...(column.bracket ?? bracket), size: column.size ?? size, priceCents },
      rowNumber: row.rowNumber,
      columnIndex: column.index,
    }));
  });
  return { entries, warnings };
}

/** A row with one cell is a section title when it names a panel, and otherwise a note. */
function readSingleCellRow(row) {
  const columnIndex = row.cells.findIndex(Boolean);
  const text = row.cells[columnIndex];
  const panelGroups = parsePanelGroups(text);
  const { warning } = skipRow(row, columnIndex, `${quoteCell(text)} is not part of the matrix.`);
  return { panelGroups, entries: [], warnings: panelGroups ? [] : [warning] };
}

/**
 * Reads one body row. Returns its `entries` (`{cell, rowNumber, columnIndex}`), its `warnings`,
 * and the `panelGroups` that the next row continues.
 */
export function readBodyRow(row, layout, previousPanelGroups) {
  if (row.cells.filter(Boolean).length === 1) return readSingleCellRow(row);

  const panel = readPanelGroups(row, layout, previousPanelGroups);
  if (!panel.value) return { panelGroups: null, entries: [], warnings: [panel.warning] };

  const bracket = layout.bracketColumns.length > 0 ? readBracket(row, layout) : undefined;
  const size = layout.sizeColumn && readSize(row, layout);
  const overflowColumn = findOverflowColumn(row, layout);
  const overflow =
    overflowColumn &&
    skipRow(
      row,
      overflowColumn.index,
      'There are more prices than headings. Look for a stray comma.',
    );

  const results = [bracket, size, overflow].filter(Boolean);
  const labelWarnings = results.map((result) => result.warning).filter(Boolean);
  const labels = { panelGroups: panel.value, bracket: bracket?.value, size: size?.value };
  const { entries, warnings } = results.every((result) => result.value)
    ? readPrices(row, layout.priceColumns, labels)
    : { entries: [], warnings: [] };
  return { panelGroups: panel.value, entries, warnings: [...labelWarnings, ...warnings] };
}
