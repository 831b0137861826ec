import { formatDate } from '../../dates/formatDate.js';
import { formatShortDate } from '../../dates/formatPeriod.js';
import { isDateInPeriod } from '../../dates/periods.js';
import { formatCents } from '../../money/formatMoney.js';
import {
  describePayJobs,
  describePosting,
  listAdjustments,
  PROVISIONAL_MESSAGE,
} from '../../pay/describePay.js';
import { joinParts } from '../../text/textParts.js';
import { buildColumnStyles, buildTextTable } from '../billing/billingParts.js';
import { BILLING_STYLES } from '../billing/billingStyles.js';
import { html } from '../html.js';
import { measureIntroHeightPx, renderIntro } from '../parts/intro.js';
import { renderPagedTable } from '../parts/pagedTable.js';
import { measureTotalsHeightPx, renderTotals } from '../parts/totals.js';
import { renderDocument } from '../renderDocument.js';

const TITLE = 'Pay statement';
const NOTICE_HEIGHT_PX = 44;
const VEHICLES_PER_ROW = 15;
const EXPLANATION =
  'Shares are of amounts before tax. A share is earned when the job is invoiced, and collected as the customer pays.';

const createColumn = (label, widthPx, fieldName, options) => ({
  label,
  widthPx,
  getText: (item) => item[fieldName],
  ...options,
});

const COLUMNS = [
  createColumn('Invoiced', 85, 'date', { isUnbreakable: true }),
  createColumn('Invoice', 80, 'invoiceNumber'),
  createColumn('Job', 285, 'job', { getDetail: ({ detail }) => detail }),
  createColumn('Earned', 90, 'earned', { isAmount: true }),
  createColumn('Collected', 90, 'collected', { isAmount: true }),
  createColumn('Outstanding', 90, 'outstanding', { isAmount: true }),
];

function describeShare({ row, postings }, jobs) {
  const share = joinParts([
    jobs.length === 1 && `Estimate ${jobs[0].estimateNumber}`,
    `${row.isProvisional ? 'Provisional share' : 'Share'} ${formatCents(row.shareCents)}`,
  ]);
  const adjustments = listAdjustments(postings).map(
    (posting) => `${formatShortDate(posting.date)} · ${describePosting(posting)}`,
  );
  return [share, ...adjustments].join('\n');
}

/** Returns a text for each table row, since one row cannot continue on the next page. */
function listVehicleTexts(jobs) {
  const texts = jobs.map(({ vehicleName, estimateNumber, cents }) =>
    joinParts([estimateNumber, vehicleName, formatCents(cents)]),
  );
  return Array.from({ length: Math.ceil(texts.length / VEHICLES_PER_ROW) }, (_, index) =>
    texts.slice(index * VEHICLES_PER_ROW, (index + 1) * VEHICLES_PER_ROW).join('\n'),
  );
}

/** An invoice of several vehicles lists them on the statement of the period in which it was issued. */
function listTableItems(line, jobs, period) {
  const { row } = line;
  const listsVehicles = jobs.length > 1 && isDateInPeriod(row.invoiceDate, period);
  const [firstVehicles, ...laterVehicles] = listsVehicles ? listVehicleTexts(jobs) : [];
  return [
    {
      date: formatDate(row.invoiceDate),
      invoiceNumber: row.invoiceNumber,
      job: describePayJobs(row),
      detail: joinParts([describeShare(line, jobs), firstVehicles], '\n'),
      earned: formatCents(line.earnedCents),
      collected: formatCents(line.collectedCents),
      outstanding: formatCents(line.outstandingCents),
    },
    ...laterVehicles.map((detail) => ({
      invoiceNumber: row.invoiceNumber,
      job: 'Continued',
      detail,
    })),
  ];
}

function buildTotals({ period, openingCents, earnedCents, collectedCents, outstandingCents }) {
  return {
    rows: [
      { label: `Outstanding before ${formatShortDate(period.startDate)}`, cents: openingCents },
      { label: 'Earned', cents: earnedCents },
      { label: 'Less collected', cents: collectedCents },
    ],
    total: { label: 'Outstanding', cents: outstandingCents },
  };
}

export function getPayStatementName({ statement: { period }, payeeName }) {
  return `${TITLE} ${period.startDate} to ${period.endDate} ${payeeName}`;
}

/**
 * Returns the HTML of a pay statement's PDF.
 *
 * @param {object} parameters.statement From `buildPayStatement`. A row may have `isProvisional`.
 * @param {Map<string, object[]>} parameters.jobsByEntryId The `jobs` of each line's pay entry.
 */
export function renderPayStatementDocument({ statement, payeeName, jobsByEntryId, settings }) {
  const { period, lines } = statement;
  const intro = {
    business: settings,
    title: TITLE,
    facts: [
      { label: 'From', value: formatDate(period.startDate) },
      { label: 'To', value: formatDate(period.endDate) },
    ],
    parties: [{ heading: 'For', name: payeeName, lines: [EXPLANATION] }],
  };
  const isProvisional = lines.some(({ row }) => row.isProvisional);
  const items = lines.flatMap((line) =>
    listTableItems(line, jobsByEntryId.get(line.row.id) ?? [], period),
  );
  const totals = buildTotals(statement);

  return renderDocument({
    title: getPayStatementName({ statement, payeeName }),
    styles: BILLING_STYLES + buildColumnStyles('pay', COLUMNS),
    body: [
      renderIntro(intro),
      isProvisional && html`<p class="notice">${PROVISIONAL_MESSAGE}</p>`,
      renderPagedTable({
        ...buildTextTable(
          'pay',
          COLUMNS,
          items.length > 0 ? items : [{ job: 'No jobs in this period' }],
        ),
        name: TITLE,
        offsetPx: measureIntroHeightPx(intro) + (isProvisional ? NOTICE_HEIGHT_PX : 0),
        trailingHeightPx: measureTotalsHeightPx(totals),
      }),
      renderTotals(totals),
    ],
  });
}
