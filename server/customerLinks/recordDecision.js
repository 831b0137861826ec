import { randomUUID } from 'node:crypto';
import { buildApprovalPayload } from '@dentwright/domain/approvals/approvals.js';
import { canApproveByLink, canDeclineByLink } from '@dentwright/domain/approvals/customerLinks.js';
import { buildHistoryPatch } from '@dentwright/domain/estimates/history.js';
import { SERVER_ACTOR } from '@dentwright/domain/sync/audience.js';
import { applyServerCommand } from '../sync/serverChanges.js';
import { loadLinkedEstimate } from './linkedEstimate.js';

function approveByLink(transaction, { estimate, terms }, approver) {
  const payload = buildApprovalPayload(estimate, { ...approver, method: 'link', terms });
  return applyServerCommand(transaction, SERVER_ACTOR, 'approveEstimate', payload);
}

function declineByLink(transaction, { estimate, version }, { party, approverName }) {
  const timestamp = new Date(transaction.now).toISOString();
  const context = { actor: SERVER_ACTOR, changeId: randomUUID(), timestamp };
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
    const approver = { party: link.party, approverName };
    if (decision === 'approve' && canApproveByLink(estimate, version, link.party)) {
      await approveByLink(transaction, linked, approver);
    }
    if (decision === 'decline' && canDeclineByLink(estimate, version)) {
      await declineByLink(transaction, linked, approver);
    }
    return { isOutdated: false };
  });
}
