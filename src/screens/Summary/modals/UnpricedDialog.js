import { describeUnpricedPanels } from '@dentwright/domain/documents/estimate/priceBreakdown.js';
import { PANEL_KEYS } from '@dentwright/domain/panels/panels.js';
import { ConfirmDialog } from '../../../components/ConfirmDialog.js';

export function UnpricedDialog({
  visible,
  version: { inputs, priced },
  onPrice,
  onLeaveOut,
  onClose,
}) {
  const panelKeys = PANEL_KEYS.filter((panelKey) => priced.panels[panelKey].needsPrice);
  return (
    <ConfirmDialog
      visible={visible}
      title="Some damage has no price"
      message={`${describeUnpricedPanels(priced, inputs.bodyStyle)}. Damage that you leave out is listed as not included, and is not charged.`}
      confirmLabel="Price it"
      onConfirm={() => onPrice(panelKeys[0])}
      secondaryLabel="Leave it out"
      onSecondary={() => onLeaveOut(panelKeys)}
      onCancel={onClose}
    />
  );
}
