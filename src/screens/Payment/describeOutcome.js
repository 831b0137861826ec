import { formatCents } from '@dentwright/domain/money/formatMoney.js';

/** `remainingCents` is the balance that a payment would leave, or null without an amount. */
export function describeOutcome(remainingCents) {
  if (remainingCents === null) return undefined;
  if (remainingCents > 0) return `Leaves ${formatCents(remainingCents)} due`;
  return remainingCents < 0
    ? `${formatCents(-remainingCents)} more than is due. It stays as credit.`
    : 'Pays in full';
}
