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
 * Defines a frequent query that has one good plan for all values. Kysely compiles it once, and each
 * connection parses and plans it once.
 *
 * @param {(placeholders: object, variant?: string) => object} buildQuery Returns a `sql` template.
 *   It gets a placeholder for each key of `values`, and runs once for each `variant`.
 * @returns {(db: object, values: object, variant?: string) => Promise<object[]>} Gives the rows.
 */
export function defineStatement(buildQuery) {
  const queriesByVariant = new Map();

  function compileQuery(db, values, variant) {
    const placeholders = Object.fromEntries(Object.keys(values).map((key) => [key, Symbol(key)]));
    const query = buildQuery(placeholders, variant).compile(db);
    if (!statementNamesByText.has(query.sql)) {
      statementNamesByText.set(query.sql, `statement_${statementNamesByText.size}`);
    }
    queriesByVariant.set(variant, query);
    return query;
  }

  return async function executeStatement(db, values, variant) {
    const query = queriesByVariant.get(variant) ?? compileQuery(db, values, variant);
    const parameters = query.parameters.map((parameter) =>
      typeof parameter === 'symbol' ? values[parameter.description] : parameter,
    );
    const { rows } = await db.executeQuery({ ...query, parameters });
    return rows;
  };
}
