import { randomInt, randomUUID } from 'node:crypto';
import { buildApprovalPayload } from '@dentwright/domain/approvals/approvals.js';
import { getBusinessDate } from '@dentwright/domain/dates/businessDate.js';
import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { buildInvoicePayload } from '@dentwright/domain/invoices/invoicePayload.js';
import { getInvoiceBalance } from '@dentwright/domain/invoices/ledger.js';
import { getDefaultListField } from '@dentwright/domain/priceLists/priceLists.js';
import { createRiItemPatch } from '@dentwright/domain/pricing/riItems.js';
import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { drawDentPhoto } from './drawDentPhoto.js';
import { buildSampleVehicle } from './sampleVehicles.js';

const VIN_SERIAL_NUMBER_COUNT = 1_000_000;

const getPastTimeMs = ({ daysAgo }) => Date.now() - daysAgo * DAY_MS;

async function findPriceList({ phone, job, settings, customer }) {
  if (job.listType) return phone.findRecordByField('priceList', 'listType', job.listType);
  return phone.getRecord(
    'priceList',
    customer?.priceListId ?? settings[getDefaultListField(job.workType)],
  );
}

async function writeEstimate(context, { model, riNames = {}, photoPanelKeys = [], ...fields }) {
  const { phone, job, settings, customer } = context;
  const priceList = await findPriceList(context);
  const patch = {
    ...buildSampleVehicle(model, randomInt(VIN_SERIAL_NUMBER_COUNT)),
    number: phone.issueNumber('estimate'),
    workType: job.workType,
    priceListId: priceList.id,
    priceListVersionId: priceList.currentVersionId,
    customerId: customer?.id ?? null,
    customerName: job.customerName,
    customerPhone: customer?.phone ?? null,
    ...fields,
  };
  const estimateId = await phone.createRecord('estimate', patch, getPastTimeMs(job));

  for (const [panelKey, name] of Object.entries(riNames)) {
    const catalogItem = await phone.findRecordByField('riCatalogItem', 'name', name);
    const riPatch = createRiItemPatch({ catalogItem, panelKey, rateCents: settings.riRateCents });
    await phone.editRecord('estimate', estimateId, riPatch, getPastTimeMs(job));
  }
  for (const [index, panelKey] of photoPanelKeys.entries()) {
    const takenAt = new Date(getPastTimeMs(job)).toISOString();
    await phone.uploadPhoto({ estimateId, panelKey, takenAt, file: await drawDentPhoto(index) });
  }
  return phone.getRecord('estimate', estimateId);
}

async function approveEstimates({ phone, job }, estimates) {
  for (const estimate of estimates) {
    await phone.runCommand('approveEstimate', buildApprovalPayload(estimate), getPastTimeMs(job));
    if (job.supplement) await phone.editRecord('estimate', estimate.id, job.supplement);
  }
}

async function splitPay({ phones, job }, estimates) {
  const shares = job.sharePcts
    .map((pct, memberIndex) => ({ userId: phones[memberIndex].userId, pct }))
    .filter(({ pct }) => pct > 0);
  const [ownerPhone] = phones;
  for (const { id } of estimates)
    await ownerPhone.editRecord(
      'paySplit',
      id,
      { shares, hostCutPct: job.hostCutPct ?? null },
      getPastTimeMs(job),
    );
}

async function invoiceAndCollect({ phone, job, settings, customer }, estimates) {
  const getDate = (event) => getBusinessDate(getPastTimeMs(event), settings.timeZone);
  const invoiceId = randomUUID();
  const payload = buildInvoicePayload({
    invoiceId,
    number: phone.issueNumber('invoice'),
    issueDate: getDate(job),
    poNumber: job.poNumber,
    estimates,
    settings,
    customer,
  });
  await phone.runCommand('issueInvoice', payload, getPastTimeMs(job));
  if (job.isInvoicedTwice) {
    const duplicate = { ...payload, invoiceId: randomUUID(), number: phone.issueNumber('invoice') };
    await phone.runCommand('issueInvoice', duplicate, getPastTimeMs(job));
  }

  for (const payment of job.payments ?? []) {
    const { balanceCents } = getInvoiceBalance(await phone.getRecord('invoice', invoiceId));
    const { method, reference = '', cents = balanceCents } = payment;
    const paymentPayload = {
      date: getDate(payment),
      method,
      reference,
      allocations: [{ invoiceId, cents }],
    };
    await phone.runCommand('recordPayment', paymentPayload, getPastTimeMs(payment));
  }
  return invoiceId;
}

function correctPay({ phones, job, settings }, invoiceId) {
  const { memberIndex, shareCents, reason } = job.payCorrection;
  const timeMs = getPastTimeMs(job.payCorrection);
  const date = getBusinessDate(timeMs, settings.timeZone);
  const payload = { invoiceId, payeeId: phones[memberIndex].userId, shareCents, date, reason };
  const [ownerPhone] = phones;
  return ownerPhone.runCommand('correctPay', payload, timeMs);
}

/** Takes a job of sampleJobs.js as far as its `status` and `payments` say. */
export async function recordSampleJob(phones, job) {
  const phone = phones[job.memberIndex];
  const settings = await phone.getRecord('settings', SETTINGS_ID);
  const customer = await phone.findRecordByField('customer', 'name', job.customerName);
  const context = { phones, phone, job, settings, customer };

  const estimates = [];
  for (const car of job.cars) estimates.push(await writeEstimate(context, car));
  if (job.sharePcts) await splitPay(context, estimates);
  if (job.status === 'approved') await approveEstimates(context, estimates);
  if (job.status !== 'invoiced') return;
  const invoiceId = await invoiceAndCollect(context, estimates);
  if (job.payCorrection) await correctPay(context, invoiceId);
}
