import { isSameCustomer } from '../customers/customerKey.js';
import { buildHistoryPatch } from '../estimates/history.js';
import { postPayChanges } from '../pay/postPayChanges.js';
import { getInvoiceCustomer } from './invoiceKind.js';
import { getInvoiceBalance, listLedgerEntries } from './ledger.js';

export function haveSameCustomer(firstInvoice, secondInvoice) {
  return isSameCustomer(getInvoiceCustomer(firstInvoice), getInvoiceCustomer(secondInvoice));
}

function isPaid(invoice) {
  const { paidCents, balanceCents } = getInvoiceBalance(invoice);
  return invoice.status === 'issued' && paidCents > 0 && balanceCents <= 0;
}

export function appendLedgerEntry(context, invoice, entryId, entry) {
  const sequence = Object.keys(invoice.ledger ?? {}).length + 1;
  return context.patchRecord('invoice', invoice.id, {
    ledger: { [entryId]: { ...entry, sequence, userId: context.actor.userId } },
  });
}

/**
 * Money that arrives after a write-off undoes the write-off, and is not an overpayment. Returns
 * that ledger entry, or null. It is never dated before the write-off, even if `paymentDate` is.
 */
function buildWriteOffRecovery(invoice, paymentDate) {
  const { writtenOffCents, balanceCents } = getInvoiceBalance(invoice);
  const recoveredCents = Math.min(writtenOffCents, -balanceCents);
  if (recoveredCents <= 0) return null;
  const writeOffDates = listLedgerEntries(invoice)
    .filter(({ type }) => type === 'writeOff')
    .map(({ date }) => date);
  return {
    type: 'writeOff',
    date: [paymentDate, ...writeOffDates].sort().pop(),
    cents: -recoveredCents,
    reason: 'Paid after the write-off',
  };
}

async function recordEstimateEvents(context, invoice, type) {
  const estimateIds = invoice.vehicles.map(({ estimateId }) => estimateId);
  const details = { invoiceId: invoice.id, invoiceNumber: invoice.number };
  for (const estimate of await context.findRecords('estimate', estimateIds)) {
    context.patchRecord('estimate', estimate.id, {
      history: buildHistoryPatch(context, estimate, type, details),
    });
  }
}

/** Adds an entry to an invoice's ledger once, and updates technician pay and estimate history. */
export async function postLedgerEntry(context, invoiceId, entryId, entry) {
  const previous = await context.findRecord('invoice', invoiceId);
  if (previous.ledger?.[entryId]) return;
  const posted = appendLedgerEntry(context, previous, entryId, entry);
  const recovery = buildWriteOffRecovery(posted, entry.date);
  const invoice = recovery
    ? appendLedgerEntry(context, posted, `${entryId}:recovered`, recovery)
    : posted;
  const { date } = recovery ?? entry;
  await postPayChanges(context, invoice, entryId, { type: entry.type, date });
  if (isPaid(invoice) !== isPaid(previous)) {
    await recordEstimateEvents(context, invoice, isPaid(invoice) ? 'paid' : 'paymentReversed');
  }
}

export async function moveCredit(context, { fromInvoiceId, toInvoiceId, cents, date }) {
  const source = await context.findRecord('invoice', fromInvoiceId);
  const target = await context.findRecord('invoice', toInvoiceId);
  // One command can move credit between the same two invoices more than once.
  const entryId = `${context.changeId}:${source.number}:${Object.keys(source.ledger ?? {}).length}`;
  const buildEntry = (otherInvoice, entryCents) => ({
    type: 'transfer',
    date,
    cents: entryCents,
    otherInvoiceId: otherInvoice.id,
    otherInvoiceNumber: otherInvoice.number,
  });
  await postLedgerEntry(context, source.id, entryId, buildEntry(target, -cents));
  await postLedgerEntry(context, target.id, entryId, buildEntry(source, cents));
}
