import { formatCents, formatCentsCompact } from '@dentwright/domain/money/formatMoney.js';

const TARGET_STEP_COUNT = 4;
const MIN_STEP_CENTS = 100;
const STEP_FACTORS = [1, 2, 5, 10];
const ABBREVIATIONS = [
  { suffix: 'M', divisor: 1_000_000 },
  { suffix: 'k', divisor: 1000 },
];

/** Returns ascending round amounts that include zero and enclose all of `amountsCents`. */
export function listAxisTicks(amountsCents) {
  const minCents = Math.min(0, ...amountsCents);
  const maxCents = Math.max(0, ...amountsCents);
  const roughStep = Math.max(MIN_STEP_CENTS, (maxCents - minCents) / TARGET_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * STEP_FACTORS.find((factor) => factor * magnitude >= roughStep);
  const firstIndex = Math.floor(minCents / step);
  const stepCount = Math.max(1, Math.ceil(maxCents / step) - firstIndex);
  return Array.from({ length: stepCount + 1 }, (_, index) => (firstIndex + index) * step);
}

/** 50000 → "$500"; 150000 → "$1.5k". */
export function formatAxisTick(cents) {
  const abbreviation = ABBREVIATIONS.find(({ divisor }) => Math.abs(cents) >= divisor * 100);
  if (!abbreviation) return formatCentsCompact(cents);
  const amount = formatCents(Math.round(cents / abbreviation.divisor));
  return amount.replace(/\.00$|0$/, '') + abbreviation.suffix;
}
