import { getPeriod } from '@dentwright/domain/dates/periods.js';
import { renderPayStatementDocument } from '@dentwright/domain/documents/pay/payStatementDocument.js';
import { payEntryKind } from '@dentwright/domain/pay/payKinds.js';
import { buildPayStatement } from '@dentwright/domain/pay/payStatement.js';
import { getHtmlText } from '../../support/getHtmlText.js';

const PAY_ENTRY = {
  id: 'entry',
  invoiceNumber: 'A-1001',
  invoiceDate: '2027-01-08',
  shareCents: 4000,
  jobs: Array.from({ length: 40 }, (_, index) => ({
    estimateNumber: `B-${index}`,
    vehicleName: '2021 Honda Accord',
    cents: 100,
  })),
  postings: {
    first: { type: 'invoiced', date: '2027-01-08', earnedCents: 4000, collectedCents: 0 },
  },
};

function renderStatementText(rowFields) {
  const row = { ...payEntryKind.toIndexRow(PAY_ENTRY), ...rowFields };
  return getHtmlText(
    renderPayStatementDocument({
      statement: buildPayStatement([row], getPeriod('month', PAY_ENTRY.invoiceDate)),
      payeeName: 'Tess Okafor',
      jobsByEntryId: new Map([[PAY_ENTRY.id, PAY_ENTRY.jobs]]),
      settings: { businessName: 'Test PDR' },
    }),
  );
}

test('every vehicle of a long invoice is listed once', () => {
  expect(renderStatementText().match(/B-\d+/g)).toEqual(
    PAY_ENTRY.jobs.map(({ estimateNumber }) => estimateNumber),
  );
});

test('a share that has not synced is printed as provisional', () => {
  expect(renderStatementText({ isProvisional: true })).toContain('Provisional share $40.00');
});
