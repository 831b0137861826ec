import { drainOfflineBacklog } from '../../../dev/offlineBacklog/drainOfflineBacklog.js';

test('work done offline drains by itself over a connection that drops 20% of requests', async () => {
  const backlog = { estimateCount: 9, photoCount: 30 };
  const { outcome, droppedCount } = await drainOfflineBacklog({ ...backlog, seed: 1 });
  expect(droppedCount).toBeGreaterThan(0);
  expect(outcome).toEqual({ ...backlog, imageFileCount: 30, unsyncedCount: 0 });
});
