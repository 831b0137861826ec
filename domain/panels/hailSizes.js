import { DENT_SIZES } from './panels.js';

export const lacksHailSize = (panel) => panel.hailCount > 0 && !panel.hailSize;

/** The size with the most hail dents on the vehicle, or null if no counted panel has a size. */
export function findMajorityHailSize({ panels = {} }) {
  const dentCounts = DENT_SIZES.map((size) =>
    Object.values(panels)
      .filter(({ hailSize }) => hailSize === size)
      .reduce((sum, { hailCount = 0 }) => sum + hailCount, 0),
  );
  const highestCount = Math.max(...dentCounts);
  return highestCount > 0 ? DENT_SIZES[dentCounts.indexOf(highestCount)] : null;
}

/** Gives `hailSize` to every panel whose hail was counted without a size. */
export function createMissingHailSizePatch({ panels = {} }, hailSize) {
  const entries = Object.entries(panels)
    .filter(([, panel]) => lacksHailSize(panel))
    .map(([panelKey]) => [panelKey, { hailSize }]);
  return { panels: Object.fromEntries(entries) };
}
