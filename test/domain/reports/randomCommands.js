import { addDaysToDate } from '@dentwright/domain/dates/businessDate.js';
import {
  getCreditCents,
  getOwedCents,
  isInvoiceOpen,
} from '@dentwright/domain/invoices/invoiceState.js';
import { listLedgerEntries } from '@dentwright/domain/invoices/ledger.js';
import { allocatePayment, canReverseEntry } from '@dentwright/domain/invoices/payments.js';
import { HOST_PAYEE_ID } from '@dentwright/domain/pay/payKinds.js';
import { buildPricePatch, COLLEAGUE, OWNER, TECHNICIAN } from '../../support/memoryOrganization.js';

export const CUSTOMER_NAMES = ['Metro Ford', '=Lakeside, "Motors"'];
const MEMBERS = [OWNER, TECHNICIAN, COLLEAGUE];
const PAYEE_IDS = [...MEMBERS.map(({ userId }) => userId), HOST_PAYEE_ID];

const pickItem = (items, { index }) => items[index % items.length];
const isIssued = ({ status }) => status === 'issued';

function createJob(organization, step, job) {
  const { workType, cents, taxRatePct, adjustmentPct, splitPct } = job;
  const estimateId = organization.createEstimate(pickItem(MEMBERS, job), {
    customerName: pickItem(CUSTOMER_NAMES, step),
    workType,
    taxRatePct,
    adjustmentPct,
    panels: { hood: { riCents: job.index } },
    ...buildPricePatch(cents),
  });
  if (splitPct !== null) {
    const shares = [
      { userId: TECHNICIAN.userId, pct: splitPct },
      { userId: COLLEAGUE.userId, pct: 100 - splitPct },
    ];
    organization.editRecord(OWNER, 'paySplit', estimateId, { shares, hostCutPct: job.hostCutPct });
  }
  return estimateId;
}

function listCustomerInvoices(organization, { customer }) {
  return organization
    .listRecords('invoice')
    .filter((invoice) => invoice.customer.name === customer.name);
}

const listReversibleEntries = (invoice) =>
  listLedgerEntries(invoice).filter((entry) => canReverseEntry(invoice, entry));

async function payInvoices({ organization, receipts }, invoices, cents, date) {
  const allocations = allocatePayment(cents, invoices);
  const payload = { date, method: 'check', reference: '', allocations };
  const paymentId = await organization.runCommand(OWNER, 'recordPayment', payload);
  receipts.push({ paymentId, date, cents });
}

/**
 * What a business can do. `run(business, step, invoice)` gets an invoice that `canTarget` accepts.
 * Money that changes hands is also noted in `business.receipts`, apart from the code under test.
 */
