import { listHistory } from '../estimates/history.js';

export const LINK_LIFETIME_DAYS = 30;
export const MAX_LINKS_PER_ESTIMATE = 20;

/**
 * Returns the `declined` history event that answers this version's price, if one still stands:
 * `{party, approverName, occurredAt}`. Clearing a draft's Declined flag asks the question again.
 */
export function findDecline(estimate, { state, supplementNumber, priced }) {
  if (state !== 'declined' && state !== 'pending') return undefined;
  return listHistory(estimate)
    .filter((event) => event.type === 'declined' && event.supplementNumber === supplementNumber)
    .filter((event) => event.cents === priced.totalCents)
    .pop();
}

/**
 * Tells whether `party` can approve `version` through a link. They can also confirm an approval
 * that only the shop or the other party has recorded, until the estimate is invoiced.
 */
export function canApproveByLink(estimate, version, party) {
  if (version.priced.unpricedCount > 0) return false;
  if (version.state !== 'approved') return true;
  const hasApproved = version.approvals.some(
    (approval) => approval.party === party && approval.method !== 'marked',
  );
  return !hasApproved && estimate.status !== 'invoiced';
}

export function canDeclineByLink(estimate, version) {
  const isUndecided = version.state === 'draft' || version.state === 'pending';
  return isUndecided && !findDecline(estimate, version);
}
