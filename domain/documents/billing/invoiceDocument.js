import { formatDate } from '../../dates/formatDate.js';
import { describeLedgerEntry } from '../../invoices/describeLedgerEntry.js';
import { buildBalanceRows } from '../../invoices/invoiceState.js';
import { listLedgerEntries } from '../../invoices/ledger.js';
import { html } from '../html.js';
import { countTextLines } from '../pageMetrics.js';
import { renderClaimFigures } from '../parts/claimFigures.js';
import { measureIntroHeightPx, renderIntro } from '../parts/intro.js';
import { renderPagedTable } from '../parts/pagedTable.js';
import { renderTerms } from '../parts/terms.js';
import { measureTotalsHeightPx, renderAmountRow, renderTotals } from '../parts/totals.js';
import { renderDocument } from '../renderDocument.js';
import { renderStamp, STAMP_HEIGHT_PX } from './billingParts.js';
import { BILLING_STYLES } from './billingStyles.js';
import { buildInvoiceCharges } from './invoiceCharges.js';
import { buildInvoiceIntro } from './invoiceIntro.js';
import { VEHICLE_TABLE_STYLES } from './vehicleTable.js';

// These mirror .claim in partStyles.js and .closing-notes in billingStyles.js.
const BOX_SPACING_PX = 48;
const BOX_LINE_HEIGHT_PX = 18;
const BOX_LABEL_WIDTH_PX = 260;
const CLAIM_SHARES_HEIGHT_PX = BOX_SPACING_PX + 2 * BOX_LINE_HEIGHT_PX;
const NO_PART = { markup: null, heightPx: 0 };

export function getInvoiceDocumentName({ number, status }) {
  return `Invoice ${number}${status === 'void' ? ' (VOID)' : ''}`;
}

function buildVoidStamp({ status, voidDate, reissuedAsNumber }) {
  if (status !== 'void') return NO_PART;
  const replacement = reissuedAsNumber ? ` Invoice ${reissuedAsNumber} replaces it.` : '';
  const text = `Voided on ${formatDate(voidDate)}. Do not pay this invoice.${replacement}`;
  return { markup: renderStamp('VOID', text), heightPx: STAMP_HEIGHT_PX };
}

function buildClaimShares({ status, vehicles, totalCents }) {
  if (status === 'void' || vehicles.length > 1) return NO_PART;
  const markup = renderClaimFigures(vehicles[0], totalCents);
  return { markup, heightPx: markup.length * CLAIM_SHARES_HEIGHT_PX };
}

function buildPaymentList(invoice) {
  const rows = listLedgerEntries(invoice)
    .filter(({ type }) => type !== 'writeOff')
    .map((entry) => ({
      label: `${formatDate(entry.date)} · ${describeLedgerEntry(entry)}`,
      cents: entry.cents,
    }));
  if (rows.length === 0) return NO_PART;
  const lineCount = countTextLines(rows.map(({ label }) => label).join('\n'), BOX_LABEL_WIDTH_PX);
  return {
    markup: html`<section class="claim">
      <h2>Payments</h2>
      <dl>${rows.map((row) => renderAmountRow(row))}</dl>
    </section>`,
    heightPx: BOX_SPACING_PX + lineCount * BOX_LINE_HEIGHT_PX,
  };
}

/**
 * Returns the HTML of an invoice's PDF.
 *
 * @param {string[]} [parameters.replacedNumbers] The void invoices that this one reissues.
 */
export function renderInvoiceDocument({ invoice, settings, replacedNumbers = [] }) {
  const name = getInvoiceDocumentName(invoice);
  const intro = buildInvoiceIntro({ invoice, settings, replacedNumbers });
  const stamp = buildVoidStamp(invoice);
  const claimShares = buildClaimShares(invoice);
  const payments = buildPaymentList(invoice);
  const { table, totalRows } = buildInvoiceCharges(invoice);
  const balance = buildBalanceRows(invoice);
  const totals = { rows: [...totalRows, ...balance.rows], total: balance.total };

  return renderDocument({
    title: name,
    styles: BILLING_STYLES + VEHICLE_TABLE_STYLES,
    body: [
      renderIntro(intro),
      stamp.markup,
      renderPagedTable({
        ...table,
        name,
        offsetPx: measureIntroHeightPx(intro) + stamp.heightPx,
        trailingHeightPx: Math.max(
          measureTotalsHeightPx(totals),
          claimShares.heightPx + payments.heightPx,
        ),
      }),
      html`<div class="closing">
        <div class="closing-notes">${claimShares.markup}${payments.markup}</div>
        ${renderTotals(totals)}
      </div>`,
      renderTerms(invoice.business.terms),
    ],
  });
}
