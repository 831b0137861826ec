import { listItems } from '../sync/patch.js';

/**
 * Builds the `history` patch for an event that a command causes. `sequence` orders events whose
 * timestamps are equal, such as an approval and an invoice made together.
 */
export function buildHistoryPatch(context, estimate, type, details) {
  // One payment can settle two invoices of the same estimate.
  const eventId = [context.changeId, type, details?.invoiceNumber].filter(Boolean).join(':');
  return {
    [eventId]: {
      type,
      occurredAt: context.timestamp,
      sequence: Object.keys(estimate.history ?? {}).length + 1,
      userId: context.actor.userId,
      ...details,
    },
  };
}

/**
 * Lists an estimate's events, oldest first, each as `{id, type, occurredAt, userId}` and:
 * - created, reopened: nothing more
 * - approved, supplemented: `approvalId`, `supplementNumber`, `cents`
 * - declined (through a link): `party`, `approverName`, `supplementNumber`, `cents`
 * - priceOverridden: `panelKey`, `cents` (null when the override was removed), `reason`
 * - invoiced: `invoiceId`, `invoiceNumber`, `cents`
 * - invoiceVoided, paid, paymentReversed: `invoiceId`, `invoiceNumber`
 * - reassigned: `assigneeId`
 */
export function listHistory(estimate) {
  return listItems(estimate.history).sort(
    (first, second) =>
      Date.parse(first.occurredAt) - Date.parse(second.occurredAt) ||
      (first.sequence ?? 0) - (second.sequence ?? 0),
  );
}
