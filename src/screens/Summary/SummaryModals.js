import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { Sheet } from '../../components/Sheet.js';
import { HandOverSheet } from '../HandOver/HandOverSheet.js';
import { PanelDetailSheet } from '../PanelDetail/PanelDetailSheet.js';
import { VehiclePhotos } from '../Photos/VehiclePhotos.js';
import { AdjustmentSheet } from './modals/AdjustmentSheet.js';
import { ApproverSheet } from './modals/ApproverSheet.js';
import { FreeLineSheet } from './modals/FreeLineSheet.js';
import { InvoiceDialog } from './modals/InvoiceDialog.js';
import { PanelPriceDialog } from './modals/PanelPriceDialog.js';
import { ReissueDialog } from './modals/ReissueDialog.js';
import { SummaryMenu } from './modals/SummaryMenu.js';
import { TaxSheet } from './modals/TaxSheet.js';
import { UnpricedDialog } from './modals/UnpricedDialog.js';

/** `modal` is null, or `{name}` with that modal's parameters. */
export function SummaryModals({ modal, estimate, version, isEditable, actions }) {
  const onClose = actions.closeModal;
  const getModalProps = (name) => ({ visible: modal?.name === name, onClose });
  const isReopening = modal?.name === 'reopen';
  const isInvoiced = estimate.status === 'invoiced';

  return (
    <>
      <SummaryMenu
        {...getModalProps('menu')}
        estimate={estimate}
        version={version}
        isEditable={isEditable}
        actions={actions}
      />
      <PanelDetailSheet
        estimateId={estimate.id}
        panelKey={modal?.name === 'panel' ? modal.panelKey : null}
        onClose={onClose}
      />
      <PanelPriceDialog
        {...getModalProps('override')}
        estimate={estimate}
        panelKey={modal?.panelKey}
      />
      <AdjustmentSheet
        {...getModalProps('adjustment')}
        estimate={estimate}
        subtotalCents={version.priced.subtotalCents}
      />
      <TaxSheet {...getModalProps('tax')} estimate={estimate} />
      <FreeLineSheet {...getModalProps('freeLine')} estimate={estimate} lineId={modal?.lineId} />
      <Sheet {...getModalProps('photos')} title="Vehicle photos">
        <VehiclePhotos estimateId={estimate.id} readOnly={!isEditable} />
      </Sheet>
      <HandOverSheet {...getModalProps('handOver')} estimateId={estimate.id} />
      <UnpricedDialog
        {...getModalProps('unpriced')}
        version={version}
        onPrice={(panelKey) => actions.openModal('panel', { panelKey })}
        onLeaveOut={(panelKeys) => actions.leaveOutPanels(panelKeys, modal.proceed)}
      />
      <ApproverSheet
        {...getModalProps('approver')}
        estimate={estimate}
        onSelect={actions.recordApproval}
      />
      <InvoiceDialog
        {...getModalProps('invoice')}
        estimate={estimate}
        version={version}
        onConfirm={actions.recordInvoice}
      />
      <ReissueDialog {...getModalProps('reissue')} estimate={estimate} version={version} />
      <ReissueDialog
        isReopening
        visible={isReopening && isInvoiced}
        estimate={estimate}
        version={version}
        onClose={onClose}
      />
      <ConfirmDialog
        visible={isReopening && !isInvoiced}
        title="Move back to draft?"
        message="It will need a new approval. Earlier approvals and signatures stay in its history."
        confirmLabel="Move to draft"
        onConfirm={actions.moveBackToDraft}
        onCancel={onClose}
      />
    </>
  );
}
