import { sql } from 'kysely';

// Without vowels or K, no series spells a word, and none equals API_SERIES or an invoice's letters.
const SERIES_LETTERS = 'BCDFGHJLMNPQRSTVWXZ';
const API_SERIES = 'API';
const API_NUMBER_BASE = 1000;

/** Converts 1, 2, ... 19, 20 to B, C, ... Z, BB. */
export function formatSeries(seriesCount) {
  if (seriesCount === 0) return '';
  const index = seriesCount - 1;
  const prefix = formatSeries(Math.floor(index / SERIES_LETTERS.length));
  return prefix + SERIES_LETTERS[index % SERIES_LETTERS.length];
}

async function incrementCounter(db, orgId, columnName) {
  const row = await db
    .updateTable('organizations')
    .set({ [columnName]: sql`${sql.ref(columnName)} + 1` })
    .where('id', '=', orgId)
    .returning(columnName)
    .executeTakeFirstOrThrow();
  return row[columnName];
}

/** The ledger entry stops a restored server from giving the same series again. */
export function issueNumberSeries({ records, ledger }, orgId) {
  return records.transact(orgId, async ({ db }) => {
    const seriesCount = await incrementCounter(db, orgId, 'seriesCount');
    await ledger.appendEntry(db, { type: 'seriesIssued', orgId, seriesCount });
    return formatSeries(seriesCount);
  });
}

/** Issues the number of an estimate or invoice that a REST request creates. */
export async function issueApiNumber({ ledger }, { db }, orgId) {
  const apiNumberCount = await incrementCounter(db, orgId, 'apiNumberCount');
  await ledger.appendEntry(db, { type: 'apiNumberIssued', orgId, apiNumberCount });
  return `${API_SERIES}-${API_NUMBER_BASE + apiNumberCount}`;
}
