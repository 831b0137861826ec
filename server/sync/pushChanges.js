import { ChangeRefusedError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { changeSchema } from '@dentwright/domain/sync/changeSchema.js';
import { parseInput } from '@dentwright/domain/sync/parseInput.js';
import { sql } from 'kysely';
import { executePrepared } from '../database/preparedStatements.js';
import { assertStorable } from '../http/rejectUnstorableInput.js';
import { mapCooperatively } from './mapCooperatively.js';

/** Bounds how long one request holds its organization's lock. */
const CHANGES_PER_TRANSACTION = 100;

const APPLIED_EDIT_OUTCOME = { status: 'applied' };

/** Lists the record that an edit or a restored copy names. A command names its own when it runs. */
function listNamedRecords(unparsedChange) {
  const { data: change } = changeSchema.safeParse(unparsedChange);
  if (change?.type === 'edit') return [{ kind: change.kind, id: change.recordId }];
  if (change?.type === 'restore') return [{ kind: change.record.kind, id: change.record.id }];
  return [];
}

/**
 * Returns the stored outcome of each repeated change. In the same round trip it stores the usual
 * outcome for each new one, which `correctOutcomes` replaces before the commit where it was wrong.
 */
async function registerChanges(db, { orgId, userId }, changes) {
  // LIMIT keeps this a primary key lookup per change even when the statistics are stale.
  const query = sql`
    WITH change AS (
      SELECT json_array_elements_text(${JSON.stringify(changes.map(({ id }) => id))}) AS id
    ), inserted AS (
      INSERT INTO applied_changes (org_id, user_id, id, outcome)
      SELECT ${orgId}, ${userId}, id, ${JSON.stringify(APPLIED_EDIT_OUTCOME)} FROM change
      ON CONFLICT DO NOTHING
    )
    SELECT change.id, found.outcome FROM change, LATERAL (
      SELECT outcome FROM applied_changes
      WHERE org_id = ${orgId} AND user_id = ${userId} AND id = change.id LIMIT 1
    ) AS found`;
  const rows = await executePrepared(db, query);
  return new Map(rows.map(({ id, outcome }) => [id, outcome]));
}

async function correctOutcomes(db, { orgId, userId }, rows) {
  if (rows.length === 0) return;
  const ids = rows.map(({ id }) => id);
  const outcomes = rows.map(({ outcome }) => JSON.stringify(outcome));
  // json_to_recordset would reject a refusal whose message quotes an unstorable character.
  await sql`
    INSERT INTO applied_changes (org_id, user_id, id, outcome)
    SELECT ${orgId}, ${userId}, id, outcome
    FROM unnest(${ids}::text[], ${outcomes}::json[]) AS change (id, outcome)
    ON CONFLICT (org_id, user_id, id) DO UPDATE SET outcome = excluded.outcome`.execute(db);
}

async function applyOrRefuse(transaction, member, change) {
  try {
    assertStorable(change.type === 'edit' ? change.patch : change.payload, 'input');
    const effects = await transaction.applyChange(member, parseInput(changeSchema, change));
    if (change.type === 'edit') return APPLIED_EDIT_OUTCOME;
    return { status: 'applied', touched: effects.map(({ kind, id }) => ({ kind, id })) };
  } catch (error) {
    if (!(error instanceof ChangeRefusedError)) throw error;
    return { status: 'refused', code: error.code, message: error.message, fields: error.fields };
  }
}

async function applyBatch(transaction, member, changes, namedRecords) {
  const outcomesById = await registerChanges(transaction.db, member, changes);
  await transaction.preloadRecords(namedRecords);
  const corrections = [];
  await mapCooperatively(changes, async (change) => {
    if (outcomesById.has(change.id)) return;
    const outcome = await applyOrRefuse(transaction, member, change);
    outcomesById.set(change.id, outcome);
    if (outcome !== APPLIED_EDIT_OUTCOME) corrections.push({ id: change.id, outcome });
  });
  await correctOutcomes(transaction.db, member, corrections);
  return changes.map(({ id }) => ({ id, ...outcomesById.get(id) }));
}

/**
 * Applies a phone's changes in order, each at most once. It applies nothing while the organization's
 * locked `{epoch, sequence}` fails `isAcceptedState`.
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
    const namedRecords = batch.flatMap(listNamedRecords);
    const outcomes = await recordStore.transact(member.orgId, (transaction) => {
      lastTransaction = transaction;
      if (!isAcceptedState(transaction.getSyncState())) return null;
      return applyBatch(transaction, member, batch, namedRecords);
    });
    if (!outcomes) break;
    touchedRecords.push(...namedRecords);
    for (const { touched = [], ...result } of outcomes) {
      results.push(result);
      touchedRecords.push(...touched);
    }
  }
  return { results, touchedRecords, syncState: lastTransaction?.getSyncState() };
}
