import { sumField } from '../../money/sumField.js';
import { formatPhoneNumber } from '../../text/formatPhoneNumber.js';
import { joinParts, labelValue } from '../../text/textParts.js';
import { html } from '../html.js';
import { countTextLines, fitFontSizePx } from '../pageMetrics.js';
import { renderMultilineText } from '../parts/multilineText.js';

const CELL_PADDING_PX = 12;
// This mirrors .note in billingStyles.js.
const NOTE_FONT_SIZE_PX = 11;

export const STAMP_HEIGHT_PX = 66;

/** Marks a document that is no longer in force. `text` fits on two lines. */
export function renderStamp(word, text) {
  return html`<p class="notice alert stamp"><strong>${word}</strong><span>${text}</span></p>`;
}

/** Returns a party of an `Intro`. `customer` needs only a `name`. */
export function describeCustomerParty(
  heading,
  { name, contactName, billingAddress, phone, email },
) {
  return {
    heading,
    name,
    lines: [
      labelValue('Attn:', contactName),
      billingAddress,
      joinParts([formatPhoneNumber(phone), email]),
    ],
  };
}

/** Returns the style rules that give the columns of `buildTextTable` their widths. */
export function buildColumnStyles(tableClassName, columns) {
  return columns
    .map(
      ({ widthPx }, index) =>
        `.${tableClassName} th:nth-child(${index + 1}) { width: ${widthPx}px; }`,
    )
    .join('\n');
}

function buildCell(column, item, index) {
  const { widthPx, isAmount, isUnbreakable, shrinksToFit, getText, getDetail } = column;
  const text = getText(item, index) ?? '';
  const textWidthPx = widthPx - CELL_PADDING_PX;
  if (shrinksToFit) {
    const content = html`<p style="font-size: ${fitFontSizePx(text, textWidthPx)}px">${text}</p>`;
    return { className: 'no-wrap', content, lineCount: 1 };
  }
  const detail = getDetail?.(item);
  const className = joinParts([isAmount && 'amount', isUnbreakable && 'no-wrap'], ' ');
  const content = detail
    ? html`<strong>${text}</strong>
        <p class="muted">${renderMultilineText(detail)}</p>`
    : text;
  const lineCount = className ? 1 : countTextLines(joinParts([text, detail], '\n'), textWidthPx);
  return { className, content, lineCount };
}

function renderCell({ className, content }, rowSpan = 1) {
  return html`<td class="${className}" rowspan="${rowSpan}">${content}</td>`;
}

function buildRow(cells) {
  return {
    markup: html`<tr>
      ${cells.map((cell) => renderCell(cell))}
    </tr>`,
    lineCount: Math.max(...cells.map((cell) => cell.lineCount)),
  };
}

/** The cells beside the note span both `<tr>`, so that a second line in one adds no height. */
function buildNotedRow(cells, columns, note) {
  const noteColumns = columns.filter((column) => column.isAboveNote);
  const noteWidthPx = sumField(noteColumns, 'widthPx') - CELL_PADDING_PX;
  const noteLineCount = countTextLines(note, noteWidthPx, NOTE_FONT_SIZE_PX);
  const lineCounts = cells.map(
    (cell, index) => cell.lineCount + (columns[index].isAboveNote ? noteLineCount : 0),
  );
  return {
    markup: html`<tr class="noted">
        ${cells.map((cell, index) => renderCell(cell, columns[index].isAboveNote ? 1 : 2))}
      </tr>
      <tr class="note">
        <td class="muted" colspan="${noteColumns.length}">${note}</td>
      </tr>`,
    lineCount: Math.max(...lineCounts),
    isCompact: true,
  };
}

/**
 * Builds a table for `renderPagedTable`, with a row for each of `items`. Fixed widths make the
 * height of each row predictable.
 *
 * @param {{label: string, widthPx: number, getText: Function, getDetail?: Function,
 *   isAmount?: boolean, isUnbreakable?: boolean, shrinksToFit?: boolean,
 *   isAboveNote?: boolean}[]} columns The widths add up to the page's.
 * @param {Function} [getNote] Returns the text that runs under an item's `isAboveNote` columns.
 */
export function buildTextTable(tableClassName, columns, items, getNote) {
  const rows = items.map((item, index) => {
    const cells = columns.map((column) => buildCell(column, item, index));
    return getNote ? buildNotedRow(cells, columns, getNote(item)) : buildRow(cells);
  });
  return { className: `fixed-columns ${tableClassName}`, columns, rows };
}
