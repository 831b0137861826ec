import isEqual from 'fast-deep-equal';
import { listItems } from '../sync/patch.js';
import { pickApprovalInputs } from './approvalInputs.js';
import { getPendingSupplementNumber, listActiveApprovals } from './approvals.js';

/**
 * One state of an estimate as a customer may see it. It holds no internal notes.
 *
 * @typedef {object} EstimateVersion
 * @property {object} inputs From `pickApprovalInputs`.
 * @property {object} priced From `priceEstimate`.
 * @property {'draft' | 'declined' | 'pending' | 'approved' | 'withdrawn'} state `pending` is a
 *   supplement that waits for approval.
 * @property {string} issuedAt
 * @property {number} supplementNumber 0 for the original price.
 * @property {object} [baseline] The approval that a supplement is compared with.
 * @property {object[]} approvals The approvals of this price. One has `isExact` when it froze these
 *   very `inputs`, and only then keeps its `signature`.
 */

function findBaseline(approvals, supplementNumber) {
  return approvals.filter((approval) => approval.supplementNumber === supplementNumber - 1).pop();
}

function matchApproval({ signature, ...approval }, inputs) {
  // The prices are equal, so charges can differ only in a way that changes no amount.
  const isExact = isEqual({ ...approval.inputs, charges: null }, { ...inputs, charges: null });
  return { ...approval, isExact, signature: isExact ? signature : undefined };
}

function getUnapprovedState(estimate, supplementNumber) {
  if (supplementNumber > 0) return 'pending';
  return estimate.declined ? 'declined' : 'draft';
}

/** @returns {EstimateVersion} The estimate as it stands. `priced` is its current price. */
export function getCurrentVersion(estimate, priced) {
  const inputs = pickApprovalInputs(estimate);
  const activeApprovals = listActiveApprovals(estimate);
  const supplementNumber =
    getPendingSupplementNumber(estimate, priced) ??
    Math.max(0, ...activeApprovals.map((approval) => approval.supplementNumber));
  const approvals = activeApprovals
    .filter((approval) => approval.supplementNumber === supplementNumber)
    .map((approval) => matchApproval(approval, inputs));
  const supplementedAt = approvals[0]?.approvedAt ?? estimate.updatedAt;
  return {
    inputs,
    priced: approvals.find((approval) => approval.isExact)?.priced ?? priced,
    state: approvals.length > 0 ? 'approved' : getUnapprovedState(estimate, supplementNumber),
    issuedAt: supplementNumber > 0 ? supplementedAt : estimate.createdAt,
    supplementNumber,
    baseline: findBaseline(activeApprovals, supplementNumber),
    approvals,
  };
}

/** @returns {EstimateVersion} The copy that one approval froze, whatever has changed since. */
export function getApprovedVersion(estimate, approvalId) {
  const approval = { ...estimate.approvals[approvalId], id: approvalId };
  const { inputs, priced, supplementNumber, sequence, approvedAt } = approval;
  const approvalsThenInForce = listItems(estimate.approvals)
    .filter((earlier) => earlier.sequence < sequence)
    .filter((earlier) => !earlier.withdrawnAt || earlier.withdrawnAt >= approvedAt)
    .sort((first, second) => first.sequence - second.sequence);
  return {
    inputs,
    priced,
    state: approval.withdrawnAt ? 'withdrawn' : 'approved',
    issuedAt: supplementNumber > 0 ? approvedAt : estimate.createdAt,
    supplementNumber,
    baseline: findBaseline(approvalsThenInForce, supplementNumber),
    approvals: [{ ...approval, isExact: true }],
  };
}

/** Returns the terms that were accepted with this version, or else the business's current ones. */
export function getVersionTerms({ approvals }, settings) {
  const approval = approvals.find(({ isExact, terms }) => isExact && terms !== undefined);
  return approval?.terms ?? settings.terms ?? '';
}

/** Presents a supplemented version as one whole estimate instead of a comparison. */
export function omitBaseline({ baseline, ...version }) {
  return version;
}

/** Returns "Estimate" or "Supplement 2". */
export function getVersionTitle({ baseline, supplementNumber }) {
  return baseline ? `Supplement ${supplementNumber}` : 'Estimate';
}
