const FIRST_NUMBER = 1001;

// Each kind has its own count, so that a series' invoices are numbered consecutively. No series
// starts with a vowel, so the prefix keeps an invoice's number distinct from every estimate's.
const PREFIXES_BY_KIND = { estimate: '', invoice: 'I' };

/** Returns the number, such as `B-1042`, that follows `issuedCount` others of `kind` in `series`. */
export function formatDocumentNumber({ kind, series, issuedCount }) {
  return `${PREFIXES_BY_KIND[kind]}${series}-${FIRST_NUMBER + issuedCount}`;
}
