import { formatVehicle } from '../estimates/formatVehicle.js';
import { sumField } from '../money/sumField.js';
import { SETTINGS_ID } from '../settings/settingsKind.js';
import { divideJob } from './divideJob.js';
import { getPayEntryId, HOST_PAYEE_ID } from './payKinds.js';
import { postPayChanges } from './postPayChanges.js';
import { findReplacedPay } from './replacedPay.js';

async function listVehicleShares(context, vehicle) {
  const settings = await context.findRecord('settings', SETTINGS_ID);
  const paySplit = await context.findRecord('paySplit', vehicle.estimateId);
  const technicians = [];
  for (const share of paySplit?.shares ?? [{ userId: vehicle.authorId, pct: 100 }]) {
    const payPlan = await context.findRecord('payPlan', share.userId);
    technicians.push({ ...share, payPct: payPlan?.payPct ?? 0 });
  }
  const hostCutPct = paySplit?.hostCutPct ?? settings?.hostCutPct ?? 0;
  const { hostCents, shares } = divideJob({ cents: vehicle.cents, hostCutPct, technicians });
  return [...shares, { userId: HOST_PAYEE_ID, cents: hostCents }];
}

export function buildPayJob(vehicle, cents) {
  return { estimateNumber: vehicle.estimateNumber, vehicleName: formatVehicle(vehicle), cents };
}

export function buildPayEntryFields(invoice, { payeeId, jobs, shareCents }) {
  return {
    payeeId,
    invoiceId: invoice.id,
    invoiceNumber: invoice.number,
    invoiceDate: invoice.issueDate,
    jobs,
    shareCents,
  };
}

async function divideInvoice(context, invoice, fixedSharesByEstimateNumber) {
  await context.findRecords(
    'paySplit',
    invoice.vehicles.map(({ estimateId }) => estimateId),
  );
  const jobsByPayeeId = new Map();
  for (const vehicle of invoice.vehicles) {
    const shares =
      fixedSharesByEstimateNumber.get(vehicle.estimateNumber) ??
      (await listVehicleShares(context, vehicle));
    for (const { userId, cents } of shares.filter((share) => share.cents > 0)) {
      if (!jobsByPayeeId.has(userId)) jobsByPayeeId.set(userId, []);
      jobsByPayeeId.get(userId).push(buildPayJob(vehicle, cents));
    }
  }
  return [...jobsByPayeeId].map(([payeeId, jobs]) => ({
    payeeId,
    jobs,
    shareCents: sumField(jobs, 'cents'),
  }));
}

/** Fixes each payee's share of a new invoice, at the rates and splits of this moment. */
export async function createPayEntries(context, invoice) {
  const { identicalEntries, sharesByEstimateNumber } = await findReplacedPay(context, invoice);
  const shares =
    identicalEntries ?? (await divideInvoice(context, invoice, sharesByEstimateNumber));
  for (const share of shares) {
    context.patchRecord(
      'payEntry',
      getPayEntryId(invoice.id, share.payeeId),
      buildPayEntryFields(invoice, share),
    );
  }
  const withPayees = context.patchRecord('invoice', invoice.id, {
    payeeIds: shares.map(({ payeeId }) => payeeId),
  });
  await postPayChanges(context, withPayees, context.changeId, {
    type: 'invoiced',
    date: invoice.issueDate,
  });
}
