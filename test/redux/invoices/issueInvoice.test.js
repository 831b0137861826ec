import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { issueInvoice } from '../../../src/redux/invoices/invoiceThunks.js';
import { createManualClock } from '../../support/manualClock.js';
import { buildPricePatch } from '../../support/memoryOrganization.js';
import { createEstimate } from '../../support/phoneActions.js';
import { ESTIMATE_FIELDS } from '../../support/syncClient.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

test("dates an offline invoice in the business's time zone, on the customer's terms", async () => {
  const phone = await startOfflineTestPhone({
    clock: createManualClock(() => Date.parse('2027-02-01T03:00:00Z')),
    records: [
      { kind: 'settings', id: SETTINGS_ID, businessName: 'Summit', timeZone: 'America/Denver' },
      { kind: 'customer', id: 'dealer', name: 'Metro Ford', termsDays: 30 },
      {
        ...ESTIMATE_FIELDS,
        ...buildPricePatch(8000),
        kind: 'estimate',
        id: 'estimate-1',
        number: 'A-1',
        status: 'draft',
        customerId: 'dealer',
      },
    ],
  });
  const estimates = [await phone.loadRecord('estimate', 'estimate-1')];

  const { invoiceId } = await phone.dispatch(issueInvoice({ estimates }));

  expect(await phone.loadRecord('invoice', invoiceId)).toMatchObject({
    number: 'A-1001',
    issueDate: '2027-01-31',
    dueDate: '2027-03-02',
  });
});

test("bills work written before its customer was saved on that customer's terms", async () => {
  const phone = await startOfflineTestPhone({
    records: [{ kind: 'customer', id: 'dealer', name: 'Metro Ford', termsDays: 30 }],
  });
  const estimateId = await createEstimate(phone, { customerName: 'metro ford' });
  const estimates = [await phone.loadRecord('estimate', estimateId)];

  const { invoiceId } = await phone.dispatch(issueInvoice({ estimates }));

  expect(await phone.loadRecord('invoice', invoiceId)).toMatchObject({
    customerId: 'dealer',
    termsDays: 30,
  });
});
