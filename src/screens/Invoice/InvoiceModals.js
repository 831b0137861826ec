import { InvoiceMenu } from './modals/InvoiceMenu.js';
import { LedgerEntryMenu } from './modals/LedgerEntryMenu.js';
import { MoveCreditSheet } from './modals/MoveCreditSheet.js';
import { ReissueSheet } from './modals/ReissueSheet.js';
import { ReversalSheet } from './modals/ReversalSheet.js';
import { VoidSheet } from './modals/VoidSheet.js';
import { WriteOffSheet } from './modals/WriteOffSheet.js';

/** `modal` holds the `name` of the open modal or null, and the last selected `entry` and `credit`. */
export function InvoiceModals({ invoice, modal, openModal, onRecordPayment }) {
  const { entry, credit } = modal;
  const getModalProps = (name) => ({
    visible: modal.name === name,
    onClose: () => openModal(null),
  });

  return (
    <>
      <InvoiceMenu
        {...getModalProps('menu')}
        invoice={invoice}
        openModal={openModal}
        onRecordPayment={onRecordPayment}
      />
      <WriteOffSheet {...getModalProps('writeOff')} invoice={invoice} />
      <ReissueSheet {...getModalProps('reissue')} invoice={invoice} />
      <VoidSheet {...getModalProps('void')} invoice={invoice} />
      {entry && (
        <>
          <LedgerEntryMenu
            {...getModalProps('entry')}
            invoice={invoice}
            entry={entry}
            onReverse={() => openModal('reversal')}
          />
          <ReversalSheet {...getModalProps('reversal')} entry={entry} />
        </>
      )}
      {credit && <MoveCreditSheet {...getModalProps('moveCredit')} {...credit} />}
    </>
  );
}
