import { markAsRestored } from '@dentwright/domain/sync/merge.js';
import { deriveFields, getRecordKey, RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { mapCooperatively } from './mapCooperatively.js';
import { readRecordRows, readRecordRowsOfKind, writeRecordRows } from './recordQueries.js';
import { createSeal } from './recordSeal.js';

const EMPTY_ENTRY = { record: undefined, mergeState: { stamps: {} } };

/**
 * Holds the records that one locked transaction reads and changes, as `{record, mergeState}` entries,
 * so that a batch of changes costs one read and one write.
 */
export function createWorkingSet({ trx, orgId, appSecret, syncState }) {
  const { epoch } = syncState;
  let { sequence } = syncState;
  const storedEntries = new Map();
  const changedEntries = new Map();

  function addStoredRows(rows) {
    for (const { data: record, mergeState } of rows) {
      const entry = { record, mergeState };
      const isFromBackup = mergeState.epoch !== epoch;
      storedEntries.set(
        getRecordKey(record.kind, record.id),
        isFromBackup ? markAsRestored(entry) : entry,
      );
    }
  }

  async function load(references) {
    const unloaded = new Map();
    for (const reference of references) {
      const key = getRecordKey(reference.kind, reference.id);
      if (!storedEntries.has(key)) unloaded.set(key, reference);
    }
    const rows = await readRecordRows(trx, orgId, [...unloaded.values()]);
    for (const key of unloaded.keys()) storedEntries.set(key, EMPTY_ENTRY);
    addStoredRows(rows);
  }

  /** The record must be loaded. */
  function getEntry(kind, id) {
    const key = getRecordKey(kind, id);
    return changedEntries.get(key) ?? storedEntries.get(key);
  }

  async function updateEntry({ kind, id }, update) {
    await load([{ kind, id }]);
    const entry = getEntry(kind, id);
    const updatedEntry = update(entry);
    if (updatedEntry !== entry) changedEntries.set(getRecordKey(kind, id), updatedEntry);
  }

  async function getRecords(references) {
    await load(references);
    return references.map(({ kind, id }) => getEntry(kind, id).record).filter(Boolean);
  }

  async function listRecordsOfKind(kind) {
    addStoredRows(await readRecordRowsOfKind(trx, orgId, kind));
    const entries = new Map([...storedEntries, ...changedEntries]).values();
    return [...entries].map(({ record }) => record).filter((record) => record?.kind === kind);
  }

  function listChangedEntries() {
    return [...changedEntries].map(([key, entry]) => ({
      ...entry,
      previousRecord: storedEntries.get(key).record,
    }));
  }

  function finalizeEntry(entry) {
    const record = deriveFields(entry.record, (kind, id) => getEntry(kind, id)?.record);
    return {
      ...entry,
      record: { ...record, seal: createSeal({ appSecret, orgId, epoch }, record) },
      mergeState: { ...entry.mergeState, epoch },
    };
  }

  /** Recomputes the derived fields of every changed record, seals it and writes it. */
  async function flush() {
    const entries = listChangedEntries();
    if (entries.length === 0) return;
    await load(
      entries.flatMap(({ record }) => RECORD_KINDS[record.kind].listDependencies?.(record) ?? []),
    );
    await writeRecordRows(trx, orgId, await mapCooperatively(entries, finalizeEntry), sequence);
    sequence += entries.length;
  }

  const getSyncState = () => ({ epoch, sequence });

  return {
    load,
    getRecords,
    listRecordsOfKind,
    updateEntry,
    listChangedEntries,
    flush,
    getSyncState,
  };
}
