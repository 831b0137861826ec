import { ChangeRefusedError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { changeSchema } from '@dentwright/domain/sync/changeSchema.js';
import { parseInput } from '@dentwright/domain/sync/parseInput.js';
import { z } from 'zod';
import { assertStorable } from '../http/rejectUnstorableInput.js';
import { mapCooperatively } from './mapCooperatively.js';
import { PAGE_BYTE_COUNT } from './pullRecords.js';

/** Bounds how long one request makes the other writers of its organization wait. */
const CHANGES_PER_TRANSACTION = 100;

const INPUT_FIELD_BY_CHANGE_TYPE = { edit: 'patch', restore: 'record' };

const compiledChangeSchema = z.compile(changeSchema);

/** Lists the record that an edit or a restored copy names. A command names its own when it runs. */
function listNamedRecords(change) {
  if (!z.validate(compiledChangeSchema, change)) return [];
  if (change.type === 'edit') return [{ kind: change.kind, id: change.recordId }];
  if (change.type === 'restore') return [{ kind: change.record.kind, id: change.record.id }];
  return [];
}

async function applyOrRefuse(transaction, member, change) {
  try {
    assertStorable(change[INPUT_FIELD_BY_CHANGE_TYPE[change.type] ?? 'payload'], 'input');
    const effects = await transaction.applyChange(member, parseInput(compiledChangeSchema, change));
    if (change.type === 'edit') return { status: 'applied' };
    return { status: 'applied', touched: effects.map(({ kind, id }) => ({ kind, id })) };
  } catch (error) {
    if (!(error instanceof ChangeRefusedError)) throw error;
    return { status: 'refused', code: error.code, message: error.message, fields: error.fields };
  }
}

async function applyOnce(transaction, member, change) {
  const { id } = change;
  if (!transaction.getOutcome(id)) {
    transaction.addOutcome(member.userId, id, await applyOrRefuse(transaction, member, change));
  }
  return { id, ...transaction.getOutcome(id) };
}

/** Resolves with null, and applies nothing, if the sync state fails `isAcceptedState`. */
function pushBatch(recordStore, member, batch, { pulledSequence, isAcceptedState }) {
  const references = batch.flatMap(listNamedRecords);
  const snapshotQuery = {
    references,
    member,
    changeIds: batch.map(({ id }) => id),
    pulledSequence,
  };
  return recordStore.transactOptimistically(
    member.orgId,
    snapshotQuery,
    async (transaction, { syncState, hasUnpulledChanges }) => {
      if (!isAcceptedState(syncState)) return null;
      const outcomes = await mapCooperatively(batch, (change) =>
        applyOnce(transaction, member, change),
      );
      return { transaction, references, outcomes, hasUnpulledChanges };
    },
  );
}

/**
 * Applies a phone's changes in order, each at most once. It stops when the organization's
 * `{epoch, sequence}` fails `isAcceptedState`. Resolves with:
 * - `results`: one for each change that was applied or refused;
 * - `touchedRecords`: a `{kind, id}` for every record that those changes name or touch;
 * - `syncState`: the organization's after them, or null if there were none or it stopped;
 * - `writtenEntries` and `pulledSequence`: if the phone lacks only what it has just written, and
 *   that fits in a page, those entries and the sequence after them, so no query reads them back.
 *   Otherwise no entries and the unchanged sequence, since a later batch may have outdated an entry.
 */
export async function pushChanges(
  recordStore,
  member,
  changes,
  { pulledSequence, isAcceptedState },
) {
  const push = {
    results: [],
    touchedRecords: [],
    syncState: null,
    writtenEntries: [],
    pulledSequence,
  };
  let writtenJsonLength = 0;
  for (let start = 0; start < changes.length; start += CHANGES_PER_TRANSACTION) {
    const batch = changes.slice(start, start + CHANGES_PER_TRANSACTION);
    const options = { pulledSequence: push.pulledSequence, isAcceptedState };
    const pushed = await pushBatch(recordStore, member, batch, options);
    if (!pushed) return { ...push, syncState: null };

    push.syncState = pushed.transaction.getSyncState();
    push.touchedRecords.push(...pushed.references);
    for (const { touched = [], ...result } of pushed.outcomes) {
      push.results.push(result);
      push.touchedRecords.push(...touched);
    }
    const writtenEntries = pushed.transaction.listWrittenEntries();
    for (const { json } of writtenEntries) writtenJsonLength += json.length;
    const isComplete = !pushed.hasUnpulledChanges && writtenJsonLength <= PAGE_BYTE_COUNT;
    push.writtenEntries = isComplete ? [...push.writtenEntries, ...writtenEntries] : [];
    push.pulledSequence = isComplete ? push.syncState.sequence : pulledSequence;
  }
  return push;
}
