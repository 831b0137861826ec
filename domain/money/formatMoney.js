const MINUS_SIGN = '\u2212';

function groupThousands(digits) {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

function splitCents(cents) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return { dollars: digits.slice(0, -2), fraction: digits.slice(-2) };
}

/** 120050 → "$1,200.50"; -500 → "−$5.00". */
export function formatCents(cents) {
  const { dollars, fraction } = splitCents(cents);
  return `${cents < 0 ? MINUS_SIGN : ''}$${groupThousands(dollars)}.${fraction}`;
}

/** Omits a zero fraction, for tight spaces: 20000 → "$200"; 96250 → "$962.50". */
export function formatCentsCompact(cents) {
  return formatCents(cents).replace(/\.00$/, '');
}

/** No symbol or grouping, for text fields and CSV files: 120050 → "1200.50"; -500 → "-5.00". */
export function formatCentsPlain(cents) {
  const { dollars, fraction } = splitCents(cents);
  return `${cents < 0 ? '-' : ''}${dollars}.${fraction}`;
}

/** 500 → "+$5.00"; -500 → "−$5.00". */
export function formatDifference(cents) {
  return `${cents > 0 ? '+' : ''}${formatCents(cents)}`;
}
