import { formatPhoneNumber } from '../../text/formatPhoneNumber.js';
import { joinParts, labelValue } from '../../text/textParts.js';
import { html } from '../html.js';
import { countTextLines } from '../pageMetrics.js';
import { renderMultilineText } from '../parts/multilineText.js';

const CELL_PADDING_PX = 12;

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

function buildCell({ widthPx, isAmount, isUnbreakable, getText, getDetail }, item, index) {
  const text = getText(item, index) ?? '';
  const detail = getDetail?.(item);
  const className = joinParts([isAmount && 'amount', isUnbreakable && 'no-wrap'], ' ');
  const content = detail
    ? html`<strong>${text}</strong>
        <p class="muted">${renderMultilineText(detail)}</p>`
    : text;
  return {
    markup: html`<td class="${className}">${content}</td>`,
    lineCount: className
      ? 1
      : countTextLines(joinParts([text, detail], '\n'), widthPx - CELL_PADDING_PX),
  };
}

/**
 * Builds a table for `renderPagedTable`, with a row for each of `items`. Fixed widths make the
 * height of each row predictable.
 *
 * @param {{label: string, widthPx: number, getText: Function, getDetail?: Function,
 *   isAmount?: boolean, isUnbreakable?: boolean}[]} columns The widths add up to the page's.
 */
export function buildTextTable(tableClassName, columns, items) {
  const rows = items.map((item, index) => {
    const cells = columns.map((column) => buildCell(column, item, index));
    return {
      markup: html`<tr>
        ${cells.map((cell) => cell.markup)}
      </tr>`,
      lineCount: Math.max(...cells.map((cell) => cell.lineCount)),
    };
  });
  return { className: `fixed-columns ${tableClassName}`, columns, rows };
}
