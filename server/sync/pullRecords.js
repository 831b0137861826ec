import { isOwner, TEAM_AUDIENCE } from '@dentwright/domain/sync/audience.js';
import { canSeeRecord } from '@dentwright/domain/sync/recordKinds.js';
import { DUPLICATE_VIN_WINDOW_MS } from '@dentwright/domain/vinDigests/vinDigests.js';
import { sql } from 'kysely';
import { defineStatement } from '../database/preparedStatements.js';
import {
  buildReferenceTable,
  selectReferencedRecord,
  serializeReferences,
  unionOverAudiences,
} from './recordQueries.js';

// Every query here gives rows of `{kind, id, json}`, where null `json` means "drop this record".

/** A small first page makes the list usable at once. */
const FIRST_PAGE_RECORD_COUNT = 200;
const PAGE_RECORD_COUNT = 2_000;
export const PAGE_BYTE_COUNT = 4_000_000;

function buildVisibilityCondition(member) {
  if (isOwner(member)) return sql`TRUE`;
  return sql`records.audience IN (${TEAM_AUDIENCE}, ${member.userId})`;
}

/** Selects the text of the record that the outer query's `reference` names, if `member` may see it. */
function selectVisibleData(member) {
  return selectReferencedRecord(
    member.orgId,
    sql`CASE WHEN ${buildVisibilityCondition(member)} THEN data END`,
  );
}

/** Selects candidates in `order` until the page is full by count or by bytes. */
function buildPageQuery(candidates, order, recordCount) {
  return sql`
    SELECT kind, id, sequence, download_order, data::text AS json, page_byte_count FROM (
      SELECT *, sum(byte_count) OVER (ORDER BY ${order}) AS page_byte_count
      FROM (SELECT * FROM (${candidates}) AS candidates ORDER BY ${order} LIMIT ${recordCount}) AS limited
    ) AS page
    WHERE page_byte_count - byte_count < ${PAGE_BYTE_COUNT}
    ORDER BY ${order}`;
}

function describePage(rows, recordCount) {
  const lastRow = rows.at(-1);
  const isFull = rows.length === recordCount || Number(lastRow?.pageByteCount) >= PAGE_BYTE_COUNT;
  return { lastRow, isFull };
}

const queryChangedRecords = defineStatement(
  ({ orgId, userId, pulledSequence, latestSequence }, role) => {
    const member = { orgId, userId, role };
    const inRange = sql`org_id = ${orgId}
    AND sequence > ${pulledSequence} AND sequence <= ${latestSequence}`;
    const changed = unionOverAudiences(
      member,
      (inAudience) => sql`
      SELECT kind, id, sequence, download_order, byte_count, data FROM records
      WHERE ${inRange} AND ${inAudience} ORDER BY sequence LIMIT ${PAGE_RECORD_COUNT}`,
    );
    // A record that has come back since it was revoked is sent as it is now.
    const revoked = sql`
    SELECT kind, id, sequence, 0, 0, ${selectVisibleData(member)} FROM record_revocations AS reference
    WHERE ${inRange} AND audience IN (${TEAM_AUDIENCE}, ${member.userId})`;
    const candidates = isOwner(member) ? changed : sql`${changed} UNION ALL ${revoked}`;
    return buildPageQuery(candidates, sql`sequence`, PAGE_RECORD_COUNT);
  },
);

/** Reads what changed after `position.sequence`, up to the organization's `latestSequence`. */
export async function pullChangedRecords(db, { orgId, userId, role }, position, latestSequence) {
  if (position.sequence === latestSequence) return { rows: [], position, hasMore: false };
  const values = { orgId, userId, pulledSequence: position.sequence, latestSequence };
  const rows = await queryChangedRecords(db, values, role);
  const { lastRow, isFull } = describePage(rows, PAGE_RECORD_COUNT);
  const sequence = isFull ? Number(lastRow.sequence) : latestSequence;
  return { rows, position: { ...position, sequence }, hasMore: isFull };
}

function buildDownloadCondition(member, now) {
  return sql`org_id = ${member.orgId}
    AND (kind <> 'vinDigest' OR download_order >= ${now - DUPLICATE_VIN_WINDOW_MS})`;
}

async function countDownloadRecords(db, member, now) {
  const { rows } = await sql`
    SELECT count(*)::integer AS count FROM records
    WHERE ${buildDownloadCondition(member, now)} AND ${buildVisibilityCondition(member)}`.execute(
    db,
  );
  return rows[0].count;
}

/**
 * Reads the page of a first download that follows `position.downloadedThrough`, newest first.
 * `position.sequence` stays as it was before page one, so that the next pull finds what has changed
 * during the download.
 */
export async function pullDownloadPage(db, member, position, { latestSequence, now }) {
  const { downloadedThrough, ...resumePosition } = position;
  const order = sql`download_order DESC, kind DESC, id DESC`;
  const recordCount = downloadedThrough ? PAGE_RECORD_COUNT : FIRST_PAGE_RECORD_COUNT;
  const isAfterCursor = downloadedThrough
    ? sql`(download_order, kind, id) < (${sql.join(downloadedThrough)})`
    : sql`TRUE`;
  const candidates = unionOverAudiences(
    member,
    (inAudience) => sql`
      SELECT kind, id, sequence, download_order, byte_count, data FROM records
      WHERE ${buildDownloadCondition(member, now)} AND ${inAudience} AND ${isAfterCursor}
      ORDER BY ${order} LIMIT ${recordCount}`,
  );

  const { rows } = await buildPageQuery(candidates, order, recordCount).execute(db);
  const { lastRow, isFull } = describePage(rows, recordCount);
  const page = isFull
    ? {
        rows,
        position: {
          ...resumePosition,
          downloadedThrough: [Number(lastRow.downloadOrder), lastRow.kind, lastRow.id],
        },
        hasMore: true,
      }
    : { rows, position: resumePosition, hasMore: resumePosition.sequence < latestSequence };
  if (downloadedThrough) return page;
  return {
    ...page,
    downloadTotal: isFull ? await countDownloadRecords(db, member, now) : rows.length,
  };
}

/** Returns the rows that a pull would read for the `entries` that a transaction has written. */
export function toPulledRows(member, entries) {
  const isVisible = (record) => Boolean(record) && canSeeRecord(member, record);
  return entries
    .filter(({ record, previousRecord }) => isVisible(record) || isVisible(previousRecord))
    .map(({ record, json }) => ({
      kind: record.kind,
      id: record.id,
      json: isVisible(record) ? json : null,
    }));
}

/** Reads the current state of each `{kind, id}` in `references`. */
export async function pullNamedRecords(db, member, references) {
  if (references.length === 0) return [];
  const { rows } = await sql`
    SELECT kind, id, ${selectVisibleData(member)}::text AS json
    FROM ${buildReferenceTable(serializeReferences(references))}`.execute(db);
  return rows;
}
