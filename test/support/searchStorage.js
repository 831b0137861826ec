import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';

/** Returns every table's rows as text, keyed by table name. */
async function dumpTables(db) {
  const contents = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`
      SELECT stored::text AS text FROM ${sql.table(name)} AS stored ORDER BY 1
    `.execute(db);
    contents[name] = rows.map(({ text }) => text);
  }
  return contents;
}

/** Returns the names of the tables in which any column holds `text`, as text or as bytes. */
export async function searchTables(db, text) {
  const contents = await dumpTables(db);
  // PostgreSQL prints a bytea column in hexadecimal.
  const hexText = Buffer.from(text).toString('hex');
  const hasText = (row) => row.includes(text) || row.includes(hexText);
  return Object.keys(contents).filter((name) => contents[name].some(hasText));
}

/** Returns the paths under `directory` whose name or contents hold `text`. */
export async function searchDirectory(directory, text) {
  const matches = [];
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    const entryPath = path.join(entry.parentPath, entry.name);
    const contents = entry.isFile() ? await readFile(entryPath) : '';
    if (entryPath.includes(text) || contents.includes(text)) matches.push(entryPath);
  }
  return matches;
}
