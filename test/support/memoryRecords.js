import { applyEffect } from '@dentwright/domain/sync/patch.js';
import { deriveFields, getRecordKey, RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { resolveCommand, resolveEdit } from '@dentwright/domain/sync/resolveChange.js';
import { buildCommand, buildEdit } from './syncClient.js';

/** Runs the domain's edits and commands on records held in memory, one second apart. */
export function createMemoryRecords({ startTime, initialEffects }) {
  const records = new Map();
  let now = Date.parse(startTime);

  const getRecord = (kind, id) => records.get(getRecordKey(kind, id));
  const listRecords = (kind) => [...records.values()].filter((record) => record.kind === kind);

  /** Newest first, as on a phone. */
  const listIndexRows = (kind) => listRecords(kind).map(RECORD_KINDS[kind].toIndexRow).reverse();

  function advanceClock() {
    now += 1000;
    return new Date(now).toISOString();
  }

  function applyEffects(effects, updatedAt) {
    for (const effect of effects) {
      const record = applyEffect(getRecord(effect.kind, effect.id), effect, updatedAt);
      records.set(getRecordKey(effect.kind, effect.id), deriveFields(record, getRecord));
    }
  }

  /** Returns `id`. */
  function editRecord(actor, kind, id, patch, overrides) {
    const change = buildEdit(id, patch, { kind, updatedAt: advanceClock(), ...overrides });
    applyEffects(resolveEdit({ actor, change, record: getRecord(kind, id) }), change.updatedAt);
    return id;
  }

  /** Returns the change's id, which is also the id of the approval or payment that it records. */
  async function runCommand(actor, type, payload, updatedAt = advanceClock()) {
    const change = buildCommand(type, payload, { updatedAt });
    const getRecords = async (kind, ids) => ids.map((id) => getRecord(kind, id));
    applyEffects(await resolveCommand({ actor, change, getRecords }), updatedAt);
    return change.id;
  }

  applyEffects(initialEffects, advanceClock());
  return { getRecord, listRecords, listIndexRows, editRecord, runCommand };
}
