import { randomUUID } from 'node:crypto';
import { appendFile, mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

function parseEntries(fileContents) {
  // An entry is a flat object, so a line without the closing brace is an interrupted write.
  // Its transaction never committed.
  return fileContents
    .split('\n')
    .filter((line) => line.endsWith('}'))
    .map((line) => JSON.parse(line));
}

export async function markEntryApplied(db, entry) {
  await db.insertInto('appliedLedgerEntries').values({ id: entry.id }).execute();
}

/**
 * An append-only log, outside the database, of the events that restoring a backup must not undo.
 * Entries hold ids, never personal data. Each process appends to a file of its own, because
 * concurrent appends to one file are not atomic on network file systems.
 */
export async function createLedger({ directory, clock }) {
  await mkdir(directory, { recursive: true });
  const filePath = path.join(directory, `${clock.now()}-${randomUUID()}.jsonl`);

  return {
    /** Call last in the transaction `db` of the event: the entry is durable before the commit. */
    async appendEntry(db, event) {
      const entry = { ...event, id: randomUUID(), recordedAtMs: clock.now() };
      await markEntryApplied(db, entry);
      await appendFile(filePath, `\n${JSON.stringify(entry)}`, { flush: true });
    },

    /** Returns the entries of all processes, oldest first. */
    async readEntries() {
      const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.jsonl'));
      const entriesByFile = [];
      for (const fileName of fileNames.sort()) {
        entriesByFile.push(parseEntries(await readFile(path.join(directory, fileName), 'utf8')));
      }
      return entriesByFile.flat().sort((first, second) => first.recordedAtMs - second.recordedAtMs);
    },
  };
}
