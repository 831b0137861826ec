import { allocateCents } from '../money/allocateCents.js';

const WHOLE_BASIS_POINTS = 10_000;

function toBasisPoints(pct) {
  return Math.round(pct * 100);
}

function splitOffPercent(cents, pct) {
  const basisPoints = toBasisPoints(pct);
  return allocateCents(cents, [basisPoints, WHOLE_BASIS_POINTS - basisPoints]);
}

/**
 * Divides a job's amount before tax. The host shop's cut comes off the top, the rest is split by
 * each technician's `pct`, and each is paid `payPct` of their part. The business keeps the remainder.
 *
 * @param {{userId: string, pct: number, payPct: number}[]} parameters.technicians
 */
export function divideJob({ cents, hostCutPct, technicians }) {
  const [hostCents, remainingCents] = splitOffPercent(cents, hostCutPct);
  const partsCents = allocateCents(
    remainingCents,
    technicians.map(({ pct }) => toBasisPoints(pct)),
  );
  const shares = technicians.map(({ userId, payPct }, index) => ({
    userId,
    cents: splitOffPercent(partsCents[index], payPct)[0],
  }));
  const businessCents = shares.reduce((rest, share) => rest - share.cents, remainingCents);
  return { hostCents, shares, businessCents };
}
