import { z } from 'zod';
import { formatCents } from '../money/formatMoney.js';
import { sumField } from '../money/sumField.js';
import { assertOwner } from '../sync/audience.js';
import { ChangeRefusedError } from '../sync/ChangeRefusedError.js';
import {
  centsSchema,
  createRequiredNameSchema,
  dateSchema,
  idSchema,
} from '../validation/fieldSchemas.js';
import { buildPayEntryFields, buildPayJob } from './createPayEntries.js';
import { getPayEntryId, HOST_PAYEE_ID } from './payKinds.js';
import { appendPosting, findPayEntries, listPayDifferences } from './postPayChanges.js';

/** Names the work behind a share that the invoice did not have: its only vehicle, or the payee's own. */
function listAddedJobs({ vehicles }, payeeId) {
  return vehicles
    .filter(({ authorId }) => vehicles.length === 1 || authorId === payeeId)
    .map((vehicle) => buildPayJob(vehicle, 0));
}

/** A correction can move a rounded cent between other payees, who must not receive its reason. */
async function postCorrection(context, invoice, { payeeId, date, reason }) {
  const { changeId } = context;
  const differences = await listPayDifferences(context, invoice, changeId);
  for (const { payEntry, difference, isChanged } of differences) {
    if (payEntry.payeeId === payeeId) {
      appendPosting(context, payEntry, changeId, {
        type: 'correction',
        date,
        reason,
        ...difference,
      });
    } else if (isChanged) {
      appendPosting(context, payEntry, changeId, { type: 'rounding', date, ...difference });
    }
  }
}

/** Sets one payee's share of an issued invoice. The difference is posted on `date`. */
async function correctPay(context, { invoiceId, payeeId, shareCents, date, reason }) {
  const invoice = await context.getVisibleRecord('invoice', invoiceId);
  assertOwner(context.actor, 'change pay');
  if (invoice.status === 'void') {
    throw new ChangeRefusedError('already_void', `Invoice ${invoice.number} is void`);
  }
  if (payeeId !== HOST_PAYEE_ID) await context.getVisibleRecord('member', payeeId);

  const payEntries = await findPayEntries(context, invoice);
  // After a server restore, the command can arrive behind a copy that already holds it.
  if (payEntries.some(({ postings }) => postings?.[context.changeId]?.type === 'correction'))
    return;
  const otherEntries = payEntries.filter((payEntry) => payEntry.payeeId !== payeeId);
  const availableCents = invoice.subtotalCents - sumField(otherEntries, 'shareCents');
  if (shareCents > availableCents) {
    const message = `Only ${formatCents(availableCents)} of invoice ${invoice.number} is left to share`;
    throw new ChangeRefusedError('exceeds_subtotal', message, { shareCents: message });
  }

  const isNewPayee = otherEntries.length === payEntries.length;
  const patch = isNewPayee
    ? buildPayEntryFields(invoice, { payeeId, jobs: listAddedJobs(invoice, payeeId), shareCents })
    : { shareCents };
  context.patchRecord('payEntry', getPayEntryId(invoiceId, payeeId), patch);
  const payeeIds = [...new Set([...invoice.payeeIds, payeeId])];
  const withPayee = context.patchRecord('invoice', invoiceId, { payeeIds });
  await postCorrection(context, withPayee, { payeeId, date, reason });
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
