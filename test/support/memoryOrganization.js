import { randomUUID } from 'node:crypto';
import { buildApprovalPayload } from '@dentwright/domain/approvals/approvals.js';
import { buildInvoicePayload } from '@dentwright/domain/invoices/invoicePayload.js';
import { buildVoidAndReissuePayload } from '@dentwright/domain/invoices/voidPayload.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { applyEffect } from '@dentwright/domain/sync/patch.js';
import { deriveFields, getRecordKey } from '@dentwright/domain/sync/recordKinds.js';
import { resolveCommand, resolveEdit } from '@dentwright/domain/sync/resolveChange.js';
import { buildCommand, buildCreation, buildEdit, issueTestNumber } from './syncClient.js';

export const OWNER = { userId: 'owner-1', role: 'owner' };
export const TECHNICIAN = { userId: 'tech-1', role: 'tech' };
export const COLLEAGUE = { userId: 'tech-2', role: 'tech' };
export const TODAY = '2027-01-08';

/** The patch that prices an estimate at exactly `cents`. */
export const buildPricePatch = (cents) => ({ lines: { repair: { description: 'Repair', cents } } });

/** Runs the domain's edits and commands on records held in memory, one second apart. */
export function createMemoryOrganization() {
  const records = new Map();
  let now = Date.parse(`${TODAY}T15:00:00Z`);

  const getRecord = (kind, id) => records.get(getRecordKey(kind, id));
  const listRecords = (kind) => [...records.values()].filter((record) => record.kind === kind);
  const getSettings = () => getRecord('settings', SETTINGS_ID);
  const issueInvoiceIdentity = () => ({ invoiceId: randomUUID(), number: issueTestNumber() });

  function advanceClock() {
    now += 1000;
    return new Date(now).toISOString();
  }

  function applyEffects(effects, updatedAt = advanceClock()) {
    for (const effect of effects) {
      const record = applyEffect(getRecord(effect.kind, effect.id), effect, updatedAt);
      records.set(getRecordKey(effect.kind, effect.id), deriveFields(record, getRecord));
    }
  }

  function applyEdit(actor, change) {
    const record = getRecord(change.kind, change.recordId);
    applyEffects(resolveEdit({ actor, change, record }), change.updatedAt);
    return change.recordId;
  }

  function editRecord(actor, kind, id, patch, overrides) {
    return applyEdit(
      actor,
      buildEdit(id, patch, { kind, updatedAt: advanceClock(), ...overrides }),
    );
  }

  function createEstimate(actor, patch) {
    return applyEdit(
      actor,
      buildCreation({ priceListVersionId: 'starter', ...patch }, { updatedAt: advanceClock() }),
    );
  }

  /** Returns the change's id, which is also the id of the approval or payment that it records. */
  async function runCommand(actor, type, payload, updatedAt = advanceClock()) {
    const change = buildCommand(type, payload, { updatedAt });
    const getRecords = async (kind, ids) => ids.map((id) => getRecord(kind, id));
    applyEffects(await resolveCommand({ actor, change, getRecords }), updatedAt);
    return change.id;
  }

  function approveEstimate(actor, estimateId, options) {
    return runCommand(
      actor,
      'approveEstimate',
      buildApprovalPayload(getRecord('estimate', estimateId), options),
    );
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
    return runCommand(actor, 'recordPayment', {
      date,
      method: 'check',
      reference: '',
      allocations,
    });
  }

  applyEffects([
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
  ]);

  return {
    getRecord,
    listRecords,
    editRecord,
    createEstimate,
    runCommand,
    approveEstimate,
    prepareInvoice,
    issueInvoice,
    voidAndReissue,
    recordPayment,
  };
}
