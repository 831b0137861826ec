import { MINUTE_MS } from '@dentwright/domain/dates/durations.js';
import { getPeriod } from '@dentwright/domain/dates/periods.js';
import { buildPayStatement } from '@dentwright/domain/pay/payStatement.js';
import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { issueInvoice } from '../../../src/redux/invoices/invoiceThunks.js';
import { selectPayeeRows } from '../../../src/redux/pay/paySelectors.js';
import { correctPay, setPayRate } from '../../../src/redux/pay/payThunks.js';
import { createManualClock } from '../../support/manualClock.js';
import { buildPricePatch } from '../../support/memoryOrganization.js';
import { createEstimate } from '../../support/phoneActions.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

test("the month of pay changes at midnight in the business's time zone", async () => {
  const payeeId = 'owner-1';
  const clock = createManualClock(() => Date.parse('2027-01-31T23:59:00-10:00'));
  const phone = await startOfflineTestPhone({
    clock,
    user: { id: payeeId },
    records: [
      { kind: 'settings', id: SETTINGS_ID, businessName: 'Test PDR', timeZone: 'Pacific/Honolulu' },
      { kind: 'member', id: payeeId, name: 'Olivia', role: 'owner', status: 'active' },
    ],
  });
  await phone.dispatch(setPayRate({ payeeId, pct: 50 }));
  const estimate = await phone.loadRecord(
    'estimate',
    await createEstimate(phone, buildPricePatch(10_000)),
  );
  const { invoiceId } = await phone.dispatch(issueInvoice({ estimates: [estimate] }));

  clock.advance(2 * MINUTE_MS);
  await phone.dispatch(
    correctPay({ invoiceId, payeeId, shareCents: 6000, reason: 'Did the roof' }),
  );

  const rows = selectPayeeRows(phone.getState(), payeeId);
  const getEarnedCents = (date) => buildPayStatement(rows, getPeriod('month', date)).earnedCents;
  expect(['2027-01-01', '2027-02-01'].map(getEarnedCents)).toEqual([5000, 1000]);
});
