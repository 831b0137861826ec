import { getPanelEntry } from '@dentwright/domain/panels/panelEntries.js';
import { getPanelLabel } from '@dentwright/domain/panels/panels.js';
import { useUndoableCharge } from '../../FairPay/useUndoableCharge.js';
import { OverrideDialog } from '../../PanelDetail/OverrideDialog.js';

/** Prices a panel without opening Panel detail. `panelKey` is absent while the dialog is closed. */
export function PanelPriceDialog({ estimate, panelKey, ...dialogProps }) {
  const addCharge = useUndoableCharge(estimate.id);
  const panelLabel = panelKey ? getPanelLabel(panelKey, estimate.bodyStyle) : '';
  return (
    <OverrideDialog
      panelLabel={panelLabel}
      entry={getPanelEntry(estimate, panelKey)}
      onSave={(fields) => addCharge({ panels: { [panelKey]: fields } }, `${panelLabel} priced`)}
      {...dialogProps}
    />
  );
}
