import { randomUUID } from 'node:crypto';
import {
  buildApprovalPayload,
  buildReopenPayload,
} from '@dentwright/domain/approvals/approvals.js';
import { createSavedCustomerFinder } from '@dentwright/domain/customers/customerKey.js';
import { getBusinessDate } from '@dentwright/domain/dates/businessDate.js';
import { listActiveBillings } from '@dentwright/domain/invoices/billings.js';
import { buildInvoicePayload } from '@dentwright/domain/invoices/invoicePayload.js';
import { buildVoidAndReissuePayload } from '@dentwright/domain/invoices/voidPayload.js';
import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { assertOwner } from '@dentwright/domain/sync/audience.js';
import { canSeeRecord } from '@dentwright/domain/sync/recordKinds.js';
import { createFieldError } from '../errors/ApiError.js';
import { issueApiNumber } from '../sync/numberSeries.js';
import { applyServerCommand } from '../sync/serverChanges.js';

function markApproved({ runCommand }, estimate) {
  return runCommand('approveEstimate', buildApprovalPayload(estimate));
}

async function markInvoiced(
  { transaction, member, runCommand, issueInvoiceIdentity, settings, date },
  estimate,
) {
  const customers = await transaction.listRecords('customer');
  const findSavedCustomer = createSavedCustomerFinder(
    customers.filter((customer) => canSeeRecord(member, customer)),
  );
  const payload = buildInvoicePayload({
    ...(await issueInvoiceIdentity()),
    issueDate: date,
    estimates: [estimate],
    settings,
    customer: findSavedCustomer(estimate),
  });
  await runCommand('issueInvoice', payload);
}

async function moveBackToDraft(
  { transaction, member, runCommand, issueInvoiceIdentity, settings, date },
  estimate,
) {
  assertOwner(member, 'move an estimate back to draft');
  for (const billing of listActiveBillings(estimate).reverse()) {
    const billed = await transaction.getRecord('invoice', billing.id);
    const payload = await buildVoidAndReissuePayload({
      invoice: billed,
      estimates: await transaction.getRecords(
        'estimate',
        billed.vehicles.map(({ estimateId }) => estimateId),
      ),
      settings,
      date,
      reopenEstimateId: estimate.id,
      issueInvoiceIdentity,
    });
    await runCommand('voidInvoice', payload);
  }
  await runCommand('reopenEstimate', buildReopenPayload(estimate));
}

const TRANSITIONS = {
  draft: { approved: markApproved },
  approved: { invoiced: markInvoiced, draft: moveBackToDraft },
  invoiced: { draft: moveBackToDraft },
};

/** Runs the commands that a phone would send to move `estimate` to `status`. */
export async function changeEstimateStatus({ app, transaction, member }, estimate, status) {
  if (status === estimate.status) return;
  const runTransition = TRANSITIONS[estimate.status][status];
  if (!runTransition) {
    const message = `An estimate cannot go from ${estimate.status} to ${status}`;
    throw createFieldError(409, 'invalid_status', 'status', message);
  }
  const settings = await transaction.getRecord('settings', SETTINGS_ID);
  const context = {
    transaction,
    member,
    settings,
    date: getBusinessDate(transaction.now, settings.timeZone),
    runCommand: (type, payload) => applyServerCommand(transaction, member, type, payload),
    issueInvoiceIdentity: async () => ({
      invoiceId: randomUUID(),
      number: await issueApiNumber(app, transaction, member.orgId),
    }),
  };
  await runTransition(context, estimate);
}
