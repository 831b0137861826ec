import { buildApprovalPayload } from '@dentwright/domain/approvals/approvals.js';
import { buildInvoicePayload } from '@dentwright/domain/invoices/invoicePayload.js';
import { selectIndexRows } from '../../src/redux/records/recordSelectors.js';
import { editRecord, issueNumber, runCommand } from '../../src/redux/records/recordThunks.js';

// Short forms of the records API, for a phone from testPhone.js.

export const ESTIMATE_FIELDS = {
  workType: 'retail',
  customerName: 'Dana Whitfield',
  year: 2021,
  make: 'Honda',
  model: 'Accord',
  bodyStyle: 'sedan',
};

export async function createEstimate(phone, fields) {
  const id = phone.services.ids.createId();
  const number = await phone.dispatch(issueNumber('estimate'));
  const patch = { ...ESTIMATE_FIELDS, number, ...fields };
  await phone.dispatch(editRecord({ kind: 'estimate', id, patch, create: true }));
  return id;
}

export function editEstimate(phone, id, patch) {
  return phone.dispatch(editRecord({ kind: 'estimate', id, patch }));
}

export async function approveEstimate(phone, id) {
  const payload = buildApprovalPayload(await phone.loadRecord('estimate', id));
  return phone.dispatch(runCommand({ type: 'approveEstimate', payload }));
}

export async function invoiceEstimate(phone, id) {
  const payload = buildInvoicePayload({
    invoiceId: phone.services.ids.createId(),
    number: await phone.dispatch(issueNumber('invoice')),
    issueDate: '2027-01-08',
    estimates: [await phone.loadRecord('estimate', id)],
    settings: {},
  });
  await phone.dispatch(runCommand({ type: 'issueInvoice', payload }));
  return payload.invoiceId;
}

export const listEstimateRows = (phone) => selectIndexRows(phone.getState(), 'estimate');

/** Builds server copies for `startOfflineTestPhone`, newest first, one minute apart. */
export function buildDownloadedEstimates(count) {
  return Array.from({ length: count }, (_, index) => ({
    ...ESTIMATE_FIELDS,
    kind: 'estimate',
    id: `estimate-${index}`,
    number: `C-${1001 + index}`,
    status: 'draft',
    createdAt: new Date(Date.UTC(2026, 0, 1) - index * 60_000).toISOString(),
  }));
}
