import { PANEL_KEYS } from '@dentwright/domain/panels/panels.js';
import { MAX_NOTE_LENGTH } from '@dentwright/domain/validation/limits.js';
import { selectSyncStatus } from '../../../src/redux/sync/syncSelectors.js';
import { editEstimate } from '../../support/phoneActions.js';
import { buildEdit, createSyncClient } from '../../support/syncClient.js';
import { startTestPhone } from '../../support/testPhone.js';
import { startTestServer } from '../../support/testServer.js';

// 180 KB each and 14 MB together, of which a page holds 4 MB.
const ESTIMATE_COUNT = 80;
const PANELS = Object.fromEntries(
  PANEL_KEYS.map((panelKey) => [panelKey, { note: 'x'.repeat(MAX_NOTE_LENGTH) }]),
);

let server;
let owner;
let client;
const estimateIds = [];

beforeAll(async () => {
  server = await startTestServer();
  ({ owner } = await server.createTeam({ technicianCount: 0 }));
  client = createSyncClient(owner);
  while (estimateIds.length < ESTIMATE_COUNT) {
    estimateIds.push(await client.createEstimate({ panels: PANELS }));
  }
});
afterAll(() => server.close());

test('small edits of records that are too large for one response get a 413', async () => {
  const edits = estimateIds.map((id) => buildEdit(id, { color: 'Red' }));
  await expect(client.sync(edits)).rejects.toThrow(/413: .* 8 MB/);
});

test('a phone syncs such edits by sending fewer at a time', async () => {
  const phone = await startTestPhone({ apiUrl: server.url, token: owner.token, user: owner.user });
  for (const id of estimateIds) await editEstimate(phone, id, { color: 'Blue' });

  await phone.sync();

  expect(selectSyncStatus(phone.getState()).pendingCount).toBe(0);
});
