import { ChangeRefusedError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import {
  clampTimestamp,
  mergeAuthoritativeEffect,
  mergeEdit,
  mergeRestoredCopy,
} from '@dentwright/domain/sync/merge.js';
import { reconcileRestoredCopy } from '@dentwright/domain/sync/reconcileRestoredCopy.js';
import { canSeeRecord, RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { resolveCommand, resolveEdit } from '@dentwright/domain/sync/resolveChange.js';
import { getSealedStamps, getSealEpoch, hasValidSeal } from './recordSeal.js';
import { updateVinDigests } from './updateVinDigests.js';
import { createWorkingSet } from './workingSet.js';

function createRecordTransaction({ db, orgId, appSecret, now, epoch, workingSet }) {
  const getRecords = (kind, ids) => workingSet.getRecords(ids.map((id) => ({ kind, id })));

  async function getRecord(kind, id) {
    const [record] = await getRecords(kind, [id]);
    return record;
  }

  function writeEffect(effect, updatedAt) {
    return workingSet.updateEntry(effect, (entry) =>
      mergeAuthoritativeEffect(entry, effect, updatedAt),
    );
  }

  async function applyEdit(actor, edit) {
    const record = await getRecord(edit.kind, edit.recordId);
    const change = { ...edit, updatedAt: clampTimestamp(edit.updatedAt, now, record) };
    const effects = resolveEdit({ actor, change, record, now });
    for (const effect of effects) {
      await workingSet.updateEntry(effect, (entry) => mergeEdit(entry, effect, change));
    }
    return effects;
  }

  async function applyCommand(actor, command) {
    const change = { ...command, updatedAt: clampTimestamp(command.updatedAt, now) };
    const effects = await resolveCommand({ actor, change, getRecords });
    for (const effect of effects) await writeEffect(effect, change.updatedAt);
    return effects;
  }

  async function applyRestoredCopy(actor, { id, record: copy }) {
    if (RECORD_KINDS[copy.kind].isRestorable === false || getSealEpoch(copy) === epoch) return [];
    if (!hasValidSeal({ appSecret, orgId }, copy) || !canSeeRecord(actor, copy)) {
      throw new ChangeRefusedError(
        'invalid_seal',
        'The restored server could not verify this copy',
      );
    }
    const previous = await getRecord(copy.kind, copy.id);
    await workingSet.updateEntry(copy, (entry) =>
      mergeRestoredCopy(entry, copy, getSealedStamps(copy)),
    );
    if (previous === (await getRecord(copy.kind, copy.id))) return [];

    const change = { id, updatedAt: new Date(now).toISOString() };
    const effects = await reconcileRestoredCopy({ change, previous, copy, getRecords });
    for (const effect of effects) await writeEffect(effect, change.updatedAt);
    return effects;
  }

  return {
    db,
    now,
    getRecord,
    getRecords,
    listRecords: workingSet.listRecordsOfKind,
    getOutcome: workingSet.getOutcome,
    addOutcome: workingSet.addOutcome,
    /** Returns the organization's `{epoch, sequence}`. Once committed, it includes these writes. */
    getSyncState: workingSet.getSyncState,
    /** Once committed, returns `{record, previousRecord, json}` for each record that was written. */
    listWrittenEntries: workingSet.listWrittenEntries,

    /** Applies a change that fits `changeSchema` and returns its effects. A refusal changes nothing. */
    applyChange(actor, change) {
      if (change.type === 'edit') return applyEdit(actor, change);
      if (change.type === 'restore') return applyRestoredCopy(actor, change);
      return applyCommand(actor, change);
    },

    /** Writes a server-authored `{kind, id, patch}` without validation. */
    writePatch: (effect) => writeEffect(effect, new Date(now).toISOString()),
  };
}

/** Runs `operation(transaction, snapshot)`, and writes what it changed. */
export async function runRecordTransaction(
  { db, orgId, appSecret, clock, dependencyCache, snapshot },
  operation,
) {
  const now = clock.now();
  const workingSet = createWorkingSet({ db, orgId, appSecret, dependencyCache, snapshot });
  const { epoch } = snapshot.syncState;
  const transaction = createRecordTransaction({ db, orgId, appSecret, now, epoch, workingSet });
  const result = await operation(transaction, snapshot);
  await updateVinDigests(transaction, workingSet.listChangedEntries(), now);
  await workingSet.writeChanges();
  return result;
}
