import { listItems } from '../sync/patch.js';
import { pickApprovalInputs } from './approvalInputs.js';

/**
 * Lists the approvals in force, oldest first. Each is `{id, approvedAt, userId, party, approverName,
 * method, signature, supplementNumber, inputs, priced}`, where `inputs` is the frozen estimate,
 * `priced` its frozen `priceEstimate` result, and `supplementNumber` is 0 for the original price.
 * One by signature or link also has `terms`, the business's terms as the person read them.
 */
export function listActiveApprovals(estimate) {
  return listItems(estimate.approvals)
    .filter((approval) => !approval.withdrawnAt)
    .sort((first, second) => first.sequence - second.sequence);
}

export function getLatestApproval(estimate) {
  return listActiveApprovals(estimate).pop();
}

/** Compares the amounts of two `priceEstimate` results, line by line. */
export function isSamePrice(first, second) {
  const centsByKey = new Map(first.lines.map((line) => [line.key, line.cents]));
  return (
    first.taxCents === second.taxCents &&
    first.lines.length === second.lines.length &&
    second.lines.every((line) => centsByKey.get(line.key) === line.cents)
  );
}

/** Returns the number of the supplement that waits for approval, or null when there is none. */
export function getPendingSupplementNumber(estimate, priced) {
  const approval = getLatestApproval(estimate);
  return approval && !isSamePrice(approval.priced, priced) ? approval.supplementNumber + 1 : null;
}

/** Builds the payload of `approveEstimate` for the estimate exactly as the person saw it. */
export function buildApprovalPayload(
  estimate,
  { party = 'customer', method = 'marked', approverName, signature, terms } = {},
) {
  return {
    estimateId: estimate.id,
    previousApprovalId: getLatestApproval(estimate)?.id ?? null,
    inputs: pickApprovalInputs(estimate),
    party,
    method,
    ...(approverName ? { approverName } : {}),
    ...(signature ? { signature } : {}),
    ...(terms === undefined ? {} : { terms }),
  };
}

/** Builds the payload of `reopenEstimate`. */
export function buildReopenPayload(estimate) {
  return { estimateId: estimate.id, approvalId: getLatestApproval(estimate)?.id ?? null };
}
