import { html } from '../html.js';
import { LINE_HEIGHT_PX, PAGE_HEIGHT_PX } from '../pageMetrics.js';

const ROW_SPACING_PX = 9;
const COMPACT_ROW_SPACING_PX = 3;
const HEADER_HEIGHT_PX = 25;
const CAPTION_HEIGHT_PX = 22;
const SAFETY_MARGIN_PX = 24;
const ROWS_HEIGHT_PX = PAGE_HEIGHT_PX - HEADER_HEIGHT_PX - SAFETY_MARGIN_PX;

function measureRowHeightPx({ lineCount, isCompact }) {
  return lineCount * LINE_HEIGHT_PX + (isCompact ? COMPACT_ROW_SPACING_PX : ROW_SPACING_PX);
}

/** Predicts the height of a table that is not split into pages. */
export function measureTableHeightPx({ rows }) {
  return rows.reduce((heightPx, row) => heightPx + measureRowHeightPx(row), HEADER_HEIGHT_PX);
}

function splitIntoPages(rows, offsetPx, trailingHeightPx) {
  const pages = [[]];
  let usedHeightPx = offsetPx;
  rows.forEach((row, index) => {
    const heightPx = measureRowHeightPx(row);
    const reservedPx = index === rows.length - 1 ? trailingHeightPx : 0;
    if (index > 0 && usedHeightPx + heightPx + reservedPx > ROWS_HEIGHT_PX) {
      pages.push([]);
      usedHeightPx = CAPTION_HEIGHT_PX;
    }
    pages[pages.length - 1].push(row);
    usedHeightPx += heightPx;
  });
  return pages;
}

/**
 * @param {{label: string, isAmount?: boolean}[]} parameters.columns
 * @param {{markup: object}[]} parameters.rows Each `markup` is one `<tr>`.
 */
export function renderTable({ columns, rows, caption, className }) {
  const headerCells = columns.map(
    ({ label, isAmount }) => html`<th scope="col" class="${isAmount && 'amount'}">${label}</th>`,
  );
  return html`<div class="table-page">
    <table class="${className}">
      ${
        caption &&
        html`<caption>
          ${caption}
        </caption>`
      }
      <thead>
        <tr>
          ${headerCells}
        </tr>
      </thead>
      <tbody>
        ${rows.map((row) => row.markup)}
      </tbody>
    </table>
  </div>`;
}

/**
 * Renders one table for each printed page. WebKit neither repeats a table's header nor keeps a row
 * whole when it prints, so the page breaks are chosen here, from predicted heights.
 *
 * @param {{markup: object, lineCount: number}[]} parameters.rows `lineCount` is the number of text
 *   lines in the row's tallest cell; see `countTextLines`. A row of class `compact` sets `isCompact`.
 * @param {string} parameters.name Names the document on later pages, such as "Estimate B-1042".
 * @param {number} parameters.offsetPx The height of what precedes the table on its first page.
 * @param {number} [parameters.trailingHeightPx] The height of what must stay with the last row.
 */
export function renderPagedTable({ rows, name, offsetPx, trailingHeightPx = 0, ...table }) {
  const [firstPage, ...laterPages] = splitIntoPages(rows, offsetPx, trailingHeightPx);
  const caption = `${name}, continued`;
  return html`${renderTable({ ...table, rows: firstPage })}
  ${laterPages.map(
    (page) => html`<div class="new-page">${renderTable({ ...table, rows: page, caption })}</div>`,
  )}`;
}
