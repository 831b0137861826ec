import { addPercentToCents } from '../money/percent.js';
import { createVehicleLine } from './lines.js';

export const ADJUSTMENT_LINE_KEY = 'adjustment';

/**
 * Returns the discount or add-on as an array of zero or one line, within ±100% of the subtotal.
 * For a percent it is the total that rounds half up, and the line is the difference.
 */
export function priceAdjustment({ adjustmentPct, adjustmentCents }, subtotalCents) {
  const limitCents = Math.max(subtotalCents, 0);
  const requestedCents = adjustmentPct
    ? addPercentToCents(subtotalCents, adjustmentPct) - subtotalCents
    : (adjustmentCents ?? 0);
  const cents = Math.min(Math.max(requestedCents, -limitCents), limitCents);
  if (cents === 0) return [];

  const name = cents < 0 ? 'Discount' : 'Add-on';
  const label = adjustmentPct ? `${name} ${Math.abs(adjustmentPct)}%` : name;
  return [createVehicleLine(ADJUSTMENT_LINE_KEY, label, cents)];
}
