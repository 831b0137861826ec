import { addDaysToDate, countDaysBetween } from '../dates/businessDate.js';
import { DAYS_PER_WEEK, getPeriod, isDateInPeriod } from '../dates/periods.js';
import { sumField } from '../money/sumField.js';

// A phone's chart has room for about 27 pairs of columns.
const MAX_DAY_COUNT_BY_WEEK = 26 * DAYS_PER_WEEK;
const MAX_DAY_COUNT_BY_MONTH = 2 * 366;

function chooseUnit({ startDate, endDate }) {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount <= MAX_DAY_COUNT_BY_WEEK) return 'week';
  return dayCount <= MAX_DAY_COUNT_BY_MONTH ? 'month' : 'year';
}

/** The first and last bucket are cut to `period`. */
function createBuckets(unit, period) {
  const buckets = [];
  let { startDate } = period;
  while (startDate <= period.endDate) {
    const unitEndDate = getPeriod(unit, startDate).endDate;
    const endDate = unitEndDate < period.endDate ? unitEndDate : period.endDate;
    buckets.push({ startDate, endDate, invoicedCents: 0, collectedCents: 0, writtenOffCents: 0 });
    startDate = addDaysToDate(endDate, 1);
  }
  return buckets;
}

/**
 * Sums invoice index rows over `period`, and for each of its weeks (months or years, if it is long).
 * Amounts include tax. A void or a reversal counts on its own date, so earlier figures never change.
 */
export function buildRevenueTimeline(invoiceRows, period) {
  const unit = chooseUnit(period);
  const buckets = createBuckets(unit, period);

  function addCents(fieldName, date, cents) {
    if (!isDateInPeriod(date, period)) return;
    buckets.find(({ endDate }) => date <= endDate)[fieldName] += cents;
  }

  for (const { issueDate, status, voidDate, totalCents, ledger = {} } of invoiceRows) {
    addCents('invoicedCents', issueDate, totalCents);
    if (status === 'void') addCents('invoicedCents', voidDate, -totalCents);
    for (const { type, date, cents } of Object.values(ledger)) {
      if (type === 'payment' || type === 'reversal') addCents('collectedCents', date, cents);
      if (type === 'writeOff') addCents('writtenOffCents', date, cents);
    }
  }
  return {
    unit,
    buckets,
    invoicedCents: sumField(buckets, 'invoicedCents'),
    collectedCents: sumField(buckets, 'collectedCents'),
    writtenOffCents: sumField(buckets, 'writtenOffCents'),
  };
}
