import { selectVoidNotices } from '../../../src/redux/invoices/invoiceSelectors.js';
import { dismissVoidNotice } from '../../../src/redux/invoices/invoiceThunks.js';
import { COLLEAGUE, OWNER, TECHNICIAN, TODAY } from '../../support/memoryOrganization.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

const DUPLICATE = {
  kind: 'invoice',
  id: 'duplicate',
  authorId: TECHNICIAN.userId,
  status: 'void',
  voidCause: 'duplicate',
  voidDate: TODAY,
  customer: { name: 'Metro Ford' },
  vehicles: [],
};

function startPhone({ userId, role }, invoiceFields) {
  return startOfflineTestPhone({
    user: { id: userId, role },
    records: [{ ...DUPLICATE, ...invoiceFields }],
  });
}

const countNotices = (phone) => selectVoidNotices(phone.getState(), TODAY).length;

test.each([
  ['its author is told of a duplicate', TECHNICIAN, {}, 1],
  ['the owner is told of a duplicate', OWNER, {}, 1],
  ['an invoice of a changed estimate is announced', OWNER, { voidCause: 'changed' }, 1],
  ['another technician is not told', COLLEAGUE, {}, 0],
  ["the owner's own void is not announced", OWNER, { voidCause: 'owner' }, 0],
  ["last year's duplicate is not announced", OWNER, { voidDate: '2026-01-08' }, 0],
])('%s', async (title, actor, invoiceFields, expectedCount) => {
  expect(countNotices(await startPhone(actor, invoiceFields))).toBe(expectedCount);
});

test('a dismissed notice stays away after a restart', async () => {
  const phone = await startPhone(OWNER);
  await phone.dispatch(dismissVoidNotice(DUPLICATE.id));
  await phone.restart();
  expect(countNotices(phone)).toBe(0);
});
