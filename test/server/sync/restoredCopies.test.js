import { randomUUID } from 'node:crypto';
import { buildApprovalPayload } from '@dentwright/domain/approvals/approvals.js';
import { buildInvoicePayload } from '@dentwright/domain/invoices/invoicePayload.js';
import { sql } from 'kysely';
import { beginNewSyncEpoch } from '../../../server/sync/syncEpoch.js';
import {
  buildCommand,
  buildEdit,
  createSyncClient,
  issueTestNumber,
} from '../../support/syncClient.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let client;
let estimateId;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  const { technicians } = await server.createTeam({ technicianCount: 1 });
  client = createSyncClient(technicians[0]);
  estimateId = await client.createEstimate({ color: 'Backed up' });
  await sql`DROP TABLE IF EXISTS backup; CREATE TABLE backup AS TABLE records`.execute(server.db);
});

async function restoreRecords() {
  await sql`TRUNCATE records; INSERT INTO records TABLE backup`.execute(server.db);
  await beginNewSyncEpoch(server.db);
  return client.syncOnce();
}

const buildOffer = (record) => ({ id: randomUUID(), type: 'restore', record });
const getEstimate = () => client.getRecord('estimate', estimateId);

async function editAndCopy(patch) {
  await client.sync([buildEdit(estimateId, patch)]);
  return getEstimate();
}

/** Sends an edit that waited on an offline phone since before every other edit of the test. */
function sendOlderEdit(patch) {
  const updatedAt = new Date(Date.now() - 60_000).toISOString();
  return client.applyChanges([buildEdit(estimateId, patch, { updatedAt })]);
}

test('a position from before the restore gets a reset', async () => {
  expect(await restoreRecords()).toMatchObject({ reset: true, position: null, records: [] });
});

test('a change sent with a position from before the restore is not applied', async () => {
  await beginNewSyncEpoch(server.db);
  await client.sync([buildEdit(estimateId, { color: 'Sent too early' })]);
  expect(getEstimate().color).toBe('Backed up');
});

test('an offered copy brings back an approval made after the backup', async () => {
  await client.sync([buildCommand('approveEstimate', buildApprovalPayload(getEstimate()))]);
  const copy = getEstimate();
  await restoreRecords();
  await client.sync([buildOffer(copy)]);
  expect(getEstimate()).toMatchObject({ status: 'approved', approvals: copy.approvals });
});

test('an altered copy is refused', async () => {
  const copy = await editAndCopy({ color: 'Later' });
  await restoreRecords();
  const { results } = await client.sync([buildOffer({ ...copy, status: 'invoiced' })]);
  expect(results[0].code).toBe('invalid_seal');
  expect(getEstimate().status).toBe('draft');
});

test('an older copy does not replace a newer one', async () => {
  const olderCopy = await editAndCopy({ color: 'Older' });
  const newerCopy = await editAndCopy({ color: 'Newer' });
  await restoreRecords();
  await client.sync([buildOffer(newerCopy)]);
  await client.sync([buildOffer(olderCopy)]);
  expect(getEstimate().color).toBe('Newer');
});

test('a copy offered late keeps the fields edited since the restore', async () => {
  const copy = await editAndCopy({ color: 'Before restore', plate: 'OLD' });
  await restoreRecords();
  await editAndCopy({ plate: 'NEW' });
  await client.sync([buildOffer(copy)]);
  expect(getEstimate()).toMatchObject({ color: 'Before restore', plate: 'NEW' });
});

test('a copy beats an older edit that reached the restored server first', async () => {
  const copy = await editAndCopy({ panels: { hood: { dime: 2 } } });
  await restoreRecords();
  await sendOlderEdit({ panels: { hood: { dime: 1 } } });
  await client.sync([buildOffer(copy)]);
  expect(getEstimate().panels.hood.dime).toBe(2);
});

test('a copy beats an older edit that arrives after it', async () => {
  const copy = await editAndCopy({ color: 'Newer' });
  await restoreRecords();
  await client.sync([buildOffer(copy)]);
  await sendOlderEdit({ color: 'Older' });
  expect(getEstimate().color).toBe('Newer');
});

test("an older edit keeps a field that the copy's edits did not set", async () => {
  const copy = await editAndCopy({ plate: 'NEW' });
  await restoreRecords();
  await sendOlderEdit({ color: 'Older' });
  await client.sync([buildOffer(copy)]);
  expect(getEstimate()).toMatchObject({ color: 'Older', plate: 'NEW' });
});

test('copies from before and between two restores both come back', async () => {
  const firstCopy = await editAndCopy({ color: 'First' });
  await restoreRecords();
  const secondCopy = await editAndCopy({ plate: 'SECOND' });
  await restoreRecords();
  await client.sync([buildOffer(secondCopy), buildOffer(firstCopy)]);
  expect(getEstimate()).toMatchObject({ color: 'First', plate: 'SECOND' });
});

test('a copy with altered stamps is refused', async () => {
  const copy = await editAndCopy({ color: 'Later' });
  await restoreRecords();
  const { results } = await client.sync([buildOffer({ ...copy, seal: `${copy.seal},0` })]);
  expect(results[0].code).toBe('invalid_seal');
});

test('an invoice issued since the restore becomes void when an earlier one comes back', async () => {
  async function issueInvoice() {
    const payload = buildInvoicePayload({
      invoiceId: randomUUID(),
      number: issueTestNumber(),
      issueDate: '2027-01-08',
      estimates: [getEstimate()],
      settings: {},
    });
    await client.sync([buildCommand('issueInvoice', payload)]);
    return client.getRecord('invoice', payload.invoiceId);
  }
  const copies = [await issueInvoice(), getEstimate()];
  await restoreRecords();
  await client.sync();
  const laterInvoice = await issueInvoice();
  await client.sync(copies.map(buildOffer));
  expect(client.listRecords('invoice')).toMatchObject([
    { id: copies[0].id, status: 'issued' },
    { id: laterInvoice.id, status: 'void', voidCause: 'duplicate' },
  ]);
});

test('a restored approval brings back a draft that was deleted since the restore', async () => {
  await client.sync([buildCommand('approveEstimate', buildApprovalPayload(getEstimate()))]);
  const copy = getEstimate();
  await restoreRecords();
  await editAndCopy({ deletedAt: new Date().toISOString() });
  await client.sync([buildOffer(copy)]);
  expect(getEstimate()).toMatchObject({ status: 'approved', deletedAt: null });
});

test('without a restore, an offered copy changes nothing', async () => {
  const draftCopy = getEstimate();
  await client.sync([buildCommand('approveEstimate', buildApprovalPayload(draftCopy))]);
  const approved = getEstimate();
  await client.sync([buildOffer(draftCopy)]);
  expect(getEstimate()).toEqual(approved);
});

test('a database that went back without a new epoch refuses to sync', async () => {
  await sql`UPDATE organizations SET sync_sequence = 0`.execute(server.db);
  await expect(client.sync()).rejects.toThrow('503');
});
