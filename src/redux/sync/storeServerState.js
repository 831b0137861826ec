import { listEffectKeys } from '../localStore/RecordCache.js';
import { COMMAND_PREFIX, RECORD_PREFIX, REFUSAL_PREFIX } from '../localStore/storageKeys.js';

/** A revoked record keeps its last copy while changes are pending, for the sake of their refusal. */
function buildEntry(cache, key, serverCopy, settledChanges) {
  const previous = cache.getEntry(key);
  const edits = previous.edits.filter((edit) => !settledChanges.has(edit));
  if (serverCopy) return { serverCopy, edits };

  const isRemoved = serverCopy === null || previous.isRevoked;
  if (!isRemoved) return { ...previous, edits };
  const isPending = edits.length > 0 || cache.listCommands(key).length > 0;
  return isPending && previous.serverCopy
    ? { ...previous, edits, isRevoked: true }
    : { serverCopy: null, edits };
}

/**
 * Replaces server copies and drops settled changes, in memory at once, and queues the writes in an
 * order that survives an app kill between any two. Call inside `runExclusive`, with indexes loaded.
 *
 * @param {Map<string, object | null>} parameters.serverCopiesByKey Null removes the record.
 * @param {object[]} [parameters.settledChanges] Pending changes that the server has answered.
 */
export function storeServerState(
  { cache, indexes, journal, publisher, storage },
  { serverCopiesByKey, settledChanges = [], refusals = [] },
) {
  const commands = settledChanges.filter(({ change }) => change.type !== 'edit');
  const commandKeys = commands.map(({ change }) => COMMAND_PREFIX + change.id);
  const refusalPairs = refusals.map((refusal) => [REFUSAL_PREFIX + refusal.id, refusal]);
  const keys = [
    ...new Set([...serverCopiesByKey.keys(), ...settledChanges.flatMap(listEffectKeys)]),
  ];

  commands.forEach((command) => cache.removeCommand(command));
  const settledSet = new Set(settledChanges);
  const entryPairs = keys.map((key) => {
    const entry = buildEntry(cache, key, serverCopiesByKey.get(key), settledSet);
    cache.setEntry(key, entry);
    return [key, entry.serverCopy || entry.edits.length > 0 ? entry : null];
  });
  const hasChangedRows = publisher.updateIndexRows(keys);

  journal.addKeys([...keys, ...refusalPairs.map(([key]) => key)]);
  storage.writeMany(refusalPairs);
  storage.writeMany(entryPairs);
  storage.writeMany(commandKeys.map((key) => [key, null]));
  Object.values(indexes).forEach((index) => index.saveRows());
  const syncedKeys = journal.listKeys(RECORD_PREFIX).filter((key) => !cache.isPending(key));
  journal.removeKeys([...commandKeys, ...syncedKeys]);

  publisher.publishRecords(keys);
  if (hasChangedRows) publisher.publishIndexes();
  if (settledChanges.length > 0) publisher.publishPendingKeys();
}
