import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { RETAIL_DOOR_DAMAGE } from '../../support/priceFixtures.js';
import { fetchPriceList, postPriceChanges } from '../../support/priceRequests.js';
import { buildEdit, createSyncClient } from '../../support/syncClient.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let owner;
let dealerList;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  ({ owner } = await server.createTeam());
  dealerList = await fetchPriceList(owner, 'Dealer per car');
});

const saveFlatCents = (cents) =>
  postPriceChanges(owner, dealerList, { flatRate: { per: 'car', cents } });
const fetchFlatCents = async (name = dealerList.name) =>
  (await fetchPriceList(owner, name)).prices.flatRate.cents;

describe('saving prices', () => {
  test('an estimate keeps the version that it was written on', async () => {
    const client = createSyncClient(owner);
    const pricing = { priceListId: dealerList.id, priceListVersionId: dealerList.currentVersionId };
    const estimateId = await client.createEstimate({ ...pricing, ...RETAIL_DOOR_DAMAGE });
    await saveFlatCents(9500);
    await client.sync([buildEdit(estimateId, { panels: { hood: { dime: 1 } } })]);
    expect(client.getRecord('estimate', estimateId).total).toBe(15000);
  });

  test('of two concurrent saves on one version, one is refused', async () => {
    const responses = await Promise.all([saveFlatCents(9500), saveFlatCents(9900)]);
    expect(responses.map(({ status, body }) => body.code ?? status).sort()).toEqual([
      200,
      'stale_prices',
    ]);
  });

  test('a repeated save gets its first result', async () => {
    const { body } = await saveFlatCents(9500);
    expect((await saveFlatCents(9500)).body).toEqual(body);
  });

  test('one stale list in a batch saves none of them', async () => {
    const matrix = await fetchPriceList(owner, 'Route matrix');
    await postPriceChanges(owner, matrix, { stacking: 'highest' });
    const items = [dealerList, matrix].map(({ id, currentVersionId, prices }) => ({
      priceListId: id,
      baseVersionId: currentVersionId,
      prices: { ...prices, markupCapPct: 35 },
    }));
    await owner.request('POST', '/price-list-versions', { items });
    expect(await fetchPriceList(owner, dealerList.name)).toEqual(dealerList);
  });

  test('a list cannot change its type', async () => {
    expect((await postPriceChanges(owner, dealerList, STARTER_PRICES.byInch)).status).toBe(400);
  });

  test('an oversize price saved on one matrix reaches the other matrices only', async () => {
    await postPriceChanges(owner, await fetchPriceList(owner, 'Retail matrix'), {
      oversizeCents: 6500,
    });
    const lists = await Promise.all(
      ['Hail matrix', 'Standard hail'].map((name) => fetchPriceList(owner, name)),
    );
    expect(lists.map((list) => list.prices.oversizeCents)).toEqual([6500, 5000]);
  });
});

describe('managing lists', () => {
  const patchList = (id, fields) => owner.request('PATCH', `/price-lists/${id}`, fields);

  test('a duplicate does not follow its original', async () => {
    await owner.request('POST', `/price-lists/${dealerList.id}/duplicate`, { name: 'Auction' });
    await saveFlatCents(9500);
    expect([await fetchFlatCents(), await fetchFlatCents('Auction')]).toEqual([9500, 8000]);
  });

  test('renaming keeps the version', async () => {
    await patchList(dealerList.id, { name: 'Auction' });
    expect(await fetchPriceList(owner, 'Auction')).toEqual({ ...dealerList, name: 'Auction' });
  });

  test('a name that is taken is refused at its field', async () => {
    const { body } = await patchList(dealerList.id, { name: ' retail MATRIX ' });
    expect(body.fields).toEqual({ name: 'Another list already has this name' });
  });

  test('archiving a default list returns the work type to its matrix', async () => {
    await owner.request('PUT', '/org-settings', { routePriceListId: dealerList.id });
    await patchList(dealerList.id, { archived: true });
    const { body } = await owner.request('GET', '/org-settings');
    expect(body.routePriceListId).toBe((await fetchPriceList(owner, 'Route matrix')).id);
  });

  test('a built-in matrix cannot be archived', async () => {
    const { id } = await fetchPriceList(owner, 'Route matrix');
    expect((await patchList(id, { archived: true })).body.code).toBe('built_in_list');
  });
});
