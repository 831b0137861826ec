import { describeUnpricedPanels } from '@dentwright/domain/documents/estimate/priceBreakdown.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { PANEL_KEYS } from '@dentwright/domain/panels/panels.js';

// Each function returns ConfirmDialog props. One-car and many-car invoices ask the same questions.

export const FINALITY_MESSAGE =
  "An issued invoice can't be changed, only voided by the account owner.";

export function buildUnpricedQuestion({ priced, bodyStyle, onPrice, onLeaveOut }) {
  const panelKeys = PANEL_KEYS.filter((panelKey) => priced.panels[panelKey].needsPrice);
  return {
    title: 'Some damage has no price',
    message: `${describeUnpricedPanels(priced, bodyStyle)}. Damage that you leave out is listed as not included, and is not charged.`,
    confirmLabel: 'Price it',
    onConfirm: () => onPrice(panelKeys[0]),
    secondaryLabel: 'Leave it out',
    onSecondary: () => onLeaveOut(panelKeys),
  };
}

/** `onChoose` receives whether the supplement is billed. */
export function buildSupplementQuestion({
  supplementNumber,
  approvedCents,
  currentCents,
  onChoose,
}) {
  return {
    title: 'Which amount do you want to bill?',
    message: `Supplement ${supplementNumber} has not been approved. Billing it also marks it approved.`,
    confirmLabel: `Approved amount, ${formatCents(approvedCents)}`,
    onConfirm: () => onChoose(false),
    secondaryLabel: `With supplement, ${formatCents(currentCents)}`,
    onSecondary: () => onChoose(true),
  };
}
