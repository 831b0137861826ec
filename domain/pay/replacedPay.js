import { findPayEntries } from './postPayChanges.js';

const NO_REPLACED_PAY = { sharesByEstimateNumber: new Map(), identicalEntries: null };

/**
 * Finds the pay that carries over to `invoice` from the invoice that the same command voided, so
 * that reissuing for a new PO number does not apply newer rates.
 *
 * - `sharesByEstimateNumber`: the `{userId, cents}` shares of each vehicle whose amount is unchanged.
 * - `identicalEntries`: the old pay entries, corrections included, if no vehicle changed at all.
 */
export async function findReplacedPay(context, invoice) {
  const replaced =
    invoice.reissueOfId && (await context.findRecord('invoice', invoice.reissueOfId));
  const payEntries = replaced ? await findPayEntries(context, replaced) : [];
  if (!payEntries.some(({ postings }) => postings?.[context.changeId])) return NO_REPLACED_PAY;

  const replacedCentsById = new Map(
    replaced.vehicles.map(({ estimateId, cents }) => [estimateId, cents]),
  );
  const sharesByEstimateNumber = new Map(
    invoice.vehicles
      .filter(({ estimateId, cents }) => replacedCentsById.get(estimateId) === cents)
      .map(({ estimateNumber }) => [estimateNumber, []]),
  );
  for (const { payeeId, jobs } of payEntries) {
    for (const { estimateNumber, cents } of jobs) {
      sharesByEstimateNumber.get(estimateNumber)?.push({ userId: payeeId, cents });
    }
  }
  const isIdentical = [invoice, replaced].every(
    ({ vehicles }) => vehicles.length === sharesByEstimateNumber.size,
  );
  return { sharesByEstimateNumber, identicalEntries: isIdentical ? payEntries : null };
}
