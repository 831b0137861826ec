import { randomUUID } from 'node:crypto';
import { buildApprovalPayload } from '@dentwright/domain/approvals/approvals.js';
import { buildInvoicePayload } from '@dentwright/domain/invoices/invoicePayload.js';
import { buildVoidAndReissuePayload } from '@dentwright/domain/invoices/voidPayload.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { createMemoryRecords } from './memoryRecords.js';
import { buildCreation, issueTestNumber } from './syncClient.js';

export const OWNER = { userId: 'owner-1', role: 'owner' };
export const TECHNICIAN = { userId: 'tech-1', role: 'tech' };
export const COLLEAGUE = { userId: 'tech-2', role: 'tech' };
export const TODAY = '2027-01-08';

const INITIAL_EFFECTS = [
  {
    kind: 'settings',
    id: SETTINGS_ID,
    patch: { businessName: 'Test PDR', timeZone: 'America/Chicago' },
  },
  { kind: 'priceListVersion', id: 'starter', patch: { prices: STARTER_PRICES.matrix } },
  ...[OWNER, TECHNICIAN, COLLEAGUE].map(({ userId, role }) => ({
    kind: 'member',
    id: userId,
    patch: { name: userId, role, status: 'active' },
  })),
];

/** The patch that prices an estimate at exactly `cents`. */
export const buildPricePatch = (cents) => ({ lines: { repair: { description: 'Repair', cents } } });

/** An organization on memory records, with a short form for each command. */
export function createMemoryOrganization() {
  const records = createMemoryRecords({
    startTime: `${TODAY}T15:00:00Z`,
    initialEffects: INITIAL_EFFECTS,
  });
  const { getRecord, editRecord, runCommand } = records;
  const getSettings = () => getRecord('settings', SETTINGS_ID);
  const issueInvoiceIdentity = () => ({ invoiceId: randomUUID(), number: issueTestNumber() });

  function createEstimate(actor, fields) {
    const { recordId, patch } = buildCreation({ priceListVersionId: 'starter', ...fields });
    return editRecord(actor, 'estimate', recordId, patch, { create: true });
  }

  function approveEstimate(actor, estimateId, options) {
    const payload = buildApprovalPayload(getRecord('estimate', estimateId), options);
    return runCommand(actor, 'approveEstimate', payload);
  }

  /** Builds an invoice from the records as they are now, as an offline phone would. */
  function prepareInvoice(estimateIds, options) {
    const estimates = estimateIds.map((id) => getRecord('estimate', id));
    return buildInvoicePayload({
      ...issueInvoiceIdentity(),
      issueDate: TODAY,
      estimates,
      settings: getSettings(),
      ...options,
    });
  }

  async function issueInvoice(actor, estimateIds, options) {
    const payload = prepareInvoice(estimateIds, options);
    await runCommand(actor, 'issueInvoice', payload);
    return payload.invoiceId;
  }

  /** Returns the id of the reissued invoice, if there is one. */
  async function voidAndReissue(actor, invoiceId, options) {
    const invoice = getRecord('invoice', invoiceId);
    const payload = await buildVoidAndReissuePayload({
      invoice,
      estimates: invoice.vehicles.map(({ estimateId }) => getRecord('estimate', estimateId)),
      settings: getSettings(),
      date: TODAY,
      issueInvoiceIdentity,
      ...options,
    });
    await runCommand(actor, 'voidInvoice', payload);
    return payload.reissue?.invoiceId;
  }

  function recordPayment(actor, centsByInvoiceId, date = TODAY) {
    const allocations = Object.entries(centsByInvoiceId).map(([invoiceId, cents]) => ({
      invoiceId,
      cents,
    }));
    const payload = { date, method: 'check', reference: '', allocations };
    return runCommand(actor, 'recordPayment', payload);
  }

  /** The result takes `(actor, payload)`, in which `date` and `reason` are optional. */
  const createLedgerCommand = (type) => (actor, payload) =>
    runCommand(actor, type, { date: TODAY, reason: 'Agreed by phone', ...payload });

  return {
    ...records,
    createEstimate,
    approveEstimate,
    prepareInvoice,
    issueInvoice,
    voidAndReissue,
    recordPayment,
    voidInvoice: createLedgerCommand('voidInvoice'),
    reversePayment: createLedgerCommand('reversePayment'),
    writeOffBalance: createLedgerCommand('writeOffBalance'),
    correctPay: createLedgerCommand('correctPay'),
  };
}
