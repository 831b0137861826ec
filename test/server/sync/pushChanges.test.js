import { buildApprovalPayload } from '@dentwright/domain/approvals/approvals.js';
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
  ({ owner } = await server.createTeam({ technicianCount: 0 }));
  client = createSyncClient(owner);
});
afterAll(() => server.close());

const stampMinutesAgo = (minutes) => ({
  updatedAt: new Date(Date.now() - minutes * 60_000).toISOString(),
});

test('the later edit of a field wins, whichever arrives first', async () => {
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

test('an edit stamped years ahead does not block later edits', async () => {
  const id = await client.createEstimate();
  await client.sync([
    buildEdit(id, { color: 'Future' }, { updatedAt: '2099-01-01T00:00:00.000Z' }),
  ]);
  const { updatedAt } = client.getRecord('estimate', id);
  await client.sync([buildEdit(id, { color: 'Present' }, stampMinutesAgo(-1))]);
  expect(Date.parse(updatedAt)).toBeLessThan(Date.now() + 60_000);
  expect(client.getRecord('estimate', id).color).toBe('Present');
});

test('a repeated command gets its first result and its records, and applies once', async () => {
  const id = await client.createEstimate();
  const approval = buildCommand(
    'approveEstimate',
    buildApprovalPayload(client.getRecord('estimate', id)),
  );
  await client.sync([approval]);
  const approved = client.getRecord('estimate', id);
  const repeat = await client.sync([approval]);
  expect(repeat.results).toEqual([{ id: approval.id, status: 'applied' }]);
  expect(repeat.records).toEqual([approved]);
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
])(
  'a change with %s is refused by field, and the next one applies',
  async (_, overrides, field) => {
    const id = await client.createEstimate();
    const { results } = await client.sync([
      buildEdit(id, {}, overrides),
      buildEdit(id, { color: 'Red' }),
    ]);
    expect(results[0]).toMatchObject({ status: 'refused', code: 'invalid_input' });
    expect(Object.keys(results[0].fields)).toEqual([field]);
    expect(client.getRecord('estimate', id).color).toBe('Red');
  },
);

test('a deletion beats a later edit, and Undo brings both back', async () => {
  const id = await client.createEstimate();
  await client.sync([
    buildEdit(id, { deletedAt: new Date().toISOString() }),
    buildEdit(id, { color: 'Red' }),
  ]);
  expect(client.getRecord('estimate', id).deletedAt).not.toBeNull();
  await client.sync([buildEdit(id, { deletedAt: null })]);
  expect(client.getRecord('estimate', id)).toMatchObject({ deletedAt: null, color: 'Red' });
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
  const { owner: sender } = await server.createTeam();
  const lines = { ...Array(150_000).fill(0) };

  const { results } = await createSyncClient(sender).sync([buildCreation({ lines })]);

  expect(results[0].fields).toEqual({ lines: 'Send 150,000 values at most' });
});
