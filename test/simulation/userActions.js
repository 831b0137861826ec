import {
  buildApprovalPayload,
  buildReopenPayload,
} from '@dentwright/domain/approvals/approvals.js';
import { buildInvoicePayload } from '@dentwright/domain/invoices/invoicePayload.js';
import { addPhoto } from '../../src/redux/photos/photoThunks.js';
import { selectDefaultPricing } from '../../src/redux/prices/priceSelectors.js';
import { issueNumber, openRecord } from '../../src/redux/records/recordThunks.js';
import { saveRefusalAsDrafts } from '../../src/redux/sync/refusalThunks.js';
import { selectRefusals } from '../../src/redux/sync/syncSelectors.js';
import { toDataUri } from '../support/memoryFiles.js';
import { ESTIMATE_FIELDS } from '../support/phoneActions.js';
import { createTestJpeg } from '../support/photoImages.js';

const DATE = '2027-01-08';
const PHOTO_URI = toDataUri(await createTestJpeg({ width: 8, height: 8 }));

const ESTIMATE_PATCH_BUILDERS = [
  (value) => ({ color: `Color ${value}` }),
  (value) => ({ color: `Color ${value}`, notes: `Note ${value}` }),
  (value) => ({ panels: { hood: { dime: value } } }),
  (value) => ({ panels: { hood: { riCents: value } } }),
  (value) => ({ lines: { [`line-${value}`]: { description: `Line ${value}`, cents: value } } }),
];

const isListed = ({ deletedAt }) => !deletedAt;

async function createEstimate(session) {
  const number = await session.dispatch(issueNumber('estimate'));
  const pricing = selectDefaultPricing(session.getState(), { workType: 'retail' });
  await session.createRecord('estimate', { ...ESTIMATE_FIELDS, ...pricing, number });
}

async function editEstimate(session) {
  const estimate = await session.pickRecord('estimate', isListed);
  const buildPatch = session.pickItem(ESTIMATE_PATCH_BUILDERS);
  await session.editRecord(estimate, buildPatch(session.createUniqueNumber()));
}

async function tapPanelQuickly(session) {
  const estimate = await session.pickRecord('estimate', isListed);
  await session.dispatch(openRecord(estimate));
  const tapPanel = () =>
    session.editRecord(estimate, { panels: { hood: { dime: session.createUniqueNumber() } } });
  await Promise.all([tapPanel(), tapPanel(), tapPanel()]);
}

async function takePhoto(session) {
  const { id } = await session.pickRecord('estimate', isListed);
  const thunk = addPhoto({ estimateId: id, panelKey: 'hood', sourceUri: PHOTO_URI });
  await session.saveChange({ type: 'photo', id }, thunk);
}

async function deleteDraft(session) {
  const estimate = await session.pickRecord('estimate', isListed);
  const deletedAt = new Date(Date.parse(DATE) + session.createUniqueNumber()).toISOString();
  await session.editRecord(estimate, { deletedAt });
}

async function undoDeletion(session) {
  const estimate = await session.pickRecord('estimate', (row) => !isListed(row));
  await session.editRecord(estimate, { deletedAt: null });
}

function createCustomer(session) {
  return session.createRecord('customer', { name: `Customer ${session.createUniqueNumber()}` });
}

function editCustomer(session) {
  const patch = { contactName: `Contact ${session.createUniqueNumber()}` };
  return session.editRecord(session.pickResidentRecord('customer'), patch);
}

async function approveEstimate(session) {
  const estimate = await session.pickRecord('estimate', isListed);
  await session.runCommand('approveEstimate', buildApprovalPayload(estimate));
}

async function issueInvoice(session) {
  const isBillable = (row) => isListed(row) && row.status !== 'invoiced';
  const first = await session.pickRecord('estimate', isBillable);
  const second = await session.pickRecord('estimate', isBillable);
  const hasTwoCars = first.id !== second.id && session.random.drawBoolean(0.3);
  const payload = buildInvoicePayload({
    invoiceId: session.services.ids.createId(),
    number: await session.dispatch(issueNumber('invoice')),
    issueDate: DATE,
    estimates: hasTwoCars ? [first, second] : [first],
    settings: {},
  });
  await session.runCommand('issueInvoice', payload);
}

async function recordPayment(session) {
  const { id: invoiceId } = await session.pickRecord('invoice');
  const allocations = [{ invoiceId, cents: session.createUniqueNumber() }];
  await session.runCommand('recordPayment', {
    date: DATE,
    method: 'cash',
    reference: '',
    allocations,
  });
}

async function saveRefusalAsDraft(session, simulation) {
  const refusal = session.pickItem(selectRefusals(session.getState()));
  simulation.handledRefusals.push(refusal);
  simulation.savedDrafts.push(...(await session.dispatch(saveRefusalAsDrafts(refusal.id))));
}

async function reopenEstimate(session) {
  const estimate = await session.pickRecord('estimate', ({ status }) => status === 'approved');
  await session.runCommand('reopenEstimate', buildReopenPayload(estimate));
}

async function voidInvoice(session) {
  const invoice = await session.pickRecord('invoice', ({ status }) => status === 'issued');
  await session.runCommand('voidInvoice', {
    invoiceId: invoice.id,
    date: DATE,
    reason: 'Repriced',
  });
}

async function handOverEstimate(session, { backend }) {
  const estimate = await session.pickRecord('estimate', isListed);
  const { userId: authorId } = session.pickItem(
    backend.technicians.filter(({ userId }) => userId !== estimate.authorId),
  );
  await session.runCommand('reassignEstimate', { estimateId: estimate.id, authorId });
}

/** `[weight, action(session, simulation)]` pairs. */
const TECHNICIAN_ACTIONS = [
  [4, createEstimate],
  [10, editEstimate],
  [3, tapPanelQuickly],
  [1.5, takePhoto],
  [1.5, deleteDraft],
  [1, undoDeletion],
  [1, createCustomer],
  [2, editCustomer],
  [2, approveEstimate],
  [3, issueInvoice],
  [4, recordPayment],
  [1, saveRefusalAsDraft],
];

export const ACTIONS_BY_ROLE = {
  tech: TECHNICIAN_ACTIONS,
  owner: [...TECHNICIAN_ACTIONS, [2, reopenEstimate], [2, voidInvoice], [4, handOverEstimate]],
};
