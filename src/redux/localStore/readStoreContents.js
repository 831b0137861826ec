import { RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { DurableKeySet } from './DurableKeySet.js';
import { getIndexRangeKey } from './indexPages.js';
import { HEAD_PAGE_COUNT, PagedIndex } from './PagedIndex.js';
import { listEffectKeys, RecordCache } from './RecordCache.js';
import {
  AREA_KEYS_PREFIX,
  COMMAND_PREFIX,
  COUNTERS_KEY,
  CURSOR_KEY,
  FLAGS_KEY,
  getEntryKey,
  JOURNAL_PREFIX,
  RECORD_PREFIX,
  REFUSAL_PREFIX,
} from './storageKeys.js';

const KINDS = Object.keys(RECORD_KINDS);
const RESIDENT_KINDS = KINDS.filter((kind) => RECORD_KINDS[kind].resident);

export const INITIAL_CURSOR = Object.freeze({
  position: null,
  lastSyncAt: null,
  clockOffsetMs: 0,
  /** `{storedCount, totalCount}` while the first download is incomplete. */
  download: null,
  /** The last key offered to a restored server, while further keys remain. */
  lastRestoredKey: null,
});

async function readIndexHeads(storage) {
  const ranges = await storage.readMany(KINDS.map(getIndexRangeKey));
  const indexes = Object.fromEntries(
    KINDS.map((kind, index) => [kind, new PagedIndex({ storage, kind, range: ranges[index] })]),
  );
  await Promise.all([
    indexes.estimate.loadPages(HEAD_PAGE_COUNT),
    ...RESIDENT_KINDS.map((kind) => indexes[kind].loadPages(Infinity)),
  ]);
  return indexes;
}

/** A journal key without a value means that the app was killed between the two writes. */
async function readJournaledValues(storage, journal, prefix) {
  const keys = journal.listKeys(prefix);
  const values = await storage.readMany(keys);
  journal.removeKeys(keys.filter((_, index) => !values[index]));
  return values.filter(Boolean);
}

/**
 * Reads what the first screen needs: unsynced work, resident records and the newest list rows. The
 * amount does not depend on the number of synced estimates.
 */
export async function readStoreContents(storage) {
  const [[cursor, counters, flags], journal, areaKeys, indexes] = await Promise.all([
    storage.readMany([CURSOR_KEY, COUNTERS_KEY, FLAGS_KEY]),
    DurableKeySet.load(storage, JOURNAL_PREFIX),
    DurableKeySet.load(storage, AREA_KEYS_PREFIX),
    readIndexHeads(storage),
  ]);
  const commands = await readJournaledValues(storage, journal, COMMAND_PREFIX);
  const refusals = await readJournaledValues(storage, journal, REFUSAL_PREFIX);

  const loadedKeys = [
    ...RESIDENT_KINDS.flatMap((kind) =>
      indexes[kind].listRows().map(({ id }) => getEntryKey(kind, id)),
    ),
    ...journal.listKeys(RECORD_PREFIX),
    ...commands.flatMap(listEffectKeys),
  ];
  const cache = new RecordCache(storage);
  await cache.loadEntries(loadedKeys);
  commands.forEach((command) => cache.addCommand(command));

  return {
    cursor: cursor ?? INITIAL_CURSOR,
    counters: counters ?? {},
    flags: flags ?? {},
    journal,
    areaKeys,
    indexes,
    cache,
    refusals,
    loadedKeys,
  };
}
