import { buildEstimateSearchText } from '@dentwright/domain/estimates/estimateSearch.js';
import { isOwner, TEAM_AUDIENCE } from '@dentwright/domain/sync/audience.js';
import { RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { sql } from 'kysely';
import { executePrepared } from '../database/preparedStatements.js';

/** Prices and settings must reach a phone before the estimates that need them. */
const RESIDENT_DOWNLOAD_ORDER = Number.MAX_SAFE_INTEGER;

async function selectSyncState(db, orgId, lockingClause) {
  const [row] = await executePrepared(
    db,
    sql`SELECT sync_epoch, sync_sequence FROM organizations WHERE id = ${orgId} ${lockingClause}`,
  );
  if (!row) throw new Error(`Organization ${orgId} does not exist`);
  return { epoch: row.syncEpoch, sequence: Number(row.syncSequence) };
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

/** @param {{kind: string, id: string}[]} references */
export async function readRecordRows(db, orgId, references) {
  if (references.length === 0) return [];
  const query = sql`
    SELECT found.* FROM ${buildReferenceTable(references)},
    LATERAL ${selectReferencedRecord(orgId, sql`data, merge_state`)} AS found`;
  return executePrepared(db, query);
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

function buildListColumns(record) {
  if (record.kind !== 'estimate' || record.deletedAt) return {};
  const { status, workType } = record;
  return { status, work_type: workType, search_text: buildEstimateSearchText(record) };
}

function toRecordRow({ record, mergeState, previousRecord }, sequence) {
  const { getAudience, resident } = RECORD_KINDS[record.kind];
  return {
    kind: record.kind,
    id: record.id,
    audience: getAudience(record),
    previous_audience: previousRecord && getAudience(previousRecord),
    sequence,
    download_order: resident ? RESIDENT_DOWNLOAD_ORDER : Date.parse(record.createdAt),
    data: record,
    merge_state: mergeState,
    ...buildListColumns(record),
  };
}

/** Writes `entries` with the sequences that follow `lastSequence`, in one round trip. */
export async function writeRecordRows(trx, orgId, entries, lastSequence) {
  const rows = entries.map((entry, index) => toRecordRow(entry, lastSequence + index + 1));
  const query = sql`
    WITH input AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS (
        kind text, id text, audience text, previous_audience text, sequence bigint,
        download_order bigint, status text, work_type text, search_text text,
        data json, merge_state json)
    ), written AS (
      INSERT INTO records (org_id, kind, id, audience, sequence, download_order, byte_count,
        status, work_type, search_text, data, merge_state)
      SELECT ${orgId}, kind, id, audience, sequence, download_order, octet_length(data::text),
        status, work_type, search_text, data, merge_state
      FROM input
      ON CONFLICT (org_id, kind, id) DO UPDATE SET
        audience = excluded.audience, sequence = excluded.sequence, byte_count = excluded.byte_count,
        status = excluded.status, work_type = excluded.work_type, search_text = excluded.search_text,
        data = excluded.data, merge_state = excluded.merge_state
    ), revoked AS (
      INSERT INTO record_revocations (org_id, audience, sequence, kind, id)
      SELECT ${orgId}, previous_audience, sequence, kind, id
      FROM input WHERE previous_audience <> audience
    )
    UPDATE organizations SET sync_sequence = ${lastSequence + rows.length}
    WHERE id = ${orgId}`;
  await executePrepared(trx, query);
}
