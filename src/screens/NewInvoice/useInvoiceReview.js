import { getPendingSupplementNumber } from '@dentwright/domain/approvals/approvals.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { editEstimate } from '../../redux/estimates/editEstimate.js';
import { loadBillableEstimates } from '../../redux/invoices/invoiceThunks.js';

/**
 * The questions between choosing estimates and issuing their invoice: unpriced damage, unapproved
 * supplements, then the total. `items` are the `{estimate, priced}` that the questions showed, so
 * the invoice bills what the user saw even if a sync changes a record meanwhile.
 */
export function useInvoiceReview() {
  const dispatch = useDispatch();
  const [items, setItems] = useState([]);
  const [billsSupplementById, setBillsSupplementById] = useState({});
  const estimateIds = items.map(({ estimate }) => estimate.id);

  async function startReview(selectedIds) {
    setItems(await dispatch(loadBillableEstimates(selectedIds)));
    setBillsSupplementById({});
  }

  async function leaveOutPanels(estimateId, panelKeys) {
    const panels = Object.fromEntries(panelKeys.map((panelKey) => [panelKey, { leftOut: true }]));
    await dispatch(editEstimate(estimateId, { panels }));
    await startReview(estimateIds);
  }

  function findQuestion() {
    if (items.length === 0) return { name: null };
    const unpricedItem = items.find(({ priced }) => priced.unpricedCount > 0);
    if (unpricedItem) return { name: 'unpriced', item: unpricedItem };
    const supplementedItem = items.find(
      ({ estimate, priced }) =>
        !(estimate.id in billsSupplementById) && getPendingSupplementNumber(estimate, priced),
    );
    return supplementedItem ? { name: 'supplement', item: supplementedItem } : { name: 'total' };
  }

  return {
    items,
    question: findQuestion(),
    currentPriceEstimateIds: estimateIds.filter((id) => billsSupplementById[id]),
    startReview,
    leaveOutPanels,
    chooseAmount: (estimateId, billsSupplement) =>
      setBillsSupplementById((current) => ({ ...current, [estimateId]: billsSupplement })),
    endReview: () => setItems([]),
  };
}
