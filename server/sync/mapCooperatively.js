import { setImmediate } from 'node:timers/promises';

/**
 * Maps `items` one at a time, and yields to the event loop between them. Another request needs a turn
 * of the loop for each of its queries, so it would otherwise wait for a large batch many times over.
 */
export async function mapCooperatively(items, mapItem) {
  const results = [];
  for (const item of items) {
    if (results.length > 0) await setImmediate();
    results.push(await mapItem(item));
  }
  return results;
}
