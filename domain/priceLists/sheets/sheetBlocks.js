import { parseColumnRole, parsePanelGroups, parseSize } from './sheetLabels.js';
import { matchBracket, parseBracketFromDate, parseCount, parsePrice } from './sheetValues.js';

/** Returns the `{bracket, size, role}` that a heading such as "1-5 Dime" or "Panel" declares. */
export function parseHeading(text) {
  const match = matchBracket(text);
  return {
    bracket: match?.bracket ?? parseBracketFromDate(text),
    size: parseSize(match?.remainder ?? text),
    role: parseColumnRole(text),
  };
}

export function countPrices(cells) {
  return cells.filter((text) => parsePrice(text).priceCents !== null).length;
}

function isHeaderRow({ cells }) {
  const headings = cells.map(parseHeading);
  const countHeadings = (field) => headings.filter((heading) => heading[field]).length;
  const headingCount = countHeadings('size') + countHeadings('bracket') + countHeadings('role');
  const distinctSizes = new Set(headings.map((heading) => heading.size).filter(Boolean));
  const hasHeadings =
    distinctSizes.size > 1 ||
    countHeadings('bracket') > 1 ||
    (countHeadings('role') > 0 && headingCount > 1);
  return hasHeadings && headingCount > countPrices(cells);
}

function hasRepeatedSizes(row) {
  const sizes = row.cells.map(parseSize).filter(Boolean);
  return new Set(sizes).size > 1 && new Set(sizes).size < sizes.length;
}

function isCountRow(row) {
  if (!row || row.cells.some((text) => parsePanelGroups(text) || matchBracket(text))) return false;
  const labels = row.cells.filter((text) => text && parseCount(text) === null);
  return countPrices(row.cells) > 1 && labels.every(parseColumnRole);
}

function joinAdjacentCounts(cells) {
  const joinedCells = [...cells];
  const indexes = [...cells.keys()].filter((index) => parseCount(cells[index]) !== null);
  for (let position = 0; position < indexes.length; position += 2) {
    const [minIndex, maxIndex] = indexes.slice(position);
    joinedCells[minIndex] = formatRange(cells[minIndex], cells[maxIndex]);
    if (maxIndex) joinedCells[maxIndex] = '';
  }
  return joinedCells;
}

function joinStackedCounts(minCells, maxCells) {
  return minCells.map((text, index) =>
    parseCount(text) === null ? '' : formatRange(text, maxCells[index]),
  );
}

function formatRange(minText, maxText) {
  return maxText ? `${minText}-${maxText}` : `${minText}+`;
}

/** Rewrites a wide header's two-cell brackets, side by side or one above the other, as "1-5". */
function joinSplitBrackets(rows) {
  const joinedRows = [];
  for (const row of rows) {
    if (hasRepeatedSizes(row) && isCountRow(joinedRows.at(-1))) {
      const { rowNumber, cells } = joinedRows.pop();
      const joinedCells = isCountRow(joinedRows.at(-1))
        ? joinStackedCounts(joinedRows.pop().cells, cells)
        : joinAdjacentCounts(cells);
      joinedRows.push({ rowNumber, cells: joinedCells });
    }
    joinedRows.push(row);
  }
  return joinedRows;
}

/**
 * Splits non-empty `{rowNumber, cells}` rows into the `titleRows` above the first header and
 * `blocks` of `{headerRows, bodyRows}`. A sheet that repeats its header has several blocks.
 */
export function splitIntoBlocks(rows) {
  const titleRows = [];
  const blocks = [];
  for (const row of joinSplitBrackets(rows)) {
    const block = blocks.at(-1);
    if (!isHeaderRow(row)) (block?.bodyRows ?? titleRows).push(row);
    else if (block?.bodyRows.length === 0) block.headerRows.push(row);
    else blocks.push({ headerRows: [row], bodyRows: [] });
  }
  return { titleRows, blocks };
}