export const RANDOM_COMMANDS = {
  issueInvoice: {
    run({ organization }, step) {
      const estimateIds = step.jobs.map((job) => createJob(organization, step, job));
      return organization.issueInvoice(OWNER, estimateIds, { issueDate: step.date, termsDays: 15 });
    },
  },
  issueOnTwoPhones: {
    async run({ organization }, step) {
      const estimateIds = [createJob(organization, step, step.jobs[0])];
      const stalePayload = organization.prepareInvoice(estimateIds, { issueDate: step.date });
      await organization.issueInvoice(OWNER, estimateIds, { issueDate: step.date });
      await organization.runCommand(OWNER, 'issueInvoice', stalePayload);
    },
  },
  invoiceSupplement: {
    canTarget: isIssued,
    run({ organization }, step, invoice) {
      const { estimateId } = pickItem(invoice.vehicles, step);
      const lines = {
        [`extra-${step.index}`]: { description: 'Hidden damage', cents: step.cents },
      };
      organization.editRecord(OWNER, 'estimate', estimateId, { lines });
      return organization.issueInvoice(OWNER, [estimateId], {
        issueDate: step.date,
        currentPriceEstimateIds: [estimateId],
      });
    },
  },
  payAnyAmount: {
    canTarget: () => true,
    run: (business, { cents, date }, invoice) => payInvoices(business, [invoice], cents, date),
  },
  payWithEarlierDate: {
    canTarget: () => true,
    run: (business, { cents, date, index }, invoice) =>
      payInvoices(business, [invoice], cents, addDaysToDate(date, -(index % 25))),
  },
  payBalance: {
    canTarget: isInvoiceOpen,
    run: (business, { date }, invoice) =>
      payInvoices(business, [invoice], getOwedCents(invoice), date),
  },
  paySeveralInvoices: {
    canTarget: isInvoiceOpen,
    run: (business, { cents, date }, invoice) =>
      payInvoices(business, listCustomerInvoices(business.organization, invoice), 3 * cents, date),
  },
  reverseEntry: {
    canTarget: (invoice) => listReversibleEntries(invoice).length > 0,
    async run({ organization, receipts }, step, invoice) {
      const { date } = step;
      const entryId = pickItem(listReversibleEntries(invoice), step).id;
      const invoiceIds = organization
        .listRecords('invoice')
        .filter(({ ledger }) => ledger?.[entryId])
        .map(({ id }) => id);
      await organization.reversePayment(OWNER, { entryId, invoiceIds, date });
      const receipt = receipts.find(({ paymentId }) => paymentId === entryId);
      if (receipt) receipts.push({ date, cents: -receipt.cents });
    },
  },
  writeOffBalance: {
    canTarget: isInvoiceOpen,
    run: ({ organization }, { cents, date }, invoice) =>
      organization.writeOffBalance(OWNER, {
        invoiceId: invoice.id,
        cents: Math.min(cents, getOwedCents(invoice)),
        date,
      }),
  },
  moveCredit: {
    canTarget: (invoice) => getCreditCents(invoice) > 0,
    run: ({ organization }, step, invoice) =>
      organization.runCommand(OWNER, 'transferCredit', {
        fromInvoiceId: invoice.id,
        toInvoiceId: pickItem(listCustomerInvoices(organization, invoice), step.jobs[0]).id,
        cents: Math.min(step.cents, getCreditCents(invoice)),
        date: step.date,
      }),
  },
  voidInvoice: {
    canTarget: isIssued,
    run: ({ organization }, { date }, invoice) =>
      organization.voidInvoice(OWNER, { invoiceId: invoice.id, date }),
  },
  reissueInvoice: {
    canTarget: isIssued,
    run: ({ organization }, { date }, invoice) =>
      organization.voidAndReissue(OWNER, invoice.id, { date }),
  },
  reissueWithoutVehicle: {
    canTarget: isIssued,
    run: ({ organization }, step, invoice) =>
      organization.voidAndReissue(OWNER, invoice.id, {
        date: step.date,
        reopenEstimateId: pickItem(invoice.vehicles, step).estimateId,
      }),
  },
  correctPay: {
    canTarget: isIssued,
    run: ({ organization }, step, invoice) =>
      organization.correctPay(OWNER, {
        invoiceId: invoice.id,
        payeeId: pickItem(PAYEE_IDS, step.jobs[0]),
        shareCents: step.cents % (invoice.subtotalCents + 1),
        date: step.date,
      }),
  },
  changePayRate: {
    run: ({ organization }, step) =>
      organization.editRecord(OWNER, 'payPlan', pickItem(MEMBERS, step).userId, {
        payPct: (step.cents % 10_001) / 100,
      }),
  },
};

/** Returns false if no invoice suits the step's command. */
export async function runRandomCommand(business, step) {
  const { canTarget, run } = RANDOM_COMMANDS[step.commandName];
  const invoice =
    canTarget && pickItem(business.organization.listRecords('invoice').filter(canTarget), step);
  if (canTarget && !invoice) return false;
  await run(business, step, invoice);
  return true;
}
