import { getRecordKey } from '@dentwright/domain/sync/recordKinds.js';

const MAX_RECORD_COUNT = 1_000;

/** Keeps the records that derived fields depend on. They are immutable, so none can become stale. */
export function createDependencyCache() {
  const cachedRecords = new Map();

  function addRecord(cacheKey, record) {
    cachedRecords.set(cacheKey, record);
    const [oldestKey] = cachedRecords.keys();
    if (cachedRecords.size > MAX_RECORD_COUNT) cachedRecords.delete(oldestKey);
  }

  /**
   * Resolves with a `getRecord(kind, id)` for `references`, and reads those that are not cached with
   * `getRecords(references)`. The epoch is in the key because a restore can remove a record.
   */
  async function loadDependencies({ orgId, epoch }, references, getRecords) {
    const getCacheKey = ({ kind, id }) => `${orgId}/${epoch}/${getRecordKey(kind, id)}`;
    const records = new Map(
      references.map(getCacheKey).map((key) => [key, cachedRecords.get(key)]),
    );
    const uncachedReferences = references.filter(
      (reference) => !records.get(getCacheKey(reference)),
    );
    for (const record of await getRecords(uncachedReferences)) {
      records.set(getCacheKey(record), record);
      addRecord(getCacheKey(record), record);
    }
    return (kind, id) => records.get(getCacheKey({ kind, id }));
  }

  return { loadDependencies };
}
