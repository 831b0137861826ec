import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { showToast, showUndoToast } from '../../components/toast/showToast.js';
import {
  approveEstimate,
  reopenEstimate,
  restorePriceInputs,
} from '../../redux/approvals/approvalThunks.js';
import { editDamage } from '../../redux/damage/damageThunks.js';
import { selectEstimate } from '../../redux/estimates/selectEstimate.js';
import { selectInvoiceRows } from '../../redux/invoices/invoiceSelectors.js';
import { issueInvoice } from '../../redux/invoices/invoiceThunks.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';

/** What the Summary's buttons do. A refused action shows its reason and does not reject. */
export function useSummaryActions({ estimate, version, setModal }) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const invoiceRows = useSelector(selectInvoiceRows);
  const [newInvoiceId, setNewInvoiceId] = useState(null);
  const estimateId = estimate.id;

  const openModal = (name, parameters) => setModal({ name, ...parameters });
  const closeModal = () => setModal(null);
  const openScreen = (routeName) => navigation.navigate(routeName, { estimateId }, { pop: true });

  /** Calls `proceed(estimate)` at once, or after the user has left the unpriced damage out. */
  function requirePrices(proceed) {
    if (version.priced.unpricedCount > 0) return openModal('unpriced', { proceed });
    return proceed(estimate);
  }

  async function leaveOutPanels(panelKeys, proceed) {
    closeModal();
    const panels = Object.fromEntries(panelKeys.map((panelKey) => [panelKey, { leftOut: true }]));
    await dispatch(editDamage({ estimateId, patch: { panels } }));
    await proceed(selectEstimate(store.getState(), estimateId));
  }

  function recordApproval(shownEstimate, details) {
    closeModal();
    return dispatch(approveEstimate(shownEstimate, details)).catch(showErrorToast);
  }

  /** One tap, unless the estimate names an insurer, who could be the one who approved. */
  function markApproved(shownEstimate) {
    return shownEstimate.insurerName ? openModal('approver') : recordApproval(shownEstimate);
  }

  async function recordInvoice({ poNumber, billsCurrentPrice }) {
    const currentPriceEstimateIds = billsCurrentPrice ? [estimateId] : [];
    closeModal();
    const { invoiceId, number } = await dispatch(
      issueInvoice({ estimates: [estimate], poNumber, currentPriceEstimateIds }),
    );
    setNewInvoiceId(invoiceId);
    showToast({ message: `Invoice ${number} issued` });
  }

  async function withdrawSupplement() {
    const restoreInputs = (inputs) => dispatch(restorePriceInputs({ estimateId, inputs }));
    await restoreInputs(version.baseline.inputs);
    showUndoToast('Back to the approved price', () =>
      restoreInputs(version.inputs).catch(showErrorToast),
    );
  }

  function moveBackToDraft() {
    closeModal();
    return dispatch(reopenEstimate(estimate)).catch(showErrorToast);
  }

  return {
    openModal,
    closeModal,
    openScreen,
    moveBackToDraft,
    markApproved: () => requirePrices(markApproved),
    markInvoiced: () => requirePrices(() => openModal('invoice')),
    reissueInvoice: () => requirePrices(() => openModal('reissue')),
    // A technician does not receive an invoice that also bills a colleague's work.
    canOpenInvoice: (invoiceId) => invoiceRows.some(({ id }) => id === invoiceId),
    openInvoice: (invoiceId) =>
      navigation.navigate('Invoice', { invoiceId, isNew: invoiceId === newInvoiceId }),
    requestSignature: () => requirePrices(() => openScreen('Signature')),
    sendLink: () => requirePrices(() => openScreen('CustomerLinks')),
    withdrawSupplement: () => withdrawSupplement().catch(showErrorToast),
    recordApproval: (details) => recordApproval(estimate, details),
    recordInvoice: (options) => recordInvoice(options).catch(showErrorToast),
    leaveOutPanels: (panelKeys, proceed) =>
      leaveOutPanels(panelKeys, proceed).catch(showErrorToast),
  };
}
