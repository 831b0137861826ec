import { findTeamVinTime } from '@dentwright/domain/vinDigests/vinDigests.js';
import { createRecordStore } from '../../../server/sync/recordStore.js';
import {
  buildCommand,
  buildCreation,
  buildEdit,
  createSyncClient,
} from '../../support/syncClient.js';
import { startTestServer } from '../../support/testServer.js';

const VIN = '1HGCM82633A004352';

let server;
let team;
let ownerClient;
let firstClient;
let secondClient;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  team = await server.createTeam({ technicianCount: 2 });
  [ownerClient, firstClient, secondClient] = [team.owner, ...team.technicians].map(
    createSyncClient,
  );
});

const listEstimateIds = (records) =>
  records.filter(({ kind }) => kind === 'estimate').map(({ id }) => id);

/** Returns the ids, newest first. */
async function createEstimates(client, estimateCount, patch) {
  const now = Date.now();
  const creations = Array.from({ length: estimateCount }, (_, index) =>
    buildCreation(patch, { updatedAt: new Date(now - (index + 1) * 60_000).toISOString() }),
  );
  await client.sync(creations);
  return creations.map(({ recordId }) => recordId);
}

function buildReassignment(estimateId, { userId }) {
  return buildCommand('reassignEstimate', { estimateId, authorId: userId });
}

test("a technician does not receive a colleague's estimate", async () => {
  await firstClient.createEstimate();
  const ownId = await secondClient.createEstimate();
  expect(listEstimateIds(secondClient.listRecords())).toEqual([ownId]);
});

test('a sync with nothing new returns no records', async () => {
  await firstClient.createEstimate();
  expect(await firstClient.syncOnce()).toMatchObject({ records: [], removed: [], hasMore: false });
});

describe('a first download of 250 estimates', () => {
  let estimateIds;
  let pages;
  const listDownloadedRecords = () => pages.flatMap(({ records }) => records);

  beforeAll(async () => {
    const { owner } = await server.createTeam();
    estimateIds = await createEstimates(createSyncClient(owner), 250);
    const client = createSyncClient(owner);
    pages = [await client.syncOnce(), await client.syncOnce()];
  });

  test('takes two pages', () => {
    expect(pages.map(({ hasMore }) => hasMore)).toEqual([true, false]);
  });

  test('starts with the settings', () => {
    expect(listDownloadedRecords()[0].kind).toBe('settings');
  });

  test('sends the estimates newest first', () => {
    expect(listEstimateIds(listDownloadedRecords())).toEqual(estimateIds);
  });

  test('announces its record count on the first page', () => {
    expect(pages[0].downloadTotal).toBe(listDownloadedRecords().length);
  });
});

test('an edit made during a first download arrives after it', async () => {
  const [newestId] = await createEstimates(firstClient, 250);
  await ownerClient.syncOnce();
  await firstClient.sync([buildEdit(newestId, { color: 'Edited' })]);
  await ownerClient.sync();
  expect(ownerClient.getRecord('estimate', newestId).color).toBe('Edited');
});

test('large records are paged by size', async () => {
  await ownerClient.sync();
  const largePatch = { notes: 'n'.repeat(10_000), panels: { hood: { note: 'p'.repeat(10_000) } } };
  await createEstimates(firstClient, 220, largePatch);
  const firstPage = await ownerClient.sync();
  expect(firstPage.hasMore).toBe(true);
  expect(ownerClient.listRecords('estimate')).toHaveLength(220);
});

test('a hand-over moves the estimate between the phones', async () => {
  const id = await firstClient.createEstimate();
  await ownerClient.sync([buildReassignment(id, team.technicians[1])]);
  await Promise.all([firstClient.sync(), secondClient.sync()]);
  expect(firstClient.getRecord('estimate', id)).toBeUndefined();
  expect(secondClient.getRecord('estimate', id).authorId).toBe(team.technicians[1].userId);
});

test('an estimate handed over and back stays on the first phone', async () => {
  const id = await firstClient.createEstimate();
  await ownerClient.sync([buildReassignment(id, team.technicians[1])]);
  await ownerClient.sync([buildReassignment(id, team.technicians[0])]);
  await firstClient.sync();
  expect(firstClient.getRecord('estimate', id)).toBeDefined();
});

describe("a colleague's VIN", () => {
  let estimateId;
  const findVinTime = () =>
    findTeamVinTime(secondClient.listRecords('vinDigest'), { vin: VIN, now: Date.now() });

  beforeEach(async () => {
    estimateId = await firstClient.createEstimate({ vin: VIN });
    await secondClient.sync();
  });

  test('can be recognized', () => {
    expect(findVinTime()).toBeDefined();
  });

  test('is not revealed', () => {
    expect(JSON.stringify(secondClient.listRecords())).not.toContain(VIN);
  });

  test('is no longer recognized once its estimate is deleted', async () => {
    await firstClient.sync([buildEdit(estimateId, { deletedAt: new Date().toISOString() })]);
    await secondClient.sync();
    expect(findVinTime()).toBeUndefined();
  });
});

test('pulls that interleave with writers of separate processes miss no record', async () => {
  const actor = { userId: team.owner.userId, role: 'owner' };
  await ownerClient.sync();
  let runningWriterCount = 3;
  const writers = Array.from({ length: runningWriterCount }, async () => {
    // A store of its own shares no in-process mutex, so only the row lock orders the writers.
    const recordStore = createRecordStore(server.app);
    for (let index = 0; index < 15; index += 1) {
      await recordStore.transact(team.orgId, (transaction) =>
        transaction.applyChange(actor, buildCreation()),
      );
    }
  }).map((writer) => writer.finally(() => (runningWriterCount -= 1)));
  while (runningWriterCount > 0) await ownerClient.sync();
  await Promise.all(writers);
  await ownerClient.sync();
  expect(ownerClient.listRecords('estimate')).toHaveLength(45);
});
