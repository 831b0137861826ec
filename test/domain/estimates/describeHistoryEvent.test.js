import { describeHistoryEvent } from '@dentwright/domain/estimates/describeHistoryEvent.js';
import { listHistory } from '@dentwright/domain/estimates/history.js';
import { createEstimateFixture, SIGNED_BY_DANA } from '../../support/estimateFixture.js';

test('describes an estimate from creation to payment, with tax in its totals', async () => {
  const fixture = createEstimateFixture({ taxRatePct: 10 });
  await fixture.approve();
  await fixture.reopen();
  await fixture.approve(SIGNED_BY_DANA);
  fixture.edit({ panels: { hood: { overrideCents: 20000, overrideReason: 'Braced' } } });
  await fixture.approve({ party: 'insurer' });
  await fixture.recordPayment(await fixture.issueInvoice(), 22000);
  const estimate = fixture.getEstimate();

  expect(listHistory(estimate).map((event) => describeHistoryEvent(event, estimate))).toMatchObject(
    [
      { title: 'Created' },
      { title: 'Approved by the customer', detail: 'Recorded by the shop · No longer in force' },
      { title: 'Moved back to draft' },
      { title: 'Approved by Dana (customer)', detail: 'Signed in person', cents: 13200 },
      { title: 'Hood price overridden', detail: 'Braced', cents: 20000 },
      { title: 'Supplement 1 approved by the insurer', cents: 22000 },
      { title: 'Invoiced', cents: 22000 },
      { title: 'Paid' },
    ],
  );
});
