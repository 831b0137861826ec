import { estimateKind } from '@dentwright/domain/estimates/estimateKind.js';
import {
  isBillable,
  listBillableCustomers,
  previewInvoiceTotal,
} from '@dentwright/domain/invoices/billableEstimates.js';
import { createEstimateFixture } from '../../support/estimateFixture.js';
import { buildPricePatch } from '../../support/memoryOrganization.js';

describe('an invoiced estimate', () => {
  let fixture;
  const getRow = () => estimateKind.toIndexRow(fixture.getEstimate());

  beforeEach(async () => {
    fixture = createEstimateFixture({ taxRatePct: 10, ...buildPricePatch(1000) });
    await fixture.issueInvoice();
  });

  test('is not billable again', () => {
    expect(isBillable(getRow())).toBe(false);
  });

  test('is not billable while its supplement waits for approval', () => {
    fixture.edit(buildPricePatch(6000));
    expect(isBillable(getRow())).toBe(false);
  });

  test('is not billable after a lower price was approved', async () => {
    fixture.edit(buildPricePatch(500));
    await fixture.approve();
    expect(isBillable(getRow())).toBe(false);
  });

  test('is offered at the amount of its approved supplement', async () => {
    fixture.edit(buildPricePatch(6000));
    await fixture.approve();
    expect(listBillableCustomers([getRow()], [])).toMatchObject([
      { estimateCount: 1, cents: 5000 },
    ]);
  });

  test("adds only its supplement and that supplement's tax to an invoice", async () => {
    fixture.edit(buildPricePatch(6000));
    await fixture.approve();
    const item = { estimate: fixture.getEstimate(), priced: fixture.getVersion().priced };
    expect(previewInvoiceTotal([item], [])).toEqual({ totalCents: 5500, taxCents: 500 });
  });
});

test('lists a customer once, with the work written before they were saved', () => {
  const rows = [
    { status: 'draft', total: 8000, customerId: 'dealer', customerName: 'Metro Ford' },
    { status: 'draft', total: 8000, customerName: 'metro ford' },
  ];
  expect(listBillableCustomers(rows, [{ id: 'dealer', name: 'Metro Ford' }])).toMatchObject([
    { customerId: 'dealer', estimateCount: 2 },
  ]);
});
