import assert from 'node:assert/strict';
import { listActiveBillings } from '@dentwright/domain/invoices/billings.js';
import { getInvoiceBalance, listLedgerEntries } from '@dentwright/domain/invoices/ledger.js';
import { sumField } from '@dentwright/domain/money/sumField.js';

/** The simulation bills no supplements, so a car is on one issued invoice at most. */
function checkBilledOnce(estimate, invoices) {
  const billingIds = invoices
    .filter(({ status }) => status === 'issued')
    .filter(({ vehicles }) => vehicles.some(({ estimateId }) => estimateId === estimate.id))
    .map(({ id }) => id);
  assert(billingIds.length <= 1, `${estimate.id} is billed twice, by ${billingIds}`);
  return billingIds;
}

function checkPaymentsCountOnce({ changes }, invoices) {
  const payments = invoices.flatMap(listLedgerEntries).filter(({ type }) => type === 'payment');
  for (const { id, cents } of payments) {
    const change = changes.find(({ changeId }) => changeId === id);
    assert.equal(
      cents,
      change?.payload.allocations[0].cents,
      `Payment ${id} of ${cents} cents matches no saved change`,
    );
  }
  assert.equal(
    new Set(payments.map(({ id }) => id)).size,
    payments.length,
    `Duplicate payment id in ${payments.map(({ id }) => id)}`,
  );
  const paidCents = sumField(invoices.map(getInvoiceBalance), 'paidCents');
  assert.equal(paidCents, sumField(payments, 'cents'), 'Moving credit changed the amount paid');
}

export function checkInvoices(simulation, records) {
  const invoices = records.filter(({ kind }) => kind === 'invoice');
  for (const estimate of records.filter(({ kind }) => kind === 'estimate')) {
    const billingIds = checkBilledOnce(estimate, invoices);
    assert.deepEqual(
      listActiveBillings(estimate).map(({ id }) => id),
      billingIds,
      `${estimate.id} and its invoices disagree`,
    );
    assert.equal(
      estimate.status === 'invoiced',
      billingIds.length > 0,
      `${estimate.id} has a wrong status`,
    );
    assert(
      estimate.status === 'draft' || !estimate.deletedAt,
      `${estimate.id} has deletedAt set with status ${estimate.status}`,
    );
  }
  invoices
    .filter(({ voidCause }) => voidCause === 'duplicate')
    .forEach(() => simulation.countEvent('outcome: second invoice kept as void'));
  checkPaymentsCountOnce(simulation, invoices);
}

export function checkNumbersAreUnique(recordRows) {
  const numbers = recordRows
    .filter(({ record }) => record.number)
    .map(({ orgId, record }) => `${orgId}/${record.number}`);
  assert.equal(new Set(numbers).size, numbers.length, `Duplicate document number in ${numbers}`);
}
