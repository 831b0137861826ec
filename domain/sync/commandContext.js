import { MAX_RECORD_JSON_LENGTH } from '../validation/limits.js';
import { ChangeRefusedError } from './ChangeRefusedError.js';
import { applyEffect, applyPatch } from './patch.js';
import { canSeeRecord, createNotFoundError, getRecordKey, RECORD_KINDS } from './recordKinds.js';

/**
 * The working set of one command. Reads see the command's earlier patches, and nothing leaves the
 * context until `listEffects`, so a command that throws has changed nothing.
 */
export function createCommandContext({ actor, change, getRecords }) {
  const recordsByKey = new Map();
  const effectsByKey = new Map();

  async function findRecords(kind, ids) {
    const unloadedIds = [...new Set(ids)].filter((id) => !recordsByKey.has(getRecordKey(kind, id)));
    if (unloadedIds.length > 0) {
      const loadedRecords = (await getRecords(kind, unloadedIds)).filter(Boolean);
      for (const id of unloadedIds) recordsByKey.set(getRecordKey(kind, id), undefined);
      for (const record of loadedRecords) recordsByKey.set(getRecordKey(kind, record.id), record);
    }
    return ids.map((id) => recordsByKey.get(getRecordKey(kind, id))).filter(Boolean);
  }

  /** Ignores the audience. On a phone, a record outside the actor's audience is missing. */
  async function findRecord(kind, id) {
    const [record] = await findRecords(kind, [id]);
    return record;
  }

  async function getVisibleRecord(kind, id) {
    const record = await findRecord(kind, id);
    if (!record || !canSeeRecord(actor, record)) throw createNotFoundError(kind);
    return record;
  }

  /** An existing record must have been read through this context first. Returns the result. */
  function patchRecord(kind, id, patch) {
    const key = getRecordKey(kind, id);
    const patched = applyEffect(recordsByKey.get(key), { kind, id, patch }, change.updatedAt);
    recordsByKey.set(key, patched);
    effectsByKey.set(key, { kind, id, patch: applyPatch(effectsByKey.get(key)?.patch, patch) });
    return patched;
  }

  function listEffects() {
    for (const [key, { kind }] of effectsByKey) {
      if (JSON.stringify(recordsByKey.get(key)).length > MAX_RECORD_JSON_LENGTH) {
        const { label } = RECORD_KINDS[kind];
        throw new ChangeRefusedError(
          'too_large',
          `This ${label} would pass the limit of 1.5 MB. Split it in two.`,
        );
      }
    }
    return [...effectsByKey.values()];
  }

  return {
    actor,
    changeId: change.id,
    timestamp: change.updatedAt,
    findRecord,
    findRecords,
    getVisibleRecord,
    patchRecord,
    listEffects,
  };
}
