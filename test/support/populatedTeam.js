import { randomUUID } from 'node:crypto';
import { buildApprovalPayload } from '@dentwright/domain/approvals/approvals.js';
import { buildInvoicePayload } from '@dentwright/domain/invoices/invoicePayload.js';
import { TODAY } from './memoryOrganization.js';
import { postTestPhoto } from './photoRequests.js';
import { buildCommand, buildEdit, createSyncClient, issueTestNumber } from './syncClient.js';

export const PRIVATE_CUSTOMER_NAME = 'Lakeside Motors';

const PRICED_ESTIMATE_FIELDS = {
  customerName: PRIVATE_CUSTOMER_NAME,
  vin: '5FNRL38488B411196',
  panels: { hood: { riCents: 10_000 } },
};

export function buildTestInvoicePayload(estimate) {
  return buildInvoicePayload({
    invoiceId: randomUUID(),
    number: issueTestNumber(),
    issueDate: TODAY,
    estimates: [estimate],
    settings: {},
  });
}

export function buildTestPaymentPayload(invoiceId, cents) {
  return { date: TODAY, method: 'cash', reference: '', allocations: [{ invoiceId, cents }] };
}

export async function createAuthorRecords(author) {
  const client = createSyncClient(author);
  const createEstimate = async () =>
    client.getRecord('estimate', await client.createEstimate(PRICED_ESTIMATE_FIELDS));

  const draft = await createEstimate();
  const approval = buildApprovalPayload(await createEstimate());
  const unpaidInvoice = buildTestInvoicePayload(await createEstimate());
  const overpaidInvoice = buildTestInvoicePayload(await createEstimate());
  const payment = buildCommand(
    'recordPayment',
    buildTestPaymentPayload(overpaidInvoice.invoiceId, 15_000),
  );
  const customerId = randomUUID();
  await client.applyChanges([
    buildCommand('approveEstimate', approval),
    buildCommand('issueInvoice', unpaidInvoice),
    buildCommand('issueInvoice', overpaidInvoice),
    payment,
    buildEdit(customerId, { name: PRIVATE_CUSTOMER_NAME }, { kind: 'customer', create: true }),
  ]);

  const photoId = randomUUID();
  const photoFields = { id: photoId, estimateId: draft.id, panelKey: 'hood' };
  const { status } = await postTestPhoto(author, photoFields);
  if (status !== 201) throw new Error(`POST /photos answered ${status}`);

  const { body: customerLink } = await author.request('POST', `/estimates/${draft.id}/links`, {});

  return {
    draft,
    customerLink,
    approvedEstimate: client.getRecord('estimate', approval.estimateId),
    unpaidInvoiceId: unpaidInvoice.invoiceId,
    overpaidInvoiceId: overpaidInvoice.invoiceId,
    paymentId: payment.id,
    customerId,
    photoId,
  };
}

/** Creates a team with a photo and every kind of record. Its first technician is the `author`. */
export async function createPopulatedTeam(server, options) {
  const team = await server.createTeam({ technicianCount: 1, ...options });
  const [author] = team.technicians;
  const ownerClient = createSyncClient(team.owner);
  await ownerClient.applyChanges([buildEdit(author.userId, { payPct: 60 }, { kind: 'payPlan' })]);
  const authorRecords = await createAuthorRecords(author);
  await ownerClient.applyChanges([
    buildEdit(authorRecords.draft.id, { hostCutPct: 10 }, { kind: 'paySplit' }),
    buildEdit(
      randomUUID(),
      { format: 'xero', exportedKeys: [] },
      { kind: 'invoiceExport', create: true },
    ),
  ]);
  return { ...team, author, ...authorRecords };
}
