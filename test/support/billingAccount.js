import { randomUUID } from 'node:crypto';
import { buildApprovalPayload } from '@dentwright/domain/approvals/approvals.js';
import { addDaysToDate, getBusinessDate } from '@dentwright/domain/dates/businessDate.js';
import { buildInvoicePayload } from '@dentwright/domain/invoices/invoicePayload.js';
import { buildPricePatch } from './memoryOrganization.js';
import {
  buildCommand,
  buildCreation,
  buildEdit,
  createSyncClient,
  issueTestNumber,
} from './syncClient.js';

/** Saves a customer on the server as `author`, and returns the means to give them work and invoices. */
export async function createBillingAccount(author, customerFields) {
  const client = createSyncClient(author);
  const { applyChanges } = client;
  const customerId = randomUUID();
  const customer = { name: 'Metro Ford', termsDays: 30, ...customerFields };

  await applyChanges([buildEdit(customerId, customer, { kind: 'customer', create: true })]);
  const [settings] = client.listRecords('settings');
  const getPastDate = (dayCount) =>
    addDaysToDate(getBusinessDate(Date.now(), settings.timeZone), -dayCount);

  /** Each of `jobs` is `{cents}` with any further estimate fields. Returns the estimates' ids. */
  async function addEstimates(jobs) {
    const creations = jobs.map(({ cents, ...fields }) =>
      buildCreation({
        customerId,
        customerName: customer.name,
        ...(cents && buildPricePatch(cents)),
        ...fields,
      }),
    );
    await applyChanges(creations);
    return creations.map(({ recordId }) => recordId);
  }

  function approveEstimate(estimateId) {
    const payload = buildApprovalPayload(client.getRecord('estimate', estimateId));
    return applyChanges([buildCommand('approveEstimate', payload)]);
  }

  async function addInvoice(jobs, { ageDays = 0, ...options } = {}) {
    const estimateIds = await addEstimates(jobs);
    const payload = buildInvoicePayload({
      invoiceId: randomUUID(),
      number: issueTestNumber(),
      issueDate: getPastDate(ageDays),
      estimates: estimateIds.map((id) => client.getRecord('estimate', id)),
      customer: { ...customer, id: customerId },
      settings,
      ...options,
    });
    await applyChanges([buildCommand('issueInvoice', payload)]);
    return { invoiceId: payload.invoiceId, number: payload.number, estimateIds };
  }

  function addPayment({ invoiceId }, cents) {
    const payment = { date: getPastDate(0), method: 'check', reference: '2207' };
    return applyChanges([
      buildCommand('recordPayment', { ...payment, allocations: [{ invoiceId, cents }] }),
    ]);
  }

  /** Returns the server's invoices, oldest first. */
  async function fetchInvoices() {
    await client.sync();
    return client
      .listRecords('invoice')
      .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  }

  return {
    addEstimates,
    editEstimate: (estimateId, patch) => applyChanges([buildEdit(estimateId, patch)]),
    approveEstimate,
    addInvoice,
    addPayment,
    fetchInvoices,
  };
}
