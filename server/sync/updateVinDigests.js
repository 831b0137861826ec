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

  await transaction.getRecords('vinDigest', estimates.map(getDigestId));
  for (const estimate of estimates) {
    const id = getDigestId(estimate);
    const digest = await transaction.getRecord('vinDigest', id);
    const vin = getListedVin(estimate);
    await transaction.writePatch({
      kind: 'vinDigest',
      id,
      patch: {
        createdAt: digest?.createdAt ?? estimate.createdAt,
        vinHashes: { ...digest?.vinHashes, [hashText(estimate.id)]: vin && hashText(vin) },
      },
    });
  }
}
