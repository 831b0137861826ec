import {
  buildApprovalPayload,
  buildReopenPayload,
} from '@dentwright/domain/approvals/approvals.js';
import { TODAY } from '../../support/memoryOrganization.js';
import { buildTestInvoicePayload, buildTestPaymentPayload } from '../../support/populatedTeam.js';

/** The outcome for each caller: `applied`, or the code that refuses the change or the request. */
const expectOutcomes = (owner, otherOwner, fellowTechnician) => ({
  stranger: 'unauthorized',
  removedMember: 'member_removed',
  lapsedOwner: 'subscription_inactive',
  owner,
  otherOwner,
  fellowTechnician,
});

const PRIVATE = expectOutcomes('applied', 'not_found', 'not_found');
const PRIVATE_READ_ONLY = expectOutcomes('forbidden', 'forbidden', 'not_found');
const SHARED_READ_ONLY = expectOutcomes('forbidden', 'forbidden', 'forbidden');
const TEAM = ['owner', 'fellowTechnician'];
const OWNER = ['owner'];

/**
 * Every kind of record as `[kind, callers that receive it, outcomes of an edit, patch]`. Ids are
 * scoped to an organization, so an edit that is applied for the other owner writes their own record.
 */
export const KIND_TABLE = [
  ['settings', TEAM, expectOutcomes('applied', 'applied', 'forbidden'), { phone: '555' }],
  ['member', TEAM, SHARED_READ_ONLY, { role: 'owner' }],
  ['priceList', TEAM, SHARED_READ_ONLY, { archived: true }],
  ['priceListVersion', TEAM, SHARED_READ_ONLY, { prices: {} }],
  ['vinDigest', TEAM, SHARED_READ_ONLY, { vinHashes: {} }],
  ['riCatalogItem', TEAM, expectOutcomes('applied', 'not_found', 'forbidden'), { hours: 9 }],
  ['customer', OWNER, PRIVATE, { phone: '555' }],
  ['estimate', OWNER, PRIVATE, { notes: 'Edited' }],
  ['invoice', OWNER, PRIVATE_READ_ONLY, { totalCents: 1 }],
  ['payEntry', OWNER, PRIVATE_READ_ONLY, { shareCents: 1 }],
  ['payPlan', OWNER, expectOutcomes('applied', 'applied', 'not_found'), { payPct: 99 }],
  ['paySplit', OWNER, expectOutcomes('applied', 'applied', 'not_found'), { hostCutPct: 5 }],
  [
    'invoiceExport',
    OWNER,
    expectOutcomes('invalid_input', 'not_found', 'not_found'),
    { format: 'xero' },
  ],
];

const ledgerFields = { date: TODAY, reason: 'Agreed by phone' };

/** Every command as `[type, outcomes, buildPayload(fixture)]`. Rows run in order. */
export const COMMAND_TABLE = [
  ['reopenEstimate', PRIVATE, ({ approvedEstimate }) => buildReopenPayload(approvedEstimate)],
  [
    'approveEstimate',
    PRIVATE,
    ({ approvedEstimate }) => buildApprovalPayload({ ...approvedEstimate, approvals: {} }),
  ],
  [
    'reassignEstimate',
    PRIVATE,
    ({ draft, fellowTechnician }) => ({ estimateId: draft.id, authorId: fellowTechnician.userId }),
  ],
  ['issueInvoice', PRIVATE, ({ draft }) => buildTestInvoicePayload(draft)],
  [
    'recordPayment',
    PRIVATE,
    ({ unpaidInvoiceId }) => buildTestPaymentPayload(unpaidInvoiceId, 100),
  ],
  [
    'writeOffBalance',
    PRIVATE,
    ({ unpaidInvoiceId }) => ({ invoiceId: unpaidInvoiceId, cents: 100, ...ledgerFields }),
  ],
  [
    'transferCredit',
    PRIVATE,
    ({ overpaidInvoiceId, unpaidInvoiceId }) => ({
      fromInvoiceId: overpaidInvoiceId,
      toInvoiceId: unpaidInvoiceId,
      cents: 100,
      date: TODAY,
    }),
  ],
  [
    'reversePayment',
    PRIVATE,
    ({ paymentId, overpaidInvoiceId }) => ({
      entryId: paymentId,
      invoiceIds: [overpaidInvoiceId],
      ...ledgerFields,
    }),
  ],
  [
    'correctPay',
    PRIVATE,
    ({ unpaidInvoiceId, author }) => ({
      invoiceId: unpaidInvoiceId,
      payeeId: author.userId,
      shareCents: 100,
      ...ledgerFields,
    }),
  ],
  [
    'voidInvoice',
    PRIVATE,
    ({ unpaidInvoiceId }) => ({ invoiceId: unpaidInvoiceId, ...ledgerFields }),
  ],
];
