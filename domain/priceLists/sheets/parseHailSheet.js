import { DENT_SIZE_LABELS } from '../../panels/panels.js';
import { mergeSheetEntries } from './mergeSheetEntries.js';
import { countPrices, splitIntoBlocks } from './sheetBlocks.js';
import { parsePanelGroups, parseSize } from './sheetLabels.js';
import { readLayout } from './sheetLayout.js';
import { readBodyRow } from './sheetRows.js';
import { createFileWarning, createWarning, quoteCell } from './sheetWarnings.js';

const MAX_WARNINGS = 100;
/** No label or price is this long; truncating bounds the time that the patterns take. */
const MAX_CELL_LENGTH = 100;

function normalizeCell(text) {
  return text
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A leading "Quarter" is the panel, not the coin, when the rest of its row gives the size. */
function disambiguateQuarter(cells) {
  const index = cells.findIndex(Boolean);
  if (index === -1 || !parseSize(cells[index]) || !parsePanelGroups(cells[index])) return cells;
  const otherSizes = cells
    .slice(index + 1)
    .map(parseSize)
    .filter(Boolean);
  const isPanel = otherSizes.length === 1 || otherSizes.includes('quarter');
  return cells.map((text, position) => (isPanel && position === index ? `${text} panel` : text));
}

function listNonEmptyRows(table) {
  return table
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: disambiguateQuarter(cells.map(normalizeCell)),
    }))
    .filter((row) => row.cells.some(Boolean));
}

/** A block can name its one panel in the corner of its header, or in a title row above it. */
function findSectionPanel({ headerRows }, precedingRow, { priceColumns }) {
  const cornerTexts = headerRows.flatMap((row) => row.cells.slice(0, priceColumns[0]?.index));
  const precedingTexts = precedingRow?.cells.filter(Boolean) ?? [];
  const titleTexts = precedingTexts.length === 1 ? precedingTexts : [];
  return [...cornerTexts, ...titleTexts].map(parsePanelGroups).find(Boolean) ?? null;
}

function namesSeveralPanels({ cells }) {
  return cells.filter((text) => parsePanelGroups(text) && !parseSize(text)).length > 1;
}

function listTitleWarnings(titleRows) {
  return titleRows
    .filter((row) => countPrices(row.cells) > 0)
    .map(({ rowNumber, cells }) =>
      createWarning(
        rowNumber,
        cells.findIndex(Boolean),
        'No headings are above this row. It was skipped.',
      ),
    );
}

function findMissingHeading(column, layout) {
  if (!column.size && !layout.sizeColumn) return 'dent size';
  return column.bracket || layout.bracketColumns.length > 0 ? null : 'dent count';
}

function listColumnWarnings({ headerRows, bodyRows }, layout) {
  const tableRows = bodyRows.filter((row) => row.cells.filter(Boolean).length > 1);
  return [...layout.priceColumns, ...layout.unusedColumns].flatMap((column) => {
    const firstRow = tableRows.find((row) => row.cells[column.index]);
    const isUnused = layout.unusedColumns.includes(column);
    const missingHeading = findMissingHeading(column, layout);
    if (!firstRow || (!isUnused && !missingHeading)) return [];

    const { rowNumber } = column.title ? headerRows.at(-1) : firstRow;
    const name = quoteCell(column.title || firstRow.cells[column.index]);
    const reason = isUnused ? 'is not under a heading we know' : `has no ${missingHeading}`;
    const problem = isUnused && column.title ? 'is not a heading we know' : reason;
    return [createWarning(rowNumber, column.index, `${name} ${problem}. The column was skipped.`)];
  });
}

function listMissingSizeWarnings(cells) {
  if (cells.length === 0) return [];
  return Object.entries(DENT_SIZE_LABELS)
    .filter(([size]) => !cells.some((cell) => cell.size === size && cell.priceCents !== null))
    .map(([, label]) => createFileWarning(`The file has no ${label.toLowerCase()} prices.`));
}

function sortAndLimitWarnings(warnings) {
  const sortedWarnings = [...warnings].sort((first, second) => first.row - second.row);
  if (warnings.length <= MAX_WARNINGS) return sortedWarnings;
  const { row } = sortedWarnings[MAX_WARNINGS];
  const summary = `${warnings.length - MAX_WARNINGS} more problems follow, from row ${row} on.`;
  return [...sortedWarnings.slice(0, MAX_WARNINGS), createFileWarning(summary)];
}

/**
 * Reads a hail matrix from a table of cell texts, in a long or a wide layout. Returns
 * `{cells: [{panel, min, max, size, priceCents}], warnings: [{row, column, message}]}`.
 * A null `priceCents` is an off-matrix cell, and a null `max` an open bracket.
 */
export function parseHailSheet(table) {
  const { titleRows, blocks } = splitIntoBlocks(listNonEmptyRows(table));
  const entries = [];
  const warnings = listTitleWarnings(titleRows);

  for (const [blockIndex, block] of blocks.entries()) {
    const transposedHeader = block.headerRows.find(namesSeveralPanels);
    if (transposedHeader) {
      const text = 'Panels must run down the side, not across the top. The table was skipped.';
      warnings.push(
        createWarning(
          transposedHeader.rowNumber,
          transposedHeader.cells.findIndex(parsePanelGroups),
          text,
        ),
      );
      continue;
    }

    const layout = readLayout(block);
    warnings.push(...listColumnWarnings(block, layout));
    const precedingRow = (blocks[blockIndex - 1]?.bodyRows ?? titleRows).at(-1);
    let panelGroups = findSectionPanel(block, precedingRow, layout);
    const priceColumns = layout.priceColumns.filter(
      (column) => !findMissingHeading(column, layout),
    );
    if (priceColumns.length === 0) continue;

    for (const row of block.bodyRows) {
      const result = readBodyRow(row, { ...layout, priceColumns }, panelGroups);
      entries.push(...result.entries);
      warnings.push(...result.warnings);
      panelGroups = result.panelGroups;
    }
  }

  const merged = mergeSheetEntries(entries);
  return {
    cells: merged.cells,
    warnings: sortAndLimitWarnings([
      ...warnings,
      ...merged.warnings,
      ...listMissingSizeWarnings(merged.cells),
    ]),
  };
}
