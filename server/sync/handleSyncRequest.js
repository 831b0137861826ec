import { getRecordKey } from '@dentwright/domain/sync/recordKinds.js';
import { ApiError } from '../errors/ApiError.js';
import { encodeCursor } from '../http/cursor.js';
import { assertResponseFits } from './assertResponseFits.js';
import {
  pullChangedRecords,
  pullDownloadPage,
  pullNamedRecords,
  toPulledRows,
} from './pullRecords.js';
import { pushChanges } from './pushChanges.js';
import { readSyncState } from './recordQueries.js';

function indexByRecordKey(references) {
  return new Map(
    references.map((reference) => [getRecordKey(reference.kind, reference.id), reference]),
  );
}

async function pullPage(db, member, { position, push, syncState, now }) {
  if (!position || position.downloadedThrough) {
    return pullDownloadPage(db, member, position ?? syncState, {
      latestSequence: syncState.sequence,
      now,
    });
  }
  const pulledPosition = { ...position, sequence: push.pulledSequence };
  const page = await pullChangedRecords(db, member, pulledPosition, syncState.sequence);
  return { ...page, rows: [...toPulledRows(member, push.writtenEntries), ...page.rows] };
}

/** Records are joined as their stored text, which spares parsing and serializing every one. */
function serializeResponse({ rows, position, ...fields }, now) {
  const serverTime = new Date(now).toISOString();
  const envelope = JSON.stringify({
    ...fields,
    removed: rows.filter(({ json }) => !json).map(({ kind, id }) => ({ kind, id })),
    position: position && encodeCursor(position),
    serverTime,
  });
  const records = rows.map(({ json }) => json).filter(Boolean);
  return `{"records":[${records.join(',')}],${envelope.slice(1)}`;
}

/** Applies a phone's changes, and returns the JSON text of their results and the next page. */
export async function handleSyncRequest({ db, records, clock }, member, { position, changes }) {
  const hasOtherEpoch = ({ epoch }) => Boolean(position) && position.epoch !== epoch;
  const isBehindPhone = ({ sequence }) => Boolean(position) && position.sequence > sequence;
  const isAcceptedState = (state) => !hasOtherEpoch(state) && !isBehindPhone(state);

  const push = await pushChanges(records, member, changes, {
    pulledSequence: position?.sequence ?? 0,
    isAcceptedState,
  });
  const syncState = push.syncState ?? (await readSyncState(db, member.orgId));
  if (hasOtherEpoch(syncState)) {
    return serializeResponse(
      { results: [], rows: [], position: null, hasMore: true, reset: true },
      clock.now(),
    );
  }
  if (isBehindPhone(syncState)) {
    throw new ApiError(503, 'restore_unfinished', 'The server is being restored. Try again later.');
  }

  const { results, touchedRecords } = push;
  const page = await pullPage(db, member, { position, push, syncState, now: clock.now() });

  // The phone drops a change when it gets its result, so the same response must hold its records.
  const rowsByKey = indexByRecordKey(page.rows);
  const missingRecords = [...indexByRecordKey(touchedRecords)]
    .filter(([key]) => !rowsByKey.has(key))
    .map(([, reference]) => reference);
  await assertResponseFits(db, member.orgId, {
    references: missingRecords,
    changeCount: changes.length,
  });
  const rows = [...rowsByKey.values(), ...(await pullNamedRecords(db, member, missingRecords))];
  return serializeResponse({ ...page, results, rows }, clock.now());
}
