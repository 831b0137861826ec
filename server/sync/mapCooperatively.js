import { setImmediate } from 'node:timers/promises';

const MAX_BUSY_MS = 0.5;

/**
 * Maps `items` one at a time, and yields to the event loop after MAX_BUSY_MS. Another request needs a
 * turn of the loop for each of its queries, so it would otherwise wait for a large batch many times over.
 */
export async function mapCooperatively(items, mapItem) {
  const results = [];
  let yieldTime = performance.now();
  for (const item of items) {
    if (performance.now() - yieldTime > MAX_BUSY_MS) {
      await setImmediate();
      yieldTime = performance.now();
    }
    results.push(await mapItem(item));
  }
  return results;
}
