import { ChangeRefusedError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { changeSchema } from '@dentwright/domain/sync/changeSchema.js';
import { parseInput } from '@dentwright/domain/sync/parseInput.js';
import { sql } from 'kysely';

/** Bounds how long one request holds its organization's lock and the event loop. */
const CHANGES_PER_TRANSACTION = 100;

/** Lists the record that an edit or a restored copy names. A command names its own when it runs. */
function listNamedRecords(unparsedChange) {
  const { data: change } = changeSchema.safeParse(unparsedChange);
  if (change?.type === 'edit') return [{ kind: change.kind, id: change.recordId }];
  if (change?.type === 'restore') return [{ kind: change.record.kind, id: change.record.id }];
  return [];
}

async function readOutcomes(db, { orgId, userId }, changes) {
  // LIMIT keeps this a primary key lookup per change even when the statistics are stale.
  const { rows } = await sql`
    SELECT change.id, found.outcome
    FROM unnest(${changes.map(({ id }) => id)}::text[]) AS change (id),
    LATERAL (
      SELECT outcome FROM applied_changes
      WHERE org_id = ${orgId} AND user_id = ${userId} AND id = change.id LIMIT 1
    ) AS found`.execute(db);
  return new Map(rows.map(({ id, outcome }) => [id, outcome]));
}

async function writeOutcomes(db, { orgId, userId }, rows) {
  const ids = rows.map(({ id }) => id);
  const outcomes = rows.map(({ outcome }) => JSON.stringify(outcome));
  // json_to_recordset would reject a refusal whose message quotes an unstorable character.
  await sql`
    INSERT INTO applied_changes (org_id, user_id, id, outcome)
    SELECT ${orgId}, ${userId}, id, outcome
    FROM unnest(${ids}::text[], ${outcomes}::json[]) AS change (id, outcome)`.execute(db);
}

async function applyOrRefuse(transaction, member, change) {
  try {
    const effects = await transaction.applyChange(member, parseInput(changeSchema, change));
    if (change.type === 'edit') return { status: 'applied' };
    return { status: 'applied', touched: effects.map(({ kind, id }) => ({ kind, id })) };
  } catch (error) {
    if (!(error instanceof ChangeRefusedError)) throw error;
    return { status: 'refused', code: error.code, message: error.message, fields: error.fields };
  }
}

async function applyBatch(transaction, member, changes, namedRecords) {
  const outcomesById = await readOutcomes(transaction.db, member, changes);
  await transaction.preloadRecords(namedRecords);
  const newRows = [];
  for (const change of changes) {
    if (outcomesById.has(change.id)) continue;
    const outcome = await applyOrRefuse(transaction, member, change);
    outcomesById.set(change.id, outcome);
    newRows.push({ id: change.id, outcome });
  }
  await writeOutcomes(transaction.db, member, newRows);
  return changes.map(({ id }) => ({ id, ...outcomesById.get(id) }));
}

/**
 * Applies a phone's changes in order, each at most once.
 *
 * @returns The result of each change, and a `{kind, id}` for every record that they name or touch.
 */
export async function pushChanges(recordStore, member, changes) {
  const results = [];
  const touchedRecords = [];
  for (let start = 0; start < changes.length; start += CHANGES_PER_TRANSACTION) {
    const batch = changes.slice(start, start + CHANGES_PER_TRANSACTION);
    const namedRecords = batch.flatMap(listNamedRecords);
    const outcomes = await recordStore.transact(member.orgId, (transaction) =>
      applyBatch(transaction, member, batch, namedRecords),
    );
    touchedRecords.push(...namedRecords);
    for (const { touched = [], ...result } of outcomes) {
      results.push(result);
      touchedRecords.push(...touched);
    }
  }
  return { results, touchedRecords };
}
