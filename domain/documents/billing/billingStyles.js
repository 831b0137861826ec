/** The styles that invoices, receipts and statements add to those of the document parts. */
export const BILLING_STYLES = `
.fixed-columns { table-layout: fixed; }
.no-wrap { white-space: nowrap; }
.noted { border-bottom: 0; break-after: avoid; }
.noted td { padding-top: 2px; padding-bottom: 0; }
.note td { padding: 0 0 2px 12px; font-size: 11px; line-height: 14px; }
.stamp { display: flex; align-items: center; gap: 16px; border-width: 2px; }
.stamp strong { flex: none; font-size: 30px; line-height: 36px; letter-spacing: 0.06em; }
.closing { display: flex; align-items: flex-start; gap: 40px; break-inside: avoid; }
.closing-notes { flex: 0 1 360px; }
.closing .totals { flex: none; width: 300px; }
.parties section:first-child:not(:only-child) { flex-basis: 240px; }
`;
