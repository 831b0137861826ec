import { DENT_SIZE_LABELS, DENT_SIZES } from '../../panels/panels.js';
import { PANEL_GROUP_KEYS, PANEL_GROUPS } from '../panelGroups.js';

export function createUnpricedBracket({ min, max }) {
  return { min, max, dime: null, nickel: null, quarter: null, half: null };
}

/** Converts the cells of parseHailSheet to the `hailTables` of a hail-by-panel list. */
export function buildHailTables(cells) {
  const hailTables = Object.fromEntries(PANEL_GROUP_KEYS.map((key) => [key, []]));
  for (const cell of cells) {
    const table = hailTables[cell.panel];
    if (!table.some(({ min }) => min === cell.min)) table.push(createUnpricedBracket(cell));
    table.find(({ min }) => min === cell.min)[cell.size] = cell.priceCents;
  }
  for (const table of Object.values(hailTables))
    table.sort((first, second) => first.min - second.min);
  return hailTables;
}

/** Returns spreadsheet rows, with prices in dollars, in a layout that parseHailSheet reads back. */
export function buildHailSheetRows(hailTables) {
  const header = ['Panel', 'Min dents', 'Max dents', ...Object.values(DENT_SIZE_LABELS)];
  const rows = PANEL_GROUPS.flatMap(({ key, label }) =>
    hailTables[key].map((bracket) => [
      label,
      bracket.min,
      bracket.max,
      ...DENT_SIZES.map((size) => (bracket[size] === null ? null : bracket[size] / 100)),
    ]),
  );
  return [header, ...rows];
}
