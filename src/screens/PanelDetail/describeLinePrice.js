import { formatCents } from '@dentwright/domain/money/formatMoney.js';

/** Returns the price of the panel's line `keySuffix`, or null when it has no line of its own. */
export function describeLinePrice({ panelKey, lines }, keySuffix) {
  const line = lines.find(({ key }) => key === `${panelKey}:${keySuffix}`);
  if (!line) return null;
  return line.cents === null ? 'Needs a price' : formatCents(line.cents);
}
