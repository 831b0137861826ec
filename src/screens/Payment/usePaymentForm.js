import { createPaymentFormSchema } from '@dentwright/domain/invoices/invoiceFormSchemas.js';
import { getOwedCents, isInvoiceOpen } from '@dentwright/domain/invoices/invoiceState.js';
import {
  allocatePayment,
  getOutstandingClaimShares,
} from '@dentwright/domain/invoices/payments.js';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { useZodForm } from '../../components/form/useZodForm.js';
import { selectInvoiceRows } from '../../redux/invoices/invoiceSelectors.js';
import { selectRecord } from '../../redux/records/recordSelectors.js';
import { useOpenRecord } from '../../redux/records/useOpenRecord.js';
import { getBusinessToday } from '../../redux/settings/getBusinessToday.js';
import { useCustomerRows } from '../shared/useCustomerRows.js';

function listInitialIds(rows, invoiceId) {
  if (invoiceId) return [invoiceId];
  return rows.length === 1 ? [rows[0].id] : [];
}

/** Returns the form, the payable invoice `rows` oldest first, and what its values would do to them. */
export function usePaymentForm({ invoiceId, customerId, customerName }) {
  const dispatch = useDispatch();
  const [today] = useState(() => dispatch(getBusinessToday()));
  const customerRows = useCustomerRows(selectInvoiceRows, { customerId, customerName });
  const rows = useMemo(
    () => customerRows.filter((row) => row.id === invoiceId || isInvoiceOpen(row)).reverse(),
    [customerRows, invoiceId],
  );
  const pickRows = (ids) => rows.filter(({ id }) => ids.includes(id));
  const sumOwedCents = (ids) => pickRows(ids).reduce((sum, row) => sum + getOwedCents(row), 0);
  const getSuggestedCents = (ids) => sumOwedCents(ids) || null;

  const initialIds = listInitialIds(rows, invoiceId);
  const form = useZodForm(createPaymentFormSchema(today), {
    defaultValues: {
      invoiceIds: initialIds,
      cents: getSuggestedCents(initialIds),
      method: null,
      reference: '',
      date: today,
    },
  });
  const [invoiceIds, cents] = useWatch({ control: form.control, name: ['invoiceIds', 'cents'] });

  const onlyInvoiceId = invoiceIds.length === 1 ? invoiceIds[0] : null;
  useOpenRecord('invoice', onlyInvoiceId);
  const onlyInvoice = useSelector((state) => selectRecord(state, 'invoice', onlyInvoiceId));

  /** The amount follows the selection until the user has entered another. */
  function suggestAmount(nextInvoiceIds) {
    if (cents !== null && cents !== getSuggestedCents(invoiceIds)) return;
    form.setValue('cents', getSuggestedCents(nextInvoiceIds));
    form.clearErrors('cents');
  }

  const isAllocatable = cents > 0 && invoiceIds.length > 0;
  return {
    form,
    rows,
    allocations: isAllocatable ? allocatePayment(cents, pickRows(invoiceIds)) : [],
    remainingCents: isAllocatable ? sumOwedCents(invoiceIds) - cents : null,
    claimShares: onlyInvoice ? getOutstandingClaimShares(onlyInvoice, customerRows) : null,
    suggestAmount,
  };
}
