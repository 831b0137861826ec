import { markAsRestored } from '@dentwright/domain/sync/merge.js';
import { deriveFields, getRecordKey, RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { mapCooperatively } from './mapCooperatively.js';
import { readRecordRows, readRecordRowsOfKind } from './recordQueries.js';
import { serializeWithSeal } from './recordSeal.js';
import { writeBatch } from './writeBatch.js';

const EMPTY_ENTRY = { record: undefined, mergeState: { stamps: {} } };

/**
 * Holds the records that one transaction reads and changes, as `{record, mergeState}` entries, and the
 * outcomes of its changes, so that a batch costs one read and one write.
 *
 * @param {object} parameters.snapshot The result of `readSnapshot`, or only its `syncState`.
 */
export function createWorkingSet({ db, orgId, appSecret, dependencyCache, snapshot }) {
  let { syncState } = snapshot;
  const { epoch } = syncState;
  const storedEntries = new Map();
  const changedEntries = new Map();
  const outcomesById = new Map(snapshot.outcomes);
  const newOutcomes = [];
  let writtenEntries = [];
  addStoredRows(snapshot.recordRows ?? [], snapshot.references);

  /** Those of `references` that are not among `rows` do not exist. */
  function addStoredRows(rows, references = []) {
    for (const { kind, id } of references) storedEntries.set(getRecordKey(kind, id), EMPTY_ENTRY);
    for (const { data: record, mergeState } of rows) {
      const entry = { record, mergeState };
      const isFromBackup = mergeState.epoch !== epoch;
      storedEntries.set(
        getRecordKey(record.kind, record.id),
        isFromBackup ? markAsRestored(entry) : entry,
      );
    }
  }

  async function loadEntries(references) {
    const unloaded = new Map();
    for (const reference of references) {
      const key = getRecordKey(reference.kind, reference.id);
      if (!storedEntries.has(key)) unloaded.set(key, reference);
    }
    if (unloaded.size === 0) return;
    addStoredRows(await readRecordRows(db, orgId, [...unloaded.values()]), unloaded.values());
  }

  /** The record must be loaded. */
  function getEntry(kind, id) {
    const key = getRecordKey(kind, id);
    return changedEntries.get(key) ?? storedEntries.get(key);
  }

  async function updateEntry({ kind, id }, update) {
    await loadEntries([{ kind, id }]);
    const entry = getEntry(kind, id);
    const updatedEntry = update(entry);
    if (updatedEntry !== entry) changedEntries.set(getRecordKey(kind, id), updatedEntry);
  }

  async function getRecords(references) {
    await loadEntries(references);
    return references.map(({ kind, id }) => getEntry(kind, id).record).filter(Boolean);
  }

  async function listRecordsOfKind(kind) {
    addStoredRows(await readRecordRowsOfKind(db, orgId, kind));
    const entries = new Map([...storedEntries, ...changedEntries]).values();
    return [...entries].map(({ record }) => record).filter((record) => record?.kind === kind);
  }

  function listChangedEntries() {
    return [...changedEntries].map(([key, entry]) => ({
      ...entry,
      previousRecord: storedEntries.get(key).record,
    }));
  }

  function addOutcome(userId, id, outcome) {
    outcomesById.set(id, outcome);
    newOutcomes.push({ userId, id, outcome });
  }

  function finalizeEntry(entry, getDependency) {
    const record = deriveFields(entry.record, getDependency);
    return {
      ...entry,
      record,
      json: serializeWithSeal({ appSecret, orgId, epoch }, record, entry.mergeState.stamps),
      mergeState: { ...entry.mergeState, epoch },
    };
  }

  /** Recomputes the derived fields of every changed record, seals it and writes it. */
  async function writeChanges() {
    if (changedEntries.size === 0 && newOutcomes.length === 0) return;
    const unsealedEntries = listChangedEntries();
    const getDependency = await dependencyCache.loadDependencies(
      { orgId, epoch },
      unsealedEntries.flatMap(
        ({ record }) => RECORD_KINDS[record.kind].listDependencies?.(record) ?? [],
      ),
      getRecords,
    );
    const entries = await mapCooperatively(unsealedEntries, (entry) =>
      finalizeEntry(entry, getDependency),
    );
    syncState = await writeBatch(db, orgId, { entries, outcomes: newOutcomes, syncState });
    writtenEntries = entries;
  }

  return {
    getRecords,
    listRecordsOfKind,
    updateEntry,
    listChangedEntries,
    writeChanges,
    addOutcome,
    getOutcome: (changeId) => outcomesById.get(changeId),
    getSyncState: () => syncState,
    listWrittenEntries: () => writtenEntries,
  };
}
