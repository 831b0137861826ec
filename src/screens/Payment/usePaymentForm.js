import { createPaymentFormSchema } from '@dentwright/domain/invoices/invoiceFormSchemas.js';
import { getOwedCents, isInvoiceOpen } from '@dentwright/domain/invoices/invoiceState.js';
import {
  allocatePayment,
  getOutstandingClaimShares,
} from '@dentwright/domain/invoices/payments.js';
import { sumField } from '@dentwright/domain/money/sumField.js';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { useZodForm } from '../../components/form/useZodForm.js';
import { selectInvoiceRows } from '../../redux/invoices/invoiceSelectors.js';
import { selectRecord } from '../../redux/records/recordSelectors.js';
import { useOpenRecord } from '../../redux/records/useOpenRecord.js';
import { getBusinessToday } from '../../redux/settings/getBusinessToday.js';
import { useCustomerRows } from '../shared/records/useCustomerRows.js';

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
      centsByInvoiceId: {},
      method: null,
      reference: '',
      date: today,
    },
  });
  const [invoiceIds, cents, centsByInvoiceId] = useWatch({
    control: form.control,
    name: ['invoiceIds', 'cents', 'centsByInvoiceId'],
  });

  const onlyInvoiceId = invoiceIds.length === 1 ? invoiceIds[0] : null;
  useOpenRecord('invoice', onlyInvoiceId);
  const onlyInvoice = useSelector((state) => selectRecord(state, 'invoice', onlyInvoiceId));

  const isItemized = Object.keys(centsByInvoiceId).length > 0;
  const allocations = isItemized
    ? pickRows(invoiceIds).map(({ id }) => ({ invoiceId: id, cents: centsByInvoiceId[id] || 0 }))
    : allocatePayment(cents || 0, pickRows(invoiceIds));
  const totalCents = sumField(allocations, 'cents');

  function setItemizedAmounts(ids, getCents) {
    const entries = pickRows(ids).map((row) => [row.id, getCents(row) || null]);
    form.setValue('centsByInvoiceId', Object.fromEntries(entries), { shouldDirty: true });
  }

  function suggestAmount(ids) {
    form.setValue('cents', getSuggestedCents(ids));
    form.clearErrors('cents');
  }

  /** Gives each invoice an amount field. The payment is then the sum of those. */
  function itemizeAmounts() {
    setItemizedAmounts(
      invoiceIds,
      ({ id }) => allocations.find((allocation) => allocation.invoiceId === id)?.cents,
    );
    suggestAmount(invoiceIds);
  }

  /** The amounts follow the selection, apart from those that the user has entered. */
  function handleSelectionChange(nextIds) {
    if (isItemized) {
      setItemizedAmounts(
        nextIds.length > 1 ? nextIds : [],
        (row) => centsByInvoiceId[row.id] ?? getOwedCents(row),
      );
    }
    if (cents === null || cents === getSuggestedCents(invoiceIds)) suggestAmount(nextIds);
  }

  return {
    form,
    rows,
    allocations,
    totalCents,
    isItemized,
    remainingCents: totalCents > 0 ? sumOwedCents(invoiceIds) - totalCents : null,
    claimShares: onlyInvoice ? getOutstandingClaimShares(onlyInvoice, customerRows) : null,
    itemizeAmounts,
    handleSelectionChange,
  };
}
