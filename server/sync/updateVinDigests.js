import { DUPLICATE_VIN_WINDOW_MS, hashText } from '@dentwright/domain/vinDigests/vinDigests.js';

function getListedVin(estimate) {
  return (!estimate?.deletedAt && estimate?.vin) || null;
}

function getDigestName({ number, createdAt }) {
  const [series] = number.split('-');
  return `${series}/${createdAt.slice(0, 10)}`;
}

/** Brings the VIN digests in step with the estimates among `changedEntries`. */
export async function updateVinDigests(transaction, changedEntries, now) {
  const estimates = changedEntries
    .filter(({ record }) => record.kind === 'estimate')
    .filter(({ record, previousRecord }) => getListedVin(record) !== getListedVin(previousRecord))
    .map(({ record }) => record)
    .filter(({ createdAt }) => now - Date.parse(createdAt) <= DUPLICATE_VIN_WINDOW_MS);

  const additionsByName = new Map();
  for (const estimate of estimates) {
    const name = getDigestName(estimate);
    const vin = getListedVin(estimate);
    if (!additionsByName.has(name)) {
      additionsByName.set(name, {
        id: hashText(name),
        createdAt: estimate.createdAt,
        vinHashes: {},
      });
    }
    additionsByName.get(name).vinHashes[hashText(estimate.id)] = vin && hashText(vin);
  }

  const additions = [...additionsByName.values()];
  await transaction.getRecords(
    'vinDigest',
    additions.map(({ id }) => id),
  );
  for (const { id, createdAt, vinHashes } of additions) {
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
