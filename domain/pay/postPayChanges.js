import { sumField } from '../money/sumField.js';
import { listItems } from '../sync/patch.js';
import { getPayEntryId } from './payKinds.js';
import { allocateShareTotals } from './shareTotals.js';

export function findPayEntries(context, invoice) {
  const ids = (invoice.payeeIds ?? []).map((payeeId) => getPayEntryId(invoice.id, payeeId));
  return context.findRecords('payEntry', ids);
}

/** Lists, for each pay entry of `invoice`, the `difference` that would bring it in step. */
export async function listPayDifferences(context, invoice, postingId) {
  const payEntries = await findPayEntries(context, invoice);
  const totals = allocateShareTotals(
    invoice,
    payEntries.map(({ shareCents }) => shareCents),
  );
  return payEntries.map((payEntry, index) => {
    const postings = listItems(payEntry.postings).filter(({ id }) => id !== postingId);
    const earnedCents = totals[index].earnedCents - sumField(postings, 'earnedCents');
    const collectedCents = totals[index].collectedCents - sumField(postings, 'collectedCents');
    return {
      payEntry,
      difference: { earnedCents, collectedCents, sequence: postings.length + 1 },
      isChanged: earnedCents !== 0 || collectedCents !== 0,
    };
  });
}

export function appendPosting(context, payEntry, postingId, posting) {
  context.patchRecord('payEntry', payEntry.id, { postings: { [postingId]: posting } });
}

/**
 * Brings each pay entry of `invoice` in step with it by posting the difference on `posting.date`,
 * so that the postings of earlier periods never change.
 */
export async function postPayChanges(context, invoice, postingId, posting) {
  const differences = await listPayDifferences(context, invoice, postingId);
  for (const { payEntry, difference, isChanged } of differences) {
    if (isChanged) appendPosting(context, payEntry, postingId, { ...posting, ...difference });
  }
}
