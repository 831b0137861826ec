import { buildEstimateSearchText } from '@dentwright/domain/estimates/estimateSearch.js';
import { RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { sql } from 'kysely';
import { defineStatement } from '../database/preparedStatements.js';

/** Prices and settings must reach a phone before the estimates that need them. */
const RESIDENT_DOWNLOAD_ORDER = Number.MAX_SAFE_INTEGER;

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
    merge_state: mergeState,
    ...buildListColumns(record),
  };
}

/** The outcome goes as text, since json_to_recordset rejects a refusal that quotes a NUL. */
function toOutcomeRow({ userId, id, outcome }) {
  return { user_id: userId, id, outcome: JSON.stringify(outcome) };
}

const executeWrite = defineStatement(
  ({ orgId, epoch, sequence, nextSequence, rowsJson, recordsJson, outcomesJson }) => sql`
    WITH advanced AS (
      UPDATE organizations SET sync_sequence = ${nextSequence}
      WHERE id = ${orgId} AND sync_epoch = ${epoch} AND sync_sequence = ${sequence}
      RETURNING id AS org_id
    ), input AS (
      SELECT * FROM advanced, ROWS FROM (
        json_to_recordset(${rowsJson}) AS (
          kind text, id text, audience text, previous_audience text, sequence bigint,
          download_order bigint, status text, work_type text, search_text text, merge_state json),
        json_array_elements(${recordsJson}))
    ), written AS (
      INSERT INTO records (org_id, kind, id, audience, sequence, download_order, byte_count,
        status, work_type, search_text, data, merge_state)
      SELECT org_id, kind, id, audience, sequence, download_order, octet_length(value::text),
        status, work_type, search_text, value, merge_state
      FROM input
      ON CONFLICT (org_id, kind, id) DO UPDATE SET
        audience = excluded.audience, sequence = excluded.sequence, byte_count = excluded.byte_count,
        status = excluded.status, work_type = excluded.work_type, search_text = excluded.search_text,
        data = excluded.data, merge_state = excluded.merge_state
    ), revoked AS (
      INSERT INTO record_revocations (org_id, audience, sequence, kind, id)
      SELECT org_id, previous_audience, sequence, kind, id
      FROM input WHERE previous_audience <> audience
    ), decided AS (
      INSERT INTO applied_changes (org_id, user_id, id, outcome)
      SELECT org_id, user_id, id, outcome::json
      FROM advanced, json_to_recordset(${outcomesJson})
        AS change (user_id uuid, id text, outcome text)
    )
    SELECT org_id FROM advanced`,
);

/**
 * Writes `entries` and `outcomes` in one statement, and returns the sync state that follows them. It
 * writes nothing and throws unless the organization is still at `syncState`. The update of its row
 * comes first and locks it until the commit, so sequences commit in order.
 */
export async function writeBatch(db, orgId, { entries, outcomes, syncState }) {
  const { epoch, sequence } = syncState;
  const rows = entries.map((entry, index) => toRecordRow(entry, sequence + index + 1));
  // Outcomes alone also advance it, so that two servers cannot both decide one change.
  const nextSequence = sequence + Math.max(rows.length, 1);
  const [advanced] = await executeWrite(db, {
    orgId,
    epoch,
    sequence,
    nextSequence,
    rowsJson: JSON.stringify(rows),
    recordsJson: `[${entries.map(({ json }) => json).join(',')}]`,
    outcomesJson: JSON.stringify(outcomes.map(toOutcomeRow)),
  });
  if (!advanced) throw new Error(`Organization ${orgId} is no longer at sequence ${sequence}`);
  return { epoch, sequence: nextSequence };
}
