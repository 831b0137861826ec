/** Raise this with every change of the stored format, and migrate older stores when they open. */
export const STORE_VERSION = 1;

export const META_KEY = 'meta';
export const COUNTERS_KEY = 'counters';
export const CURSOR_KEY = 'cursor';
export const FLAGS_KEY = 'flags';

export const RECORD_PREFIX = 'record/';
export const COMMAND_PREFIX = 'command/';
export const REFUSAL_PREFIX = 'refusal/';
export const INDEX_PREFIX = 'index/';
export const AREA_PREFIX = 'area/';
/** The DurableKeySet of unsynced work, and of records whose list row may not be stored yet. */
export const JOURNAL_PREFIX = 'journal/';
/** The DurableKeySet of everything under AREA_PREFIX. */
export const AREA_KEYS_PREFIX = 'areaKeys/';

/** One store for each server, organization and user, under a name that is a valid file name. */
export function getStoreName(apiUrl, user) {
  return ['dentwright', apiUrl, user.orgId, user.id].join('-').replace(/[^A-Za-z0-9]+/g, '-');
}

export function getEntryKey(kind, id) {
  return `${RECORD_PREFIX}${kind}/${id}`;
}

export function parseEntryKey(key) {
  const [, kind, id] = key.split('/');
  return { kind, id };
}
