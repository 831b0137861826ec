import { parentPort, workerData } from 'node:worker_threads';
import { runSeed } from './runSeed.js';
import { startBackend } from './startBackend.js';

const backend = await startBackend();
try {
  for (const seed of workerData.seeds) parentPort.postMessage(await runSeed(backend, seed));
} finally {
  await backend.close();
}
