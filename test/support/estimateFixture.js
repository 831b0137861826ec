import { buildReopenPayload } from '@dentwright/domain/approvals/approvals.js';
import { getCurrentVersion } from '@dentwright/domain/approvals/estimateVersion.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';
import { createMemoryOrganization, OWNER } from './memoryOrganization.js';

export const SIGNATURE = { path: 'M1 1L90 20L1 40Z', width: 100, height: 50 };
export const SIGNED_BY_DANA = { method: 'signature', signature: SIGNATURE, approverName: 'Dana' };

/** One estimate in memory, by default a hood with three quarter dents at 120.00. */
export function createEstimateFixture(patch) {
  const organization = createMemoryOrganization();
  const id = organization.createEstimate(OWNER, { panels: { hood: { quarter: 3 } }, ...patch });
  const getEstimate = () => organization.getRecord('estimate', id);
  return {
    getEstimate,
    getVersion: () =>
      getCurrentVersion(getEstimate(), priceEstimate(getEstimate(), STARTER_PRICES.matrix)),
    edit: (editPatch) => organization.editRecord(OWNER, 'estimate', id, editPatch),
    approve: (details) => organization.approveEstimate(OWNER, id, details),
    reopen: () =>
      organization.runCommand(OWNER, 'reopenEstimate', buildReopenPayload(getEstimate())),
    issueInvoice: () => organization.issueInvoice(OWNER, [id]),
    recordPayment: (invoiceId, cents) => organization.recordPayment(OWNER, { [invoiceId]: cents }),
  };
}
