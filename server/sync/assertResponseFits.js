import { sql } from 'kysely';
import { ApiError } from '../errors/ApiError.js';
import {
  buildReferenceTable,
  selectReferencedRecord,
  serializeReferences,
} from './recordQueries.js';

const MAX_NAMED_RECORD_MEGABYTES = 8;

/**
 * A response must hold every record that its changes touch, and small changes can touch large records.
 * This throws a 413 before those of `references` are read, if they are too large together. The changes
 * stay applied, as after a lost reply, so the client gets their results by repeating fewer at a time.
 */
export async function assertResponseFits(db, orgId, { references, changeCount }) {
  if (references.length === 0 || changeCount === 1) return;
  const { rows } = await sql`
    SELECT sum(${selectReferencedRecord(orgId, sql`byte_count`)}) AS byte_count
    FROM ${buildReferenceTable(serializeReferences(references))}`.execute(db);
  if (Number(rows[0].byteCount) <= MAX_NAMED_RECORD_MEGABYTES * 1_000_000) return;
  throw new ApiError(
    413,
    'too_large',
    `The records of these changes are over the limit of ${MAX_NAMED_RECORD_MEGABYTES} MB. Send fewer changes at a time.`,
  );
}
