import { DENT_SIZE_LABELS, DENT_SIZES } from '../panels/panels.js';

const getSizeName = (size) => DENT_SIZE_LABELS[size].toLowerCase();

export function describeCoinDents(count, size) {
  return `${count} ${getSizeName(size)}`;
}

export function describeHailDents(count, size) {
  const dents = `${count} hail ${count === 1 ? 'dent' : 'dents'}`;
  return size ? `${dents}, ${getSizeName(size)} size` : dents;
}

export function describeMeasuredDent({ lengthInches, crease }) {
  return `${lengthInches}-inch ${crease ? 'crease' : 'dent'}`;
}

function describeMeasuredDents(dents) {
  const countsByLabel = new Map();
  for (const label of dents.map(describeMeasuredDent)) {
    countsByLabel.set(label, (countsByLabel.get(label) ?? 0) + 1);
  }
  return [...countsByLabel].map(([label, count]) => (count > 1 ? `${count} × ${label}` : label));
}

export function describeOversizeDents(count) {
  return `${count} oversize`;
}

/** Describes all of a panel's dents in one label, for a line that prices them together. */
export function describeDamage(damage) {
  const parts = [
    ...DENT_SIZES.map((size) => damage[size] > 0 && describeCoinDents(damage[size], size)),
    damage.hailCount > 0 && describeHailDents(damage.hailCount, damage.hailSize),
    ...describeMeasuredDents(damage.dents),
    damage.oversize > 0 && describeOversizeDents(damage.oversize),
  ];
  return parts.filter(Boolean).join(', ') || 'Dent repair';
}
