import { countDaysBetween } from '../../dates/businessDate.js';
import { formatDate } from '../../dates/formatDate.js';
import { describeBalance } from '../../invoices/invoiceState.js';
import { listStatementTotals } from '../../invoices/statement.js';
import { formatCents } from '../../money/formatMoney.js';
import { formatCount } from '../../text/formatCount.js';
import { html } from '../html.js';
import { PAGE_HEIGHT_PX } from '../pageMetrics.js';
import { measureIntroHeightPx, renderIntro } from '../parts/intro.js';
import { measureTableHeightPx, renderPagedTable } from '../parts/pagedTable.js';
import { measureTotalsHeightPx, renderTotals } from '../parts/totals.js';
import { renderDocument } from '../renderDocument.js';
import { buildColumnStyles, buildTextTable, describeCustomerParty } from './billingParts.js';
import { BILLING_STYLES } from './billingStyles.js';

const HEADING_HEIGHT_PX = 48;

const BALANCE_COLUMN = {
  label: 'Balance',
  widthPx: 100,
  isAmount: true,
  getText: ({ balanceCents }) => formatCents(balanceCents),
};

const ACTIVITY_COLUMNS = [
  { label: 'Date', widthPx: 90, isUnbreakable: true, getText: ({ date }) => formatDate(date) },
  { label: 'Invoice', widthPx: 90, getText: ({ invoiceNumber }) => invoiceNumber },
  { label: 'Activity', widthPx: 340, getText: ({ description }) => description },
  {
    label: 'Amount',
    widthPx: 100,
    isAmount: true,
    getText: ({ cents }) => (cents == null ? '' : formatCents(cents)),
  },
  BALANCE_COLUMN,
];

const OPEN_INVOICE_COLUMNS = [
  {
    label: 'Date',
    widthPx: 90,
    isUnbreakable: true,
    getText: ({ issueDate }) => formatDate(issueDate),
  },
  { label: 'Invoice', widthPx: 90, getText: ({ number }) => number },
  { label: 'PO', widthPx: 110, getText: ({ poNumber }) => poNumber },
  { label: 'Due', widthPx: 100, getText: ({ dueDate }) => formatDate(dueDate) },
  { label: 'Status', widthPx: 130, getText: ({ statusText }) => statusText },
  {
    label: 'Total',
    widthPx: 100,
    isAmount: true,
    getText: ({ totalCents }) => formatCents(totalCents),
  },
  BALANCE_COLUMN,
];

const STYLES =
  BILLING_STYLES +
  buildColumnStyles('activity', ACTIVITY_COLUMNS) +
  buildColumnStyles('open-invoices', OPEN_INVOICE_COLUMNS);

function describeStatus({ balanceCents, dueDate }, endDate) {
  if (balanceCents < 0) return 'Credit';
  const overdueDayCount = countDaysBetween(dueDate, endDate);
  return overdueDayCount > 0 ? `${formatCount(overdueDayCount, 'day')} overdue` : 'Open';
}

function buildActivityTable({ startDate, openingBalanceCents, activity }) {
  const opening = {
    date: startDate,
    description: 'Opening balance',
    balanceCents: openingBalanceCents,
  };
  return buildTextTable('activity', ACTIVITY_COLUMNS, [opening, ...activity]);
}

/** The list starts a page of its own unless all of it fits below `usedHeightPx` on the first. */
function renderOpenInvoices({ openInvoices, endDate }, usedHeightPx) {
  if (openInvoices.length === 0) return null;
  const name = `Open invoices on ${formatDate(endDate)}`;
  const items = openInvoices.map((row) => ({ ...row, statusText: describeStatus(row, endDate) }));
  const table = buildTextTable('open-invoices', OPEN_INVOICE_COLUMNS, items);
  const fitsFirstPage =
    usedHeightPx + HEADING_HEIGHT_PX + measureTableHeightPx(table) <= PAGE_HEIGHT_PX;
  return html`<section class="${fitsFirstPage ? 'block' : 'new-page'}">
    ${renderPagedTable({ ...table, name, caption: name, offsetPx: HEADING_HEIGHT_PX })}
  </section>`;
}

export function getStatementDocumentName({ statement, customer }) {
  return `Statement ${statement.endDate} ${customer.name}`;
}

/**
 * Returns the HTML of a customer statement's PDF. `statement` is from `buildStatement`.
 *
 * @param {string} [parameters.technicianName] Set when it covers only that technician's invoices.
 */
export function renderStatementDocument({ statement, customer, settings, technicianName }) {
  const balance = describeBalance(statement.closingBalanceCents);
  const intro = {
    business: settings,
    title: 'Statement',
    facts: [
      { label: 'From', value: formatDate(statement.startDate) },
      { label: 'To', value: formatDate(statement.endDate) },
      { label: balance.label, value: formatCents(balance.cents) },
    ],
    parties: [
      describeCustomerParty('Account', customer),
      ...(technicianName
        ? [{ heading: 'Covers only work by', name: technicianName, lines: [] }]
        : []),
    ],
  };
  const table = buildActivityTable(statement);
  const totals = { rows: listStatementTotals(statement), total: balance };
  const introHeightPx = measureIntroHeightPx(intro);
  const totalsHeightPx = measureTotalsHeightPx(totals);

  return renderDocument({
    title: getStatementDocumentName({ statement, customer }),
    styles: STYLES,
    body: [
      renderIntro(intro),
      renderPagedTable({
        ...table,
        name: 'Statement',
        offsetPx: introHeightPx,
        trailingHeightPx: totalsHeightPx,
      }),
      renderTotals(totals),
      renderOpenInvoices(statement, introHeightPx + measureTableHeightPx(table) + totalsHeightPx),
    ],
  });
}
