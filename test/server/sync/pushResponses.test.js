import { toPulledRows } from '../../../server/sync/pullRecords.js';
import { buildCommand, buildEdit, createSyncClient } from '../../support/syncClient.js';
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

test('a record that a push writes for a colleague does not come back', () => {
  const record = { kind: 'estimate', id: estimateId, authorId: 'colleague' };
  const entries = [{ record, json: JSON.stringify(record) }];
  expect(toPulledRows({ userId: 'technician', role: 'tech' }, entries)).toEqual([]);
});
