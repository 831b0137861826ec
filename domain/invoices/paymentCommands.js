import { z } from 'zod';
import { formatCents } from '../money/formatMoney.js';
import { assertOwner } from '../sync/audience.js';
import { ChangeRefusedError } from '../sync/ChangeRefusedError.js';
import {
  createIntegerSchema,
  createRequiredNameSchema,
  dateSchema,
  idSchema,
  nameSchema,
} from '../validation/fieldSchemas.js';
import { MAX_PRICE_CENTS } from '../validation/limits.js';
import { forwardCreditToReissue, recallMovedCredit } from './creditRouting.js';
import { getCreditCents, getOwedCents } from './invoiceState.js';
import { getInvoiceBalance, getReversalId, listLedgerEntries, PAYMENT_METHODS } from './ledger.js';
import { haveSameCustomer, moveCredit, postLedgerEntry } from './ledgerWrites.js';

const MAX_INVOICES_PER_PAYMENT = 500;

export const paymentCentsSchema = createIntegerSchema(
  1,
  MAX_PRICE_CENTS,
  'Enter an amount from $0.01 to $1,000,000.00',
);

/** Never refuses for the amount: money that was taken must be recorded, even as an overpayment. */
async function recordPayment(context, { allocations, ...payment }) {
  await context.findRecords(
    'invoice',
    allocations.map(({ invoiceId }) => invoiceId),
  );
  for (const { invoiceId, cents } of allocations) {
    await context.getVisibleRecord('invoice', invoiceId);
    await postLedgerEntry(context, invoiceId, context.changeId, {
      type: 'payment',
      ...payment,
      cents,
    });
    await forwardCreditToReissue(context, invoiceId, payment.date);
  }
}

export const recordPaymentCommand = {
  payloadSchema: z.strictObject({
    date: dateSchema,
    method: z.enum(PAYMENT_METHODS, 'Choose how it was paid'),
    reference: nameSchema,
    allocations: z
      .array(z.strictObject({ invoiceId: idSchema, cents: paymentCentsSchema }))
      .min(1, 'Choose at least one invoice')
      .max(MAX_INVOICES_PER_PAYMENT, `A payment covers up to ${MAX_INVOICES_PER_PAYMENT} invoices`)
      .refine(
        (allocations) =>
          new Set(allocations.map(({ invoiceId }) => invoiceId)).size === allocations.length,
        'List each invoice only once',
      ),
  }),
  execute: recordPayment,
};

function buildReversal(invoice, entryId) {
  const entry = listLedgerEntries(invoice).find(({ id }) => id === entryId);
  if (entry?.type === 'payment') {
    const { method, reference, cents } = entry;
    return { type: 'reversal', method, reference, cents: -cents };
  }
  const { writtenOffCents } = getInvoiceBalance(invoice);
  if (entry?.type === 'writeOff' && entry.cents > 0 && writtenOffCents > 0) {
    return { type: 'writeOff', cents: -Math.min(entry.cents, writtenOffCents) };
  }
  throw new ChangeRefusedError(
    'not_found',
    `Invoice ${invoice.number} has no such payment to reverse`,
  );
}

/** Reverses a payment, or undoes a write-off, on each of `invoiceIds`. */
async function reversePayment(context, { entryId, invoiceIds, date, reason }) {
  for (const invoiceId of invoiceIds) {
    const invoice = await context.getVisibleRecord('invoice', invoiceId);
    assertOwner(context.actor, 'reverse a payment');
    const reversalId = getReversalId(entryId);
    if (invoice.ledger?.[reversalId]) continue;
    const reversal = { ...buildReversal(invoice, entryId), reversedId: entryId, date, reason };
    await postLedgerEntry(context, invoiceId, reversalId, reversal);
    await recallMovedCredit(context, invoiceId, date);
  }
}

export const reversePaymentCommand = {
  payloadSchema: z.strictObject({
    entryId: idSchema,
    invoiceIds: z.array(idSchema).min(1).max(MAX_INVOICES_PER_PAYMENT),
    date: dateSchema,
    reason: nameSchema,
  }),
  execute: reversePayment,
};

async function writeOffBalance(context, { invoiceId, ...writeOff }) {
  const invoice = await context.getVisibleRecord('invoice', invoiceId);
  assertOwner(context.actor, 'write off a balance');
  if (invoice.ledger?.[context.changeId]) return;
  const owedCents = getOwedCents(invoice);
  if (writeOff.cents > owedCents) {
    const message = `Invoice ${invoice.number} has ${formatCents(owedCents)} left to write off`;
    throw new ChangeRefusedError('exceeds_balance', message);
  }
  await postLedgerEntry(context, invoiceId, context.changeId, { type: 'writeOff', ...writeOff });
}

export const writeOffBalanceCommand = {
  payloadSchema: z.strictObject({
    invoiceId: idSchema,
    cents: paymentCentsSchema,
    date: dateSchema,
    reason: createRequiredNameSchema('Enter a reason'),
  }),
  execute: writeOffBalance,
};

async function transferCredit(context, transfer) {
  const source = await context.getVisibleRecord('invoice', transfer.fromInvoiceId);
  const target = await context.getVisibleRecord('invoice', transfer.toInvoiceId);
  if (listLedgerEntries(source).some(({ id }) => id.startsWith(`${context.changeId}:`))) return;
  if (source.id === target.id || target.status === 'void' || !haveSameCustomer(source, target)) {
    throw new ChangeRefusedError(
      'invalid_target',
      "Credit can only move to another of the same customer's open invoices",
    );
  }
  const creditCents = getCreditCents(source);
  if (transfer.cents > creditCents) {
    const message = `Invoice ${source.number} has ${formatCents(creditCents)} of credit`;
    throw new ChangeRefusedError('exceeds_credit', message);
  }
  await moveCredit(context, transfer);
}

export const transferCreditCommand = {
  payloadSchema: z.strictObject({
    fromInvoiceId: idSchema,
    toInvoiceId: idSchema,
    cents: paymentCentsSchema,
    date: dateSchema,
  }),
  execute: transferCredit,
};
