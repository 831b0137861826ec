import { ChangeRefusedError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { resolveCommand } from '@dentwright/domain/sync/resolveChange.js';
import { MAX_RECORD_JSON_LENGTH } from '@dentwright/domain/validation/limits.js';
import { listEffectKeys } from '../localStore/RecordCache.js';
import { COMMAND_PREFIX, getEntryKey } from '../localStore/storageKeys.js';

/** Resolves with the views of those records that exist. Call inside `runExclusive`. */
export async function loadViews({ cache }, kind, ids) {
  const keys = ids.map((id) => getEntryKey(kind, id));
  await cache.loadEntries(keys.filter((key) => !cache.isLoaded(key)));
  return keys.map((key) => cache.getView(key)).filter(Boolean);
}

/** Applies a command and queues its write under one key. Call inside `runExclusive`. */
export async function saveCommand(localStore, { changeId, type, payload }) {
  const { actor, cache, changeClock, journal, publisher, storage } = localStore;
  const change = {
    id: changeId,
    type,
    updatedAt: changeClock.issueTimestamp(),
    payload: JSON.parse(JSON.stringify(payload)),
  };
  const getRecords = (kind, ids) => loadViews(localStore, kind, ids);
  const effects = await resolveCommand({ actor, change, getRecords });
  if (effects.length === 0) return;

  const command = {
    sequence: cache.getLastSequence() + 1,
    change,
    effects: effects.map((effect) =>
      cache.getView(getEntryKey(effect.kind, effect.id)) ? effect : { ...effect, isCreation: true },
    ),
  };
  // Android would write a larger value, and then fail to read it at every start.
  if (JSON.stringify(command).length > MAX_RECORD_JSON_LENGTH) {
    throw new ChangeRefusedError(
      'too_large',
      'This would pass the limit of 1.5 MB. Choose fewer vehicles at a time.',
    );
  }
  cache.addCommand(command);
  journal.addKeys([COMMAND_PREFIX + changeId]);
  storage.write(COMMAND_PREFIX + changeId, command);

  const keys = listEffectKeys(command);
  publisher.updateIndexRows(keys);
  publisher.publishChanges({ keys });
  localStore.sync.scheduleAfterChange();
}
