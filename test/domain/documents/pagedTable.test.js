import { html } from '@dentwright/domain/documents/html.js';
import { renderPagedTable } from '@dentwright/domain/documents/parts/pagedTable.js';
import { getHtmlText } from '../../support/getHtmlText.js';

/** Returns the text of each page's table. */
function renderPages(lineCounts, options) {
  const rows = lineCounts.map((lineCount, index) => ({
    lineCount,
    markup: html`<tr>
      <td>Row${index}</td>
    </tr>`,
  }));
  const markup = renderPagedTable({
    columns: [{ label: 'Item' }],
    rows,
    name: 'B-1',
    offsetPx: 0,
    ...options,
  });
  return String(markup)
    .match(/<table.*?<\/table>/gs)
    .map((table) => getHtmlText(table).trim());
}

test('repeats the header and names the document on a later page', () => {
  expect(renderPages([25, 25, 25])).toEqual(['Item Row0 Row1', 'B-1, continued Item Row2']);
});

test('leaves room on the first page for what precedes the table', () => {
  expect(renderPages([25, 25], { offsetPx: 300 })).toHaveLength(2);
});

test('moves the last row to a new page rather than strand the totals', () => {
  expect(renderPages([25, 25, 1], { trailingHeightPx: 100 })[1]).toBe('B-1, continued Item Row2');
});

test('prints no empty table before a row that is taller than a page', () => {
  expect(renderPages([100])).toEqual(['Item Row0']);
});
