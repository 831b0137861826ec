import { listEffectKeys } from '../localStore/RecordCache.js';
import {
  COMMAND_PREFIX,
  getEntryKey,
  RECORD_PREFIX,
  REFUSAL_PREFIX,
} from '../localStore/storageKeys.js';

/** Call while `settledChanges` are still pending. */
function buildEntry(cache, key, serverCopy, settledChanges) {
  const isUnsettled = (pending) => !settledChanges.has(pending);
  const previous = cache.getEntry(key);
  const edits = previous.edits.filter(isUnsettled);
  if (serverCopy) return { serverCopy, edits };

  const isRemoved = serverCopy === null || previous.revokedView;
  if (!isRemoved) return { ...previous, edits };
  // The remaining changes will be refused, and their refusal needs the record as the user saw it.
  const isPending = edits.length > 0 || cache.listCommands(key).some(isUnsettled);
  return isPending
    ? { ...previous, edits, revokedView: cache.getLastKnownView(key) }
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
  // Sorted, so that an interrupted write never leaves an invoice newer than its estimates.
  const keys = [
    ...new Set([...serverCopiesByKey.keys(), ...settledChanges.flatMap(listEffectKeys)]),
  ].sort();

  const settledSet = new Set(settledChanges);
  const entryPairs = keys.map((key) => {
    const entry = buildEntry(cache, key, serverCopiesByKey.get(key), settledSet);
    cache.setEntry(key, entry);
    return [key, entry.serverCopy || entry.edits.length > 0 ? entry : null];
  });
  commands.forEach((command) => cache.removeCommand(command));
  const hasChangedRows = publisher.updateIndexRows(keys);

  journal.addKeys([...keys, ...refusalPairs.map(([key]) => key)]);
  storage.writeMany(refusalPairs);
  storage.writeMany(entryPairs);
  storage.writeMany(commandKeys.map((key) => [key, null]));
  // An open record is about to change again. It stays in the journal, from which a start rebuilds its
  // row, so that further taps rewrite neither the journal nor an index page.
  for (const [kind, index] of Object.entries(indexes)) {
    index.saveRows((id) => publisher.isOpen(getEntryKey(kind, id)));
  }
  const syncedKeys = journal
    .listKeys(RECORD_PREFIX)
    .filter((key) => !cache.isPending(key) && !publisher.isOpen(key));
  journal.removeKeys([...commandKeys, ...syncedKeys]);

  publisher.publishChanges({ keys, includesIndexes: hasChangedRows });
}
