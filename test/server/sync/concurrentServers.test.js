import { buildApprovalPayload } from '@dentwright/domain/approvals/approvals.js';
import { listPanelKeys } from '@dentwright/domain/panels/panels.js';
import { pushChanges } from '../../../server/sync/pushChanges.js';
import { createRecordStore } from '../../../server/sync/recordStore.js';
import { buildCommand, buildEdit, createSyncClient } from '../../support/syncClient.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let owner;
let client;
let estimateId;

beforeAll(async () => {
  server = await startTestServer();
  ({ owner } = await server.createTeam());
  client = createSyncClient(owner);
});
afterAll(() => server.close());

beforeEach(async () => {
  estimateId = await client.createEstimate();
});

/** A record store of its own shares no mutex, as in another process. */
function pushFromOtherServer(change) {
  return pushChanges(createRecordStore(server.app), owner, [change], {
    pulledSequence: 0,
    isAcceptedState: () => true,
  });
}

async function pullEstimate() {
  await client.sync();
  return client.getRecord('estimate', estimateId);
}

test("another server's edit between the read and the write of a batch survives", async () => {
  const otherEdit = buildEdit(estimateId, { color: 'Red' });
  const references = [{ kind: 'estimate', id: estimateId }];
  await server.app.records.transactOptimistically(
    owner.orgId,
    { references, member: owner, changeIds: [], pulledSequence: 0 },
    async (transaction) => {
      await pushFromOtherServer(otherEdit);
      await transaction.applyChange(owner, buildEdit(estimateId, { plate: 'ABC-123' }));
    },
  );
  expect(await pullEstimate()).toMatchObject({ color: 'Red', plate: 'ABC-123' });
});

test('simultaneous edits of one estimate on many servers all survive', async () => {
  const panelKeys = listPanelKeys('sedan');
  const edits = panelKeys.map((key) => buildEdit(estimateId, { panels: { [key]: { dime: 1 } } }));
  await Promise.all(edits.map(pushFromOtherServer));
  expect(Object.keys((await pullEstimate()).panels)).toHaveLength(panelKeys.length);
});

test('a command sent to two servers at once gets the same result from both', async () => {
  const command = buildCommand('approveEstimate', buildApprovalPayload(await pullEstimate()));
  const pushes = await Promise.all([command, command].map(pushFromOtherServer));
  expect(pushes.map(({ results }) => results[0].status)).toEqual(['applied', 'applied']);
});
