import { buildApprovalPayload } from '@dentwright/domain/approvals/approvals.js';
import { MINUTE_MS } from '@dentwright/domain/dates/durations.js';
import {
  buildCommand,
  buildCreation,
  buildEdit,
  createSyncClient,
} from '../../support/syncClient.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let owner;
let client;

beforeAll(async () => {
  server = await startTestServer();
  ({ owner } = await server.createTeam());
  client = createSyncClient(owner);
});
afterAll(() => server.close());

const stampMinutesAgo = (minutes) => ({
  updatedAt: new Date(Date.now() - minutes * MINUTE_MS).toISOString(),
});

test('the later edit of a field wins, even if it arrives first', async () => {
  const id = await client.createEstimate({}, stampMinutesAgo(30));
  await client.sync([buildEdit(id, { color: 'Later' }, stampMinutesAgo(5))]);
  await client.sync([buildEdit(id, { color: 'Earlier', plate: 'KEPT' }, stampMinutesAgo(10))]);
  expect(client.getRecord('estimate', id)).toMatchObject({ color: 'Later', plate: 'KEPT' });
});

test('edits of different fields of one panel both survive', async () => {
  const id = await client.createEstimate({}, stampMinutesAgo(30));
  await client.sync([buildEdit(id, { panels: { hood: { dime: 2 } } }, stampMinutesAgo(5))]);
  await client.sync([buildEdit(id, { panels: { hood: { quarter: 1 } } }, stampMinutesAgo(10))]);
  expect(client.getRecord('estimate', id).panels.hood).toEqual({ dime: 2, quarter: 1 });
});

test('work type, price list and version merge as one value', async () => {
  const id = await client.createEstimate({}, stampMinutesAgo(30));
  const pricing = { workType: 'hail', priceListId: 'hail', priceListVersionId: 'hail-2' };
  await client.sync([buildEdit(id, pricing, stampMinutesAgo(5))]);
  await client.sync([buildEdit(id, { priceListVersionId: 'retail-3' }, stampMinutesAgo(10))]);
  expect(client.getRecord('estimate', id)).toMatchObject(pricing);
});

describe('an edit stamped years ahead', () => {
  let id;

  beforeEach(async () => {
    id = await client.createEstimate();
    const updatedAt = '2099-01-01T00:00:00.000Z';
    await client.applyChanges([buildEdit(id, { color: 'Future' }, { updatedAt })]);
  });

  test("is clamped to the server's time", () => {
    const { updatedAt } = client.getRecord('estimate', id);
    expect(Date.parse(updatedAt)).toBeLessThan(server.clock.now() + MINUTE_MS);
  });

  test('does not block later edits', async () => {
    await client.sync([buildEdit(id, { color: 'Present' }, stampMinutesAgo(-1))]);
    expect(client.getRecord('estimate', id).color).toBe('Present');
  });
});

describe('a repeated command', () => {
  let command;
  let approvedEstimate;

  beforeEach(async () => {
    const id = await client.createEstimate();
    command = buildCommand(
      'approveEstimate',
      buildApprovalPayload(client.getRecord('estimate', id)),
    );
    await client.applyChanges([command]);
    approvedEstimate = client.getRecord('estimate', id);
  });

  test('gets its first result', async () => {
    expect((await client.sync([command])).results).toEqual([{ id: command.id, status: 'applied' }]);
  });

  test('gets its records again, unchanged', async () => {
    expect((await client.sync([command])).records).toEqual([approvedEstimate]);
  });
});

test('a repeated refused change stays refused after it would have become valid', async () => {
  const creation = buildCreation();
  const edit = buildEdit(creation.recordId, { color: 'Red' });
  const { results } = await client.sync([edit, creation, edit]);
  expect(results.map(({ status }) => status)).toEqual(['refused', 'applied', 'refused']);
});

test.each([
  ['a count over the limit', { patch: { panels: { hood: { dime: 1000 } } } }, 'panels.hood.dime'],
  ['a year that is too early', { patch: { year: 1949 } }, 'year'],
  ['a VIN with an O', { patch: { vin: '1HGCM82633AO04352' } }, 'vin'],
  ['a NUL character', { patch: { notes: 'a\0b' } }, 'notes'],
  ['half of a surrogate pair', { patch: { notes: '\ud83d' } }, 'notes'],
  ['a NUL character in a field name', { patch: { 'a\0\ud83d': 1 } }, 'input'],
  ['a total', { patch: { total: 1 } }, 'input'],
  ['a status', { patch: { status: 'invoiced' } }, 'input'],
  ['no patch', { patch: null }, 'input'],
  ['an unknown kind', { kind: 'constructor' }, 'kind'],
  ['an unknown type', { type: 'toString' }, 'type'],
  ['a malformed time', { updatedAt: 'yesterday' }, 'updatedAt'],
])('a change with %s is refused alone, by field', async (_, overrides, field) => {
  const id = await client.createEstimate();
  const { results } = await client.sync([
    buildEdit(id, {}, overrides),
    buildEdit(id, { color: 'Red' }),
  ]);
  expect(results[0]).toMatchObject({ status: 'refused', code: 'invalid_input' });
  expect(Object.keys(results[0].fields)).toEqual([field]);
  expect(client.getRecord('estimate', id).color).toBe('Red');
});

describe('an edit after a deletion', () => {
  let id;

  beforeEach(async () => {
    id = await client.createEstimate();
    await client.sync([
      buildEdit(id, { deletedAt: new Date().toISOString() }),
      buildEdit(id, { color: 'Red' }),
    ]);
  });

  test('leaves the estimate deleted', () => {
    expect(client.getRecord('estimate', id).deletedAt).toEqual(expect.any(String));
  });

  test('is there when the deletion is undone', async () => {
    await client.sync([buildEdit(id, { deletedAt: null })]);
    expect(client.getRecord('estimate', id)).toMatchObject({ deletedAt: null, color: 'Red' });
  });
});

test('renaming the business in settings renames the organization', async () => {
  await client.sync([
    buildEdit('organization', { businessName: 'Renamed PDR' }, { kind: 'settings' }),
  ]);
  const { body } = await owner.request('GET', '/me');
  expect(body.businessName).toBe('Renamed PDR');
});

test('a request over 5 MB is refused with the limit', async () => {
  const changes = [buildEdit('any', { notes: 'x'.repeat(6_000_000) })];
  const { status, body } = await owner.request('POST', '/sync', { changes });
  expect([status, body.message]).toEqual([413, expect.stringContaining('5 MB')]);
});

test('a position that the server did not issue is a 400', async () => {
  const { status, body } = await owner.request('POST', '/sync', { position: 'nonsense' });
  expect([status, Object.keys(body.fields)]).toEqual([400, ['position']]);
});

test('a change with too many values is refused by the limit, before any value is validated', async () => {
  const lines = { ...Array(150_000).fill(0) };

  const { results } = await client.sync([buildCreation({ lines })]);

  expect(results[0].fields).toEqual({ lines: 'Send 150,000 values at most' });
});
