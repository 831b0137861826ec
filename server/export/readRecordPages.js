import { sql } from 'kysely';

const PAGE_SIZE = 200;

/**
 * Yields the records of one kind as arrays of JSON text. Each page is a query of its own, so a
 * slow download holds no connection.
 *
 * @param {string} [requiredText] Leaves out the records whose JSON text does not contain it.
 */
export async function* readRecordPages(db, orgId, kind, requiredText = '') {
  let lastId = '';
  while (true) {
    const rows = await db
      .selectFrom('records')
      .select(['id', sql`data::text`.as('json')])
      .where('orgId', '=', orgId)
      .where('kind', '=', kind)
      .where('id', '>', lastId)
      .where(sql`strpos(data::text, ${requiredText}) > 0`)
      .orderBy('id')
      .limit(PAGE_SIZE)
      .execute();
    if (rows.length === 0) return;
    yield rows.map(({ json }) => json);
    lastId = rows.at(-1).id;
  }
}
