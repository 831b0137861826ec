import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { getPanelLabel } from '@dentwright/domain/panels/panels.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';

function describeTotal({ previousTotalCents, totalCents, unpricedCount }) {
  const total =
    totalCents === previousTotalCents
      ? `The total stays ${formatCents(totalCents)}.`
      : `The total goes from ${formatCents(previousTotalCents)} to ${formatCents(totalCents)}.`;
  if (unpricedCount === 0) return total;
  return `${total} ${formatCount(unpricedCount, 'panel')} will need a price.`;
}

/** Words the result of selectUpdateImpact as the props of a ConfirmDialog. */
export function describeUpdateImpact(impact) {
  if (impact.removedPanelKeys.length === 0) {
    return {
      title: 'Reprice this estimate?',
      message: `All marked damage stays. ${describeTotal(impact)}`,
      confirmLabel: 'Reprice and save',
    };
  }
  const panelNames = impact.removedPanelKeys.map((key) => getPanelLabel(key).toLowerCase());
  return {
    title: 'Remove damage from this estimate?',
    message:
      `The new body style has no ${panelNames.join(' or ')}, so the damage, notes and photos ` +
      `there will be removed. ${describeTotal(impact)}`,
    confirmLabel: 'Remove and save',
    destructive: true,
  };
}
