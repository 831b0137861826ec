import { randomUUID } from 'node:crypto';
import { buildApprovalPayload } from '@dentwright/domain/approvals/approvals.js';
import { CUSTOMER_LINK_ACTOR } from '@dentwright/domain/approvals/approveEstimate.js';
import { canApproveByLink, canDeclineByLink } from '@dentwright/domain/approvals/customerLinks.js';
import { buildHistoryPatch } from '@dentwright/domain/estimates/history.js';
import { loadLinkedEstimate } from './linkedEstimate.js';

function approveByLink(transaction, { estimate, terms }, { party, approverName, timestamp }) {
  return transaction.applyChange(CUSTOMER_LINK_ACTOR, {
    id: randomUUID(),
    type: 'approveEstimate',
    updatedAt: timestamp,
    payload: buildApprovalPayload(estimate, { method: 'link', party, approverName, terms }),
  });
}

function declineByLink(transaction, { estimate, version }, { party, approverName, timestamp }) {
  const context = { actor: CUSTOMER_LINK_ACTOR, changeId: randomUUID(), timestamp };
  const history = buildHistoryPatch(context, estimate, 'declined', {
    party,
    approverName,
    supplementNumber: version.supplementNumber,
    cents: version.priced.totalCents,
  });
  // Declining a supplement leaves the earlier approval in force.
  const patch = estimate.status === 'draft' ? { declined: true, history } : { history };
  return transaction.writePatch({ kind: 'estimate', id: estimate.id, patch });
}

/**
 * Approves or declines the version that `versionHash` identifies. A repeat does nothing more.
 * Returns `{isOutdated: true}`, and records nothing, when the estimate has changed since.
 */
export function recordDecision(app, link, { decision, versionHash, approverName }) {
  return app.records.transact(link.orgId, async (transaction) => {
    const linked = await loadLinkedEstimate(transaction.getRecord, link.estimateId);
    if (linked.versionHash !== versionHash) return { isOutdated: true };

    const { estimate, version } = linked;
    const timestamp = new Date(app.clock.now()).toISOString();
    const details = { party: link.party, approverName, timestamp };
    if (decision === 'approve' && canApproveByLink(estimate, version, link.party)) {
      await approveByLink(transaction, linked, details);
    }
    if (decision === 'decline' && canDeclineByLink(estimate, version)) {
      await declineByLink(transaction, linked, details);
    }
    return { isOutdated: false };
  });
}
