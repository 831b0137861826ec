import { buildPricePatch, createMemoryOrganization, OWNER } from './memoryOrganization.js';

/** A memory organization with short forms for the owner's invoices. */
export function createMemoryInvoices() {
  const organization = createMemoryOrganization();
  return {
    ...organization,
    getInvoice: (invoiceId) => organization.getRecord('invoice', invoiceId),
    listInvoiceRows: () => organization.listIndexRows('invoice'),
    /** Each of `jobs` is `{cents}` with any further estimate fields. Returns the invoice's id. */
    addInvoice(jobs, options) {
      const estimateIds = jobs.map(({ cents, ...fields }) =>
        organization.createEstimate(OWNER, { ...buildPricePatch(cents), ...fields }),
      );
      return organization.issueInvoice(OWNER, estimateIds, options);
    },
  };
}
