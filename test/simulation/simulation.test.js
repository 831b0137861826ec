import { runSeed } from './runSeed.js';
import { startBackend } from './startBackend.js';

const SEEDS = Array.from({ length: 8 }, (_, index) => index + 1);

let backend;

beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.close());

test.each(SEEDS)('seed %i loses nothing', async (seed) => {
  const { failure } = await runSeed(backend, seed);
  expect(failure).toBeUndefined();
});
