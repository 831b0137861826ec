import { z } from 'zod';
import { sumField } from '../invoices/ledger.js';
import { formatCents } from '../money/formatMoney.js';
import { assertOwner } from '../sync/audience.js';
import { ChangeRefusedError } from '../sync/ChangeRefusedError.js';
import {
  centsSchema,
  createRequiredNameSchema,
  dateSchema,
  idSchema,
} from '../validation/fieldSchemas.js';
import { buildPayEntryFields } from './createPayEntries.js';
import { getPayEntryId, HOST_PAYEE_ID } from './payKinds.js';
import { findPayEntries, postPayChanges } from './postPayChanges.js';

/** Sets one payee's share of an issued invoice. The difference is posted on `date`. */
async function correctPay(context, { invoiceId, payeeId, shareCents, date, reason }) {
  const invoice = await context.getVisibleRecord('invoice', invoiceId);
  assertOwner(context.actor, 'change pay');
  if (invoice.status === 'void') {
    throw new ChangeRefusedError('already_void', `Invoice ${invoice.number} is void`);
  }
  if (payeeId !== HOST_PAYEE_ID) await context.getVisibleRecord('member', payeeId);

  const payEntries = await findPayEntries(context, invoice);
  const otherEntries = payEntries.filter((payEntry) => payEntry.payeeId !== payeeId);
  const availableCents = invoice.subtotalCents - sumField(otherEntries, 'shareCents');
  if (shareCents > availableCents) {
    const message = `Only ${formatCents(availableCents)} of invoice ${invoice.number} is left to share`;
    throw new ChangeRefusedError('exceeds_subtotal', message, { shareCents: message });
  }

  const isNewPayee = otherEntries.length === payEntries.length;
  context.patchRecord('payEntry', getPayEntryId(invoiceId, payeeId), {
    ...(isNewPayee ? buildPayEntryFields(invoice, payeeId, []) : {}),
    shareCents,
  });
  const payeeIds = [...new Set([...invoice.payeeIds, payeeId])];
  const withPayee = context.patchRecord('invoice', invoiceId, { payeeIds });
  await postPayChanges(context, withPayee, context.changeId, { type: 'correction', date, reason });
}

export const correctPayCommand = {
  payloadSchema: z.strictObject({
    invoiceId: idSchema,
    payeeId: idSchema,
    shareCents: centsSchema,
    date: dateSchema,
    reason: createRequiredNameSchema('Enter a reason'),
  }),
  execute: correctPay,
};
