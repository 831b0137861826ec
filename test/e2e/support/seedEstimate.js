import { buildEdit, createSyncClient } from '../../support/syncClient.js';

/**
 * Creates an estimate on the server as `author`, and returns its id. With `prices` it is on a new
 * list of those prices; without, on the matrix of its work type.
 */
export async function seedEstimate(
  team,
  { author = team.owner, prices, workType = 'retail', ...fields } = {},
) {
  const client = createSyncClient(author);
  await client.sync();
  const priceLists = client.listRecords('priceList');
  const name = `Test list ${priceLists.length}`;
  const priceList = prices
    ? (await team.owner.request('POST', '/price-lists', { name, prices })).body
    : priceLists.find((list) => list.matrixWorkType === workType);

  return client.createEstimate({
    workType,
    priceListId: priceList.id,
    priceListVersionId: priceList.currentVersionId,
    ...fields,
  });
}

export async function seedApprovedEstimate(team, fields) {
  const estimateId = await seedEstimate(team, fields);
  await team.owner.request('PATCH', `/estimates/${estimateId}`, { status: 'approved' });
  return estimateId;
}

/** Edits an estimate on the server, as another phone would. */
export function editServerEstimate(account, estimateId, patch) {
  return createSyncClient(account).applyChanges([buildEdit(estimateId, patch)]);
}
