import { toPulledRows } from '../../../server/sync/pullRecords.js';
import {
  buildCommand,
  buildCreation,
  buildEdit,
  createSyncClient,
} from '../../support/syncClient.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let team;
let ownerClient;
let technicianClient;
let estimateId;

beforeAll(async () => {
  server = await startTestServer();
  team = await server.createTeam({ technicianCount: 2 });
  ownerClient = createSyncClient(team.owner);
  technicianClient = createSyncClient(team.technicians[0]);
});
afterAll(() => server.close());

beforeEach(async () => {
  estimateId = await technicianClient.createEstimate();
});

test('a pushed record comes back exactly as another phone pulls it', async () => {
  const { records } = await technicianClient.syncOnce([buildEdit(estimateId, { color: 'Red' })]);
  await ownerClient.sync();
  expect(records).toEqual([ownerClient.getRecord('estimate', estimateId)]);
});

test("a push also brings another phone's edit of a different record", async () => {
  await ownerClient.sync([buildEdit(estimateId, { color: 'Red' })]);
  await technicianClient.createEstimate();
  expect(technicianClient.getRecord('estimate', estimateId).color).toBe('Red');
});

test('a push also brings the hand-over of a different record', async () => {
  const authorId = team.technicians[1].userId;
  await ownerClient.sync([buildCommand('reassignEstimate', { estimateId, authorId })]);
  await technicianClient.createEstimate();
  expect(technicianClient.getRecord('estimate', estimateId)).toBeUndefined();
});

test('a record that two batches write comes back as the last one left it, beyond a full page', async () => {
  const note = 'n'.repeat(10_000);
  const largeFields = { notes: note, panels: { hood: { note }, roof: { note }, trunk: { note } } };
  const buildCountEdit = (dime) => buildEdit(estimateId, { panels: { hood: { dime } } });
  const creations = Array.from({ length: 110 }, () => buildCreation(largeFields));
  const firstBatch = Array.from({ length: 100 }, () => buildCountEdit(1));

  const page = await technicianClient.syncOnce([...firstBatch, ...creations, buildCountEdit(9)]);

  expect(page.hasMore).toBe(true);
  expect(page.records.find(({ id }) => id === estimateId).panels.hood.dime).toBe(9);
});

test('a record that a push writes for a colleague does not come back', () => {
  const record = { kind: 'estimate', id: estimateId, authorId: 'colleague' };
  const entries = [{ record, json: JSON.stringify(record) }];
  expect(toPulledRows({ userId: 'technician', role: 'tech' }, entries)).toEqual([]);
});
