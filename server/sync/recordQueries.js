import { isOwner, TEAM_AUDIENCE } from '@dentwright/domain/sync/audience.js';
import { sql } from 'kysely';
import { executePrepared } from '../database/preparedStatements.js';

function toSyncState(row, orgId) {
  if (!row) throw new Error(`Organization ${orgId} does not exist`);
  return { epoch: row.syncEpoch, sequence: Number(row.syncSequence) };
}

async function selectSyncState(db, orgId, lockingClause) {
  const [row] = await executePrepared(
    db,
    sql`SELECT sync_epoch, sync_sequence FROM organizations WHERE id = ${orgId} ${lockingClause}`,
  );
  return toSyncState(row, orgId);
}

export function readSyncState(db, orgId) {
  return selectSyncState(db, orgId, sql``);
}

/** FOR UPDATE would deadlock with the key-share locks that foreign keys take on this row. */
export function lockSyncState(trx, orgId) {
  return selectSyncState(trx, orgId, sql`FOR NO KEY UPDATE`);
}

/**
 * Builds a table named `reference` from `{kind, id}` objects. They are passed as JSON because
 * PostgreSQL plans a prepared statement again whenever it can see the length of an array.
 */
export function buildReferenceTable(references) {
  const json = JSON.stringify(references, ['kind', 'id']);
  return sql`json_to_recordset(${json}) AS reference (kind text, id text)`;
}

/**
 * Selects `columns` of the record that the outer query's `reference` names. With `id =` and no
 * statistics, PostgreSQL finds every index on org_id equally cheap, and may scan the organization for
 * each lookup. Only the primary key gives the order that this query asks for.
 */
export function selectReferencedRecord(orgId, columns) {
  return sql`(
    SELECT ${columns} FROM records
    WHERE org_id = ${orgId} AND kind = reference.kind AND id BETWEEN reference.id AND reference.id
    ORDER BY id LIMIT 1)`;
}

/** Selects one JSON array of `{data, mergeState}`. */
function selectRecordRows(orgId, references) {
  return sql`
    SELECT coalesce(json_agg(found), '[]') AS record_rows FROM ${buildReferenceTable(references)},
    LATERAL ${selectReferencedRecord(orgId, sql`data, merge_state AS "mergeState"`)} AS found`;
}

/** @param {{kind: string, id: string}[]} references */
export async function readRecordRows(db, orgId, references) {
  const [{ recordRows }] = await executePrepared(db, selectRecordRows(orgId, references));
  return recordRows;
}

/** Selects whether a record of `member` was written or revoked after `sequence`. */
function selectHasChanges(member, sequence) {
  const isLater = sql`org_id = ${member.orgId} AND sequence > ${sequence}`;
  const written = unionOverAudiences(
    member,
    (inAudience) =>
      sql`SELECT FROM records WHERE ${isLater} AND ${inAudience} ORDER BY sequence LIMIT 1`,
  );
  return sql`EXISTS (${written} UNION ALL
    SELECT FROM record_revocations WHERE ${isLater} AND audience IN (${TEAM_AUDIENCE}, ${member.userId}))`;
}

/**
 * Reads in one round trip:
 * - `syncState`;
 * - `recordRows`: the records of `references`;
 * - `outcomes`: as `[id, outcome]` pairs, those of the `changeIds` that `member` has sent before;
 * - `hasUnpulledChanges`: whether `member` has anything to pull after `pulledSequence`.
 */
export async function readSnapshot(db, orgId, { references, member, changeIds, pulledSequence }) {
  // LIMIT keeps this a primary key lookup per change even when the statistics are stale.
  const query = sql`
    SELECT sync_epoch, sync_sequence, (${selectRecordRows(orgId, references)}),
      ${selectHasChanges(member, pulledSequence)} AS has_unpulled_changes, (
      SELECT coalesce(json_agg(json_build_array(change.id, found.outcome)), '[]') AS outcomes
      FROM json_array_elements_text(${JSON.stringify(changeIds)}) AS change (id), LATERAL (
        SELECT outcome FROM applied_changes
        WHERE org_id = ${orgId} AND user_id = ${member.userId} AND id = change.id LIMIT 1
      ) AS found)
    FROM organizations WHERE id = ${orgId}`;
  const [row] = await executePrepared(db, query);
  const syncState = toSyncState(row, orgId);
  const { recordRows, outcomes, hasUnpulledChanges } = row;
  return { syncState, references, recordRows, outcomes, hasUnpulledChanges };
}

export function readRecordRowsOfKind(db, orgId, kind) {
  return db
    .selectFrom('records')
    .select(['data', 'mergeState'])
    .where('orgId', '=', orgId)
    .where('kind', '=', kind)
    .execute();
}

/**
 * Combines `buildQuery(audienceCondition)` over the audiences that `member` is in. One subquery per
 * audience keeps each an ordered index scan, however many records the member's colleagues have.
 */
export function unionOverAudiences(member, buildQuery) {
  if (isOwner(member)) return sql`(${buildQuery(sql`TRUE`)})`;
  const queries = [TEAM_AUDIENCE, member.userId].map(
    (audience) => sql`(${buildQuery(sql`audience = ${audience}`)})`,
  );
  return sql.join(queries, sql` UNION ALL `);
}
