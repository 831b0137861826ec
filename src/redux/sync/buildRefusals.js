import { listEffectKeys } from '../localStore/RecordCache.js';
import { getEntryKey, parseEntryKey } from '../localStore/storageKeys.js';
import { summarizeRecord } from './summarizeRecord.js';

/** The change types that carry work on an estimate, which a new draft can take over. */
const COPYABLE_TYPES = ['edit', 'restore', 'approveEstimate', 'issueInvoice'];

/** All refused edits of one record form one group, since they share one cause. */
function groupRefusedChanges(batch, results) {
  const refusedResults = results.filter(({ status }) => status === 'refused');
  const groups = new Map();
  for (const result of refusedResults) {
    const change = batch.changes.find(({ id }) => id === result.id);
    const keys =
      change.type === 'restore'
        ? [getEntryKey(change.record.kind, change.record.id)]
        : listEffectKeys(batch.pendingChanges.find((pending) => pending.change === change));
    const groupKey = change.type === 'edit' ? keys[0] : change.id;
    if (!groups.has(groupKey)) groups.set(groupKey, { result, keys, changes: [] });
    groups.get(groupKey).changes.push(change);
  }
  return [...groups.values()];
}

/**
 * Describes the refused changes of a response, with the estimates as the user last saw them. Call
 * it while the changes are still pending.
 */
export function buildRefusals(cache, batch, { results, removed, serverTime }) {
  return groupRefusedChanges(batch, results).map(({ result, keys, changes }) => {
    const [{ type }] = changes;
    const subjectKey = keys.find((key) => parseEntryKey(key).kind === 'invoice') ?? keys[0];
    const subject = cache.getLastKnownView(subjectKey) ?? changes[0].record;
    const records = type === 'restore' ? [subject] : keys.map((key) => cache.getLastKnownView(key));
    const estimates = records
      .filter((record) => record?.kind === 'estimate' && COPYABLE_TYPES.includes(type))
      // The cars of a refused invoice that are still on this phone need no copy.
      .filter(({ id }, _, all) => all.length === 1 || removed.some((other) => other.id === id))
      .map(({ approvals, billings, history, seal, ...estimate }) => estimate);
    return {
      id: result.id,
      type,
      code: result.code,
      message: result.message,
      refusedAt: serverTime,
      subject: { ...parseEntryKey(subjectKey), summary: summarizeRecord(subject) },
      changes,
      estimates,
    };
  });
}
