import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { issueInvoice } from '../../../src/redux/invoices/invoiceThunks.js';
import { createManualClock } from '../../support/manualClock.js';
import { buildPricePatch } from '../../support/memoryOrganization.js';
import { createEstimate } from '../../support/phoneActions.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

const RECORDS = [
  { kind: 'settings', id: SETTINGS_ID, businessName: 'Summit', timeZone: 'America/Denver' },
  { kind: 'customer', id: 'dealer', name: 'Metro Ford', termsDays: 30 },
];

/** Invoices a new estimate offline, on the evening of January 31 in Denver. */
async function invoiceNewEstimate(fields) {
  const clock = createManualClock(() => Date.parse('2027-02-01T03:00:00Z'));
  const phone = await startOfflineTestPhone({ clock, records: RECORDS });
  const estimateId = await createEstimate(phone, { ...buildPricePatch(8000), ...fields });
  const estimates = [await phone.loadRecord('estimate', estimateId)];
  const { invoiceId } = await phone.dispatch(issueInvoice({ estimates }));
  return phone.loadRecord('invoice', invoiceId);
}

test("numbers an invoice from the phone's series", async () => {
  expect((await invoiceNewEstimate()).number).toBe('IA-1001');
});

test("dates an invoice in the business's time zone", async () => {
  expect((await invoiceNewEstimate()).issueDate).toBe('2027-01-31');
});

test("sets the due date by the customer's terms", async () => {
  expect((await invoiceNewEstimate({ customerId: 'dealer' })).dueDate).toBe('2027-03-02');
});

test("bills work written before its customer was saved on that customer's terms", async () => {
  expect(await invoiceNewEstimate({ customerName: 'metro ford' })).toMatchObject({
    customerId: 'dealer',
    termsDays: 30,
  });
});
