import { allocateCents } from '../money/allocateCents.js';
import { sumField } from '../money/sumField.js';

const WHOLE_BASIS_POINTS = 10_000;

function toBasisPoints(pct) {
  return Math.round(pct * 100);
}

function splitOffPercent(cents, pct) {
  const basisPoints = toBasisPoints(pct);
  return allocateCents(cents, [basisPoints, WHOLE_BASIS_POINTS - basisPoints]);
}

/** Adds the `pct` of `shares` without floating-point error. */
export function sumSplitPct(shares) {
  return shares.reduce((sum, { pct }) => sum + toBasisPoints(pct), 0) / 100;
}

/** Returns a `{userId, pct}` for each of `userIds`, as equal as two decimals allow. */
export function splitEvenly(userIds) {
  const basisPoints = allocateCents(
    WHOLE_BASIS_POINTS,
    userIds.map(() => 1),
  );
  return userIds.map((userId, index) => ({ userId, pct: basisPoints[index] / 100 }));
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
    partCents: partsCents[index],
    cents: splitOffPercent(partsCents[index], payPct)[0],
  }));
  const businessCents = remainingCents - sumField(shares, 'cents');
  return { hostCents, shares, businessCents };
}
