export const REVENUE_SERIES = [
  { label: 'Invoiced', fieldName: 'invoicedCents', color: 'chartSoft' },
  { label: 'Collected', fieldName: 'collectedCents', color: 'chartStrong' },
];
