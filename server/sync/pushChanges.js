import { ChangeRefusedError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { changeSchema } from '@dentwright/domain/sync/changeSchema.js';
import { parseInput } from '@dentwright/domain/sync/parseInput.js';
import { assertStorable } from '../http/rejectUnstorableInput.js';
import { mapCooperatively } from './mapCooperatively.js';

/** Bounds how long one request makes the other writers of its organization wait. */
const CHANGES_PER_TRANSACTION = 100;

/** Lists the record that an edit or a restored copy names. A command names its own when it runs. */
function listNamedRecords(unparsedChange) {
  const { data: change } = changeSchema.safeParse(unparsedChange);
  if (change?.type === 'edit') return [{ kind: change.kind, id: change.recordId }];
  if (change?.type === 'restore') return [{ kind: change.record.kind, id: change.record.id }];
  return [];
}

async function applyOrRefuse(transaction, member, change) {
  try {
    assertStorable(change.type === 'edit' ? change.patch : change.payload, 'input');
    const effects = await transaction.applyChange(member, parseInput(changeSchema, change));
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

/**
 * Applies a phone's changes in order, each at most once. It applies nothing while the organization's
 * `{epoch, sequence}` fails `isAcceptedState`.
 *
 * @returns The result of each change, a `{kind, id}` for every record that they name or touch, and
 *   the organization's `syncState` after them, which is missing if there are no changes.
 */
export async function pushChanges(recordStore, member, changes, isAcceptedState) {
  const results = [];
  const touchedRecords = [];
  let lastTransaction = null;
  for (let start = 0; start < changes.length; start += CHANGES_PER_TRANSACTION) {
    const batch = changes.slice(start, start + CHANGES_PER_TRANSACTION);
    const references = batch.flatMap(listNamedRecords);
    const snapshotQuery = {
      references,
      userId: member.userId,
      changeIds: batch.map(({ id }) => id),
    };
    const outcomes = await recordStore.transactOptimistically(
      member.orgId,
      snapshotQuery,
      (transaction) => {
        lastTransaction = transaction;
        if (!isAcceptedState(transaction.getSyncState())) return null;
        return mapCooperatively(batch, (change) => applyOnce(transaction, member, change));
      },
    );
    if (!outcomes) break;
    touchedRecords.push(...references);
    for (const { touched = [], ...result } of outcomes) {
      results.push(result);
      touchedRecords.push(...touched);
    }
  }
  return { results, touchedRecords, syncState: lastTransaction?.getSyncState() };
}
