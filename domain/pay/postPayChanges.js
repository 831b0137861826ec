import { getInvoiceBalance, sumField } from '../invoices/ledger.js';
import { allocateCents } from '../money/allocateCents.js';
import { listItems } from '../sync/patch.js';
import { getPayEntryId } from './payKinds.js';

/** A share is collected, written off or outstanding in the same proportions as its invoice. */
function getShareTotals(invoice, shareCents) {
  if (invoice.status === 'void' || shareCents === 0) return { earnedCents: 0, collectedCents: 0 };
  const { paidCents, writtenOffCents, balanceCents } = getInvoiceBalance(invoice);
  const [collectedCents, forgoneCents] = allocateCents(shareCents, [
    Math.max(0, paidCents),
    writtenOffCents,
    Math.max(0, balanceCents),
  ]);
  return { earnedCents: shareCents - forgoneCents, collectedCents };
}

export function findPayEntries(context, invoice) {
  const ids = (invoice.payeeIds ?? []).map((payeeId) => getPayEntryId(invoice.id, payeeId));
  return context.findRecords('payEntry', ids);
}

/**
 * Brings each pay entry of `invoice` in step with it by posting the difference on `posting.date`,
 * so that a period that was already paid out never changes.
 */
export async function postPayChanges(context, invoice, postingId, posting) {
  for (const payEntry of await findPayEntries(context, invoice)) {
    const postings = listItems(payEntry.postings).filter(({ id }) => id !== postingId);
    const totals = getShareTotals(invoice, payEntry.shareCents);
    const earnedCents = totals.earnedCents - sumField(postings, 'earnedCents');
    const collectedCents = totals.collectedCents - sumField(postings, 'collectedCents');
    if (earnedCents === 0 && collectedCents === 0) continue;
    context.patchRecord('payEntry', payEntry.id, {
      postings: {
        [postingId]: { ...posting, earnedCents, collectedCents, sequence: postings.length + 1 },
      },
    });
  }
}
