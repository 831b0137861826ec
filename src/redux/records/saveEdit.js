import { isCollectionName, listPatchPaths } from '@dentwright/domain/sync/patch.js';
import { resolveEdit } from '@dentwright/domain/sync/resolveChange.js';
import { getEntryKey } from '../localStore/storageKeys.js';

/** An item of any other collection has required fields, which a later edit may rely on. */
const isIndependentPath = (path) => !path.includes('/') || path.startsWith('panels/');

/**
 * Leaves out the pending edits that `patch` wholly overwrites, so that twenty taps are one change.
 * An edit stays if a command follows it, or if it was sent: a delayed copy of that request could
 * still arrive, and only the edit's first result makes the server ignore it.
 */
function dropSupersededEdits({ cache, lastSentSequence }, key, patch) {
  const { edits } = cache.getEntry(key);
  if (edits.length === 0) return edits;
  const commandSequences = cache.listCommands(key).map(({ sequence }) => sequence);
  const lastFixedSequence = Math.max(lastSentSequence, ...commandSequences);
  const overwrittenPaths = new Set(listPatchPaths(patch).filter(isIndependentPath));
  const isSuperseded = ({ sequence, effects }) =>
    sequence > lastFixedSequence &&
    listPatchPaths(effects[0].patch).every((path) => overwrittenPaths.has(path));
  return edits.filter((edit) => !isSuperseded(edit));
}

/** Applies an edit to a record that is in memory, and queues its write. Throws ChangeRefusedError. */
function saveEdit(localStore, { changeId, kind, id, patch, create }) {
  const { actor, cache, changeClock, journal, publisher, storage } = localStore;
  const key = getEntryKey(kind, id);
  const record = cache.getView(key);
  const change = {
    id: changeId,
    type: 'edit',
    kind,
    recordId: id,
    updatedAt: changeClock.issueTimestamp(record?.updatedAt),
    ...(create && { create }),
    // As the server will receive it: without undefined values, and detached from the caller's object.
    patch: JSON.parse(JSON.stringify(patch)),
  };
  const [effect] = resolveEdit({ actor, change, record });
  if (!effect || (record && listPatchPaths(effect.patch).length === 0)) return;

  const edit = {
    sequence: cache.getLastSequence() + 1,
    change,
    effects: [record ? effect : { ...effect, isCreation: true }],
  };
  const edits = [...dropSupersededEdits(localStore, key, change.patch), edit];
  const entry = { ...cache.getEntry(key), edits };
  // The write starts first, so that storage works while the record is priced and rendered.
  journal.addKeys([key]);
  storage.write(key, entry);
  cache.setEditedEntry(key, entry);

  if (!publisher.isPublished(key)) publisher.markRecent(key);
  publisher.updateIndexRows([key]);
  // While damage is entered every list is covered. `publishIndexRows` catches up on navigation.
  const isListCovered = publisher.isOpen(key) && Object.keys(patch).some(isCollectionName);
  publisher.publishChanges({ keys: [key], includesIndexes: !isListCovered });
  localStore.sync.scheduleAfterChange();
}

/** Saves synchronously if the record is in memory, and never ahead of an earlier edit of it. */
export async function saveEditInOrder(localStore, edit) {
  const { cache, loadingEdits } = localStore;
  const key = getEntryKey(edit.kind, edit.id);
  const hasEarlierEdit = [...loadingEdits].some(({ id }) => id === edit.id);
  if (!hasEarlierEdit && (edit.create || cache.isLoaded(key))) {
    saveEdit(localStore, edit);
    return;
  }
  loadingEdits.add(edit);
  await localStore.runExclusive(async () => {
    try {
      await cache.loadEntries([key]);
      saveEdit(localStore, edit);
    } finally {
      loadingEdits.delete(edit);
    }
  });
}
