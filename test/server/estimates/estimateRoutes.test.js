import { randomUUID } from 'node:crypto';
import { fetchPriceList } from '../../support/priceRequests.js';
import { createSyncClient, ESTIMATE_FIELDS } from '../../support/syncClient.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let owner;
let technician;
let path;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function createEstimate(fields) {
  const { body } = await technician.request('PUT', `/estimates/${randomUUID()}`, {
    ...ESTIMATE_FIELDS,
    ...fields,
  });
  return `/estimates/${body.id}`;
}

beforeEach(async () => {
  ({
    owner,
    technicians: [technician],
  } = await server.createTeam({ technicianCount: 1 }));
  path = await createEstimate();
});

const readEstimate = async () => (await technician.request('GET', path)).body;
const putHood = (panel) => technician.request('PUT', `${path}/panels/hood`, panel);
const setStatus = (account, status) => account.request('PATCH', path, { status });

function setQuarterPrice(priceCents) {
  const items = [{ workType: 'retail', size: 'quarter', bracket: '2-5', priceCents }];
  return owner.request('PUT', '/price-cells', { items });
}

test('a panel is priced on the server', async () => {
  const { body } = await putHood({ quarter: 3, aluminum: true, riCents: 5000 });
  expect(body.subtotal).toBe(20_000);
  expect(await readEstimate()).toMatchObject({ total: 20_000, panels: [{ panelKey: 'hood' }] });
});

test('panel fields that a PUT leaves out take their empty values', async () => {
  await putHood({ quarter: 3, aluminum: true });
  expect((await putHood({ quarter: 3 })).body).toMatchObject({ aluminum: false, subtotal: 12_000 });
});

test('a resource that was read can be sent back with a change', async () => {
  await putHood({ quarter: 3 });
  const { body } = await technician.request('PUT', path, {
    ...(await readEstimate()),
    color: 'Red',
  });
  expect(body.color).toBe('Red');
});

test('a total that is sent is ignored', async () => {
  await putHood({ quarter: 3 });
  const { body } = await technician.request('PUT', path, { ...(await readEstimate()), total: 1 });
  expect(body.total).toBe(12_000);
});

test('an estimate takes the newest prices until its first damage, then keeps them', async () => {
  await setQuarterPrice(13_000);
  await putHood({ quarter: 3 });
  await setQuarterPrice(14_000);
  expect((await putHood({ quarter: 4 })).body.subtotal).toBe(13_000);
});

test("a null priceListVersionId takes the list's newest prices", async () => {
  await putHood({ quarter: 3 });
  await setQuarterPrice(14_000);
  const { body } = await technician.request('PATCH', path, { priceListVersionId: null });
  expect(body.total).toBe(14_000);
});

test('another version brings its own list, whatever list is sent back with it', async () => {
  const { id, currentVersionId } = await fetchPriceList(owner, 'Dealer per car');
  const { body } = await technician.request('PUT', path, {
    ...(await readEstimate()),
    priceListVersionId: currentVersionId,
  });
  expect(body.priceListId).toBe(id);
});

test('a request without a body may declare JSON', async () => {
  const headers = { 'content-type': 'application/json' };
  expect((await technician.request('DELETE', path, undefined, headers)).status).toBe(204);
});

test('an edit with an earlier updatedAt loses', async () => {
  await technician.request('PATCH', path, { color: 'Later' });
  const { body } = await technician.request('PATCH', path, {
    color: 'Earlier',
    updatedAt: '2020-01-01T00:00:00Z',
  });
  expect(body.color).toBe('Later');
});

test.each([
  [{ year: 1949 }, 'year'],
  [{ year: '2020' }, 'year'],
  [{ vin: 'SHORT' }, 'vin'],
  [{ adjustmentPct: -100.01 }, 'adjustmentPct'],
  [{ customerName: 'x'.repeat(201) }, 'customerName'],
  [{ lossDate: '0026-05-04' }, 'lossDate'],
  [{ updatedAt: '0020-01-01T00:00:00Z' }, 'updatedAt'],
  [{ customerId: 'unknown' }, 'customerId'],
  [{ priceListId: 'unknown' }, 'priceListId'],
  [{ priceListVersionId: 'unknown' }, 'priceListVersionId'],
])('invalid body %# is a 400 that names its field', async (fields, fieldName) => {
  const { status, body } = await technician.request('PATCH', path, fields);
  expect([status, Object.keys(body.fields)]).toEqual([400, [fieldName]]);
});

test('a draft cannot skip approval', async () => {
  expect((await setStatus(technician, 'invoiced')).status).toBe(409);
});

test('a deleted draft is not found', async () => {
  await technician.request('DELETE', path);
  expect((await technician.request('GET', path)).status).toBe(404);
});

describe('an invoiced estimate', () => {
  beforeEach(async () => {
    await putHood({ quarter: 3 });
    await setStatus(technician, 'approved');
    await setStatus(technician, 'invoiced');
  });

  test('is read-only to its technician', async () => {
    expect((await putHood({ quarter: 9 })).body.code).toBe('estimate_invoiced');
  });

  test('cannot be moved back to draft by its technician', async () => {
    expect((await setStatus(technician, 'draft')).status).toBe(403);
  });

  test('leaves a void invoice when the owner moves it back to draft', async () => {
    const client = createSyncClient(owner);
    expect((await setStatus(owner, 'draft')).body.status).toBe('draft');
    await client.sync();
    expect(client.listRecords('invoice')).toMatchObject([{ status: 'void', totalCents: 12_000 }]);
  });
});
