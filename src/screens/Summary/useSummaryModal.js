import { listActiveBillings } from '@dentwright/domain/invoices/billings.js';
import { useState } from 'react';

/** The modals that ask about the next step of the status flow. */
const STATUS_MODAL_NAMES = ['unpriced', 'approver', 'invoice', 'reissue', 'reopen'];

/** Holds the open modal, and closes a question about a step that another phone has just taken. */
export function useSummaryModal(estimate) {
  const statusKey = [estimate.status, ...listActiveBillings(estimate).map(({ id }) => id)].join();
  const [modal, setModal] = useState(null);
  const [previousStatusKey, setPreviousStatusKey] = useState(statusKey);

  if (statusKey !== previousStatusKey) {
    setPreviousStatusKey(statusKey);
    if (STATUS_MODAL_NAMES.includes(modal?.name)) setModal(null);
  }
  return [modal, setModal];
}
