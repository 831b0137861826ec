import pg from 'pg';

const statementNamesByText = new Map();

/** Kysely cannot name a statement, and pg prepares only named ones, so this client adds the name. */
export class PreparingClient extends pg.Client {
  query(text, ...rest) {
    const name = statementNamesByText.get(text);
    return super.query(name ? { name, text } : text, ...rest);
  }
}

/**
 * Executes a `sql` template that each connection then parses and plans only once, and returns its
 * rows. Use it for a frequent query that has few different texts and one good plan for all values.
 */
export async function executePrepared(db, query) {
  const compiledQuery = query.compile(db);
  if (!statementNamesByText.has(compiledQuery.sql)) {
    statementNamesByText.set(compiledQuery.sql, `statement_${statementNamesByText.size}`);
  }
  const { rows } = await db.executeQuery(compiledQuery);
  return rows;
}
