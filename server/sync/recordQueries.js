import { isOwner, TEAM_AUDIENCE } from '@dentwright/domain/sync/audience.js';
import { sql } from 'kysely';
import { defineStatement } from '../database/preparedStatements.js';

function toSyncState(row, orgId) {
  if (!row) throw new Error(`Organization ${orgId} does not exist`);
  return { epoch: row.syncEpoch, sequence: Number(row.syncSequence) };
}

const querySyncState = defineStatement(
  ({ orgId }, lockingClause) => sql`
    SELECT sync_epoch, sync_sequence FROM organizations WHERE id = ${orgId} ${sql.raw(lockingClause)}`,
);

async function selectSyncState(db, orgId, lockingClause) {
  const [row] = await querySyncState(db, { orgId }, lockingClause);
  return toSyncState(row, orgId);
}

export function readSyncState(db, orgId) {
  return selectSyncState(db, orgId, '');
}

/** FOR UPDATE would deadlock with the key-share locks that foreign keys take on this row. */
export function lockSyncState(trx, orgId) {
  return selectSyncState(trx, orgId, 'FOR NO KEY UPDATE');
}

/**
 * `{kind, id}` objects are passed as JSON, because PostgreSQL plans a prepared statement again
 * whenever it can see the length of an array.
 */
export const serializeReferences = (references) => JSON.stringify(references, ['kind', 'id']);

/** Builds a table named `reference`. */
export function buildReferenceTable(referencesJson) {
  return sql`json_to_recordset(${referencesJson}) AS reference (kind text, id text)`;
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
function selectRecordRows({ orgId, referencesJson }) {
  return sql`
    SELECT coalesce(json_agg(found), '[]') AS record_rows FROM ${buildReferenceTable(referencesJson)},
    LATERAL ${selectReferencedRecord(orgId, sql`data, merge_state AS "mergeState"`)} AS found`;
}

const queryRecordRows = defineStatement(selectRecordRows);

/** @param {{kind: string, id: string}[]} references */
export async function readRecordRows(db, orgId, references) {
  const referencesJson = serializeReferences(references);
  const [{ recordRows }] = await queryRecordRows(db, { orgId, referencesJson });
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

// LIMIT keeps this a primary key lookup per change even when the statistics are stale.
const querySnapshot = defineStatement(
  ({ orgId, userId, referencesJson, changeIdsJson, pulledSequence }, role) => sql`
    SELECT sync_epoch, sync_sequence, (${selectRecordRows({ orgId, referencesJson })}),
      ${selectHasChanges({ orgId, userId, role }, pulledSequence)} AS has_unpulled_changes, (
      SELECT coalesce(json_agg(json_build_array(change.id, found.outcome)), '[]') AS outcomes
      FROM json_array_elements_text(${changeIdsJson}) AS change (id), LATERAL (
        SELECT outcome FROM applied_changes
        WHERE org_id = ${orgId} AND user_id = ${userId} AND id = change.id LIMIT 1
      ) AS found)
    FROM organizations WHERE id = ${orgId}`,
);

/**
 * Reads in one round trip:
 * - `syncState`;
 * - `recordRows`: the records of `references`;
 * - `outcomes`: as `[id, outcome]` pairs, those of the `changeIds` that `member` has sent before;
 * - `hasUnpulledChanges`: whether `member` has anything to pull after `pulledSequence`.
 */
export async function readSnapshot(db, orgId, { references, member, changeIds, pulledSequence }) {
  const values = {
    orgId,
    userId: member.userId,
    referencesJson: serializeReferences(references),
    changeIdsJson: JSON.stringify(changeIds),
    pulledSequence,
  };
  const [row] = await querySnapshot(db, values, member.role);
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
