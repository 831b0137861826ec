import { divideJob } from '@dentwright/domain/pay/divideJob.js';
import fc from 'fast-check';

const percentArbitrary = fc.nat(10_000).map((basisPoints) => basisPoints / 100);
const jobArbitrary = fc
  .record({
    cents: fc.nat(100_000_000),
    hostCutPct: percentArbitrary,
    pct: percentArbitrary,
    payPct: percentArbitrary,
  })
  .map(({ pct, payPct, ...job }) => ({
    ...job,
    technicians: [
      { userId: 'first', pct, payPct },
      { userId: 'second', pct: 100 - pct, payPct: 100 },
    ],
  }));

test('every share of a job is within two cents of its exact value', () => {
  const property = fc.property(jobArbitrary, (job) => {
    const { shares } = divideJob(job);
    for (const [index, { pct, payPct }] of job.technicians.entries()) {
      const exactCents = (job.cents * (100 - job.hostCutPct) * pct * payPct) / 100 ** 3;
      expect(Math.abs(shares[index].cents - exactCents)).toBeLessThan(2);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('no share of a job is negative', () => {
  const property = fc.property(jobArbitrary, (job) => {
    const { shares, businessCents } = divideJob(job);
    expect(Math.min(businessCents, ...shares.map(({ cents }) => cents))).toBeGreaterThanOrEqual(0);
  });
  fc.assert(property, { seed: 1 });
});
