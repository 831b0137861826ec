import { DUPLICATE_VIN_WINDOW_MS, hashText } from '@dentwright/domain/vinDigests/vinDigests.js';

function getListedVin(estimate) {
  return (!estimate?.deletedAt && estimate?.vin) || null;
}

function getDigestId({ number, createdAt }) {
  const [series] = number.split('-');
  return hashText(`${series}/${createdAt.slice(0, 10)}`);
}

/** Brings the VIN digests in step with the estimates among `changedEntries`. */
export async function updateVinDigests(transaction, changedEntries, now) {
  const estimates = changedEntries
    .filter(({ record }) => record.kind === 'estimate')
    .filter(({ record, previousRecord }) => getListedVin(record) !== getListedVin(previousRecord))
    .map(({ record }) => record)
    .filter(({ createdAt }) => now - Date.parse(createdAt) <= DUPLICATE_VIN_WINDOW_MS);

  const additionsById = new Map();
  for (const estimate of estimates) {
    const id = getDigestId(estimate);
    const vin = getListedVin(estimate);
    if (!additionsById.has(id))
      additionsById.set(id, { createdAt: estimate.createdAt, vinHashes: {} });
    additionsById.get(id).vinHashes[hashText(estimate.id)] = vin && hashText(vin);
  }

  await transaction.getRecords('vinDigest', [...additionsById.keys()]);
  for (const [id, { createdAt, vinHashes }] of additionsById) {
    const digest = await transaction.getRecord('vinDigest', id);
    await transaction.writePatch({
      kind: 'vinDigest',
      id,
      patch: {
        createdAt: digest?.createdAt ?? createdAt,
        vinHashes: { ...digest?.vinHashes, ...vinHashes },
      },
    });
  }
}
