import { formatDate } from '../../dates/formatDate.js';
import { getInvoiceBalance, PAYMENT_METHOD_LABELS } from '../../invoices/ledger.js';
import { formatCents } from '../../money/formatMoney.js';
import { html } from '../html.js';
import { measureIntroHeightPx, renderIntro } from '../parts/intro.js';
import { renderPagedTable } from '../parts/pagedTable.js';
import { measureTotalsHeightPx, renderTotals } from '../parts/totals.js';
import { renderDocument } from '../renderDocument.js';
import {
  buildColumnStyles,
  buildTextTable,
  describeCustomerParty,
  renderStamp,
  STAMP_HEIGHT_PX,
} from './billingParts.js';
import { BILLING_STYLES } from './billingStyles.js';

function describeInvoice({ invoice, currentInvoice }) {
  if (currentInvoice.status === 'void') return `${currentInvoice.number} (void)`;
  return invoice.id === currentInvoice.id
    ? invoice.number
    : `${currentInvoice.number} (replaces ${invoice.number})`;
}

function formatBalance({ currentInvoice }) {
  const { balanceCents } = getInvoiceBalance(currentInvoice);
  return balanceCents < 0 ? `${formatCents(-balanceCents)} credit` : formatCents(balanceCents);
}

const COLUMNS = [
  { label: 'Invoice', widthPx: 180, getText: describeInvoice },
  {
    label: 'Invoice date',
    widthPx: 100,
    getText: ({ currentInvoice }) => formatDate(currentInvoice.issueDate),
  },
  { label: 'PO', widthPx: 120, getText: ({ currentInvoice }) => currentInvoice.poNumber },
  {
    label: 'Invoice total',
    widthPx: 100,
    isAmount: true,
    getText: ({ currentInvoice }) => formatCents(currentInvoice.totalCents),
  },
  { label: 'Balance', widthPx: 120, isAmount: true, getText: formatBalance },
  {
    label: 'This payment',
    widthPx: 100,
    isAmount: true,
    getText: ({ cents }) => formatCents(cents),
  },
];

export function getReceiptDocumentName({ date, allocations }) {
  return `Receipt ${allocations[0].invoice.number} ${date}`;
}

/** Returns the HTML of a receipt's PDF. `payment` is from `findPayment`. */
export function renderReceiptDocument({ payment, customer, settings, today }) {
  const intro = {
    business: settings,
    title: 'Receipt',
    facts: [
      { label: 'Date paid', value: formatDate(payment.date) },
      { label: 'Paid by', value: PAYMENT_METHOD_LABELS[payment.method] },
      { label: 'Reference', value: payment.reference },
    ].filter(({ value }) => value),
    parties: [
      describeCustomerParty(
        payment.method === 'insurer' ? 'Received for' : 'Received from',
        customer,
      ),
    ],
  };
  const totals = { rows: [], total: { label: 'Amount received', cents: payment.cents } };

  return renderDocument({
    title: getReceiptDocumentName(payment),
    styles: BILLING_STYLES + buildColumnStyles('allocations', COLUMNS),
    body: [
      renderIntro(intro),
      payment.isReversed && renderStamp('REVERSED', 'This payment no longer counts.'),
      renderPagedTable({
        ...buildTextTable('allocations', COLUMNS, payment.allocations),
        name: 'Receipt',
        offsetPx: measureIntroHeightPx(intro) + (payment.isReversed ? STAMP_HEIGHT_PX : 0),
        trailingHeightPx: measureTotalsHeightPx(totals),
      }),
      renderTotals(totals),
      html`<p class="block muted">Balances are as of ${formatDate(today)}.</p>`,
    ],
  });
}
