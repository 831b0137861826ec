import assert from 'node:assert/strict';
import { parseArgs } from 'node:util';
import { drainOfflineBacklog } from './drainOfflineBacklog.js';

const BACKLOG = { estimateCount: 300, photoCount: 1000 };

const { values } = parseArgs({ options: { seed: { type: 'string', default: '1' } } });
const { outcome, requestCount, droppedCount, waitingMs } = await drainOfflineBacklog({
  ...BACKLOG,
  seed: Number(values.seed),
});

console.log(
  `${droppedCount} of ${requestCount} requests dropped, ${waitingMs / 1000} s spent in backoff`,
);
console.log(
  `On the server: ${outcome.estimateCount} estimates, ${outcome.photoCount} photos in ${outcome.imageFileCount} files`,
);
console.log(`Left on the phone: ${outcome.unsyncedCount}`);
assert.deepEqual(outcome, { ...BACKLOG, imageFileCount: BACKLOG.photoCount, unsyncedCount: 0 });
