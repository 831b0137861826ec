import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { Worker } from 'node:worker_threads';
import { z } from 'zod';

const USAGE = 'Usage: npm run simulate -- SEED_COUNT [--first SEED] [--workers COUNT]';
const SEEDS_PER_PROGRESS_LINE = 100;

const countSchema = z.coerce.number().int().min(1);
const optionsSchema = z.object({
  seedCount: countSchema,
  first: countSchema.default(1),
  workers: countSchema.default(2),
});

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { first: { type: 'string' }, workers: { type: 'string' } },
  });
  const { data } = optionsSchema.safeParse({ ...values, seedCount: positionals[0] });
  if (data) return data;
  console.error(USAGE);
  process.exit(2);
}

const { seedCount, first, workers } = parseOptions();
const seeds = Array.from({ length: seedCount }, (_, index) => first + index);
const seedsPerWorker = Math.ceil(seedCount / workers);
const totals = {};
const failedSeeds = [];
let finishedCount = 0;

function reportResult({ seed, counts, failure, trace }) {
  for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  if (failure) {
    failedSeeds.push(seed);
    if (seedCount === 1) console.log(trace.join('\n'));
    console.log(
      `Seed ${seed} failed: ${failure}\nReplay it: npm run simulate -- 1 --first ${seed}`,
    );
  }
  finishedCount += 1;
  if (finishedCount % SEEDS_PER_PROGRESS_LINE === 0)
    console.log(`${finishedCount} of ${seedCount}`);
}

const exits = [];
for (let start = 0; start < seedCount; start += seedsPerWorker) {
  const workerData = { seeds: seeds.slice(start, start + seedsPerWorker) };
  const worker = new Worker(new URL('./worker.js', import.meta.url), { workerData });
  exits.push(once(worker.on('message', reportResult), 'exit'));
}
await Promise.all(exits);

for (const name of Object.keys(totals).sort()) console.log(String(totals[name]).padStart(8), name);
console.log(`Finished in ${Math.round(process.uptime())} s`);
console.log(`${finishedCount - failedSeeds.length} passed, ${failedSeeds.length} failed`);
process.exitCode = failedSeeds.length > 0 || finishedCount < seedCount ? 1 : 0;
