import { STANDARD_MARKUPS } from './standardMarkups.js';

const toCents = (dollars) => (dollars === null ? null : dollars * 100);

const CORROSION_PROTECTION = {
  key: 'corrosion_protection',
  name: 'Corrosion protection',
  cents: 1000,
  vehicleCapCents: 3000,
  automatic: false,
};

const COMMON_RULES = {
  oversizeCents: 5000,
  markUpOversize: true,
  markups: STANDARD_MARKUPS,
  stacking: 'added',
  markupCapPct: null,
  charges: [CORROSION_PROTECTION],
};

/** Dollars per bracket: 1, 2–5, 6–10, 11–20, 21–35, 36–50, 51+. */
const MATRIX_CELLS = {
  dime: [65, 90, 135, 200, 285, 375, 475].map(toCents),
  nickel: [75, 100, 155, 230, 325, 425, 550].map(toCents),
  quarter: [85, 120, 180, 265, 375, 490, 625].map(toCents),
  half: [110, 150, 220, 320, 450, 590, 750].map(toCents),
  hail: [85, 125, 185, 275, 375, 450, 650].map(toCents),
};

const INCH_RATES = {
  // Longest length in inches, dollars for a dent, dollars for a crease.
  brackets: [
    [1, 125, 175],
    [2, 175, 250],
    [3, 225, 325],
    [4, 275, 400],
    [5, 325, 475],
    [6, 375, 550],
    [8, 475, 675],
    [10, 575, 800],
    [12, 675, 925],
    [18, 900, 1250],
    [24, 1150, 1575],
  ].map(([maxInches, dent, crease]) => ({
    maxInches,
    dentCents: toCents(dent),
    creaseCents: toCents(crease),
  })),
  additionalDent: { mode: 'amount', cents: 5000 },
};

const HAIL_BRACKET_MAXIMUMS = [5, 15, 30, 50, 75, 100, 150, 200, 300];

/** Each row holds one bracket's dollars for dime, nickel, quarter and half-dollar. */
function createHailTable(rows) {
  return rows.map((row, index) => {
    const [dime, nickel, quarter, half] = row.map(toCents);
    const min = (HAIL_BRACKET_MAXIMUMS[index - 1] ?? 0) + 1;
    return { min, max: HAIL_BRACKET_MAXIMUMS[index], dime, nickel, quarter, half };
  });
}

const SIDE_PANEL_TABLE = createHailTable([
  [95, 115, 140, 170],
  [145, 175, 210, 255],
  [210, 255, 305, 370],
  [305, 365, 435, 520],
  [410, 490, 585, null],
]);

const NARROW_PANEL_TABLE = createHailTable([
  [105, 130, 155, 190],
  [160, 195, 235, 285],
  [235, 285, 340, 415],
  [340, 430, 510, null],
]);

const HAIL_TABLES = {
  hood: createHailTable([
    [105, 130, 155, 190],
    [160, 205, 245, 295],
    [235, 285, 340, 415],
    [345, 415, 495, 595],
    [440, 515, 610, 740],
    [535, 640, 765, 910],
    [655, 785, 940, null],
    [790, 945, null, null],
  ]),
  roof: createHailTable([
    [130, 160, 190, 235],
    [210, 260, 310, 380],
    [305, 365, 435, 520],
    [435, 515, 615, 735],
    [560, 665, 795, 955],
    [680, 810, 965, 1140],
    [805, 955, 1145, 1370],
    [995, 1165, 1390, 1690],
    [1215, 1440, 1715, null],
  ]),
  deck_lid: createHailTable([
    [95, 120, 145, 180],
    [150, 185, 230, 280],
    [215, 265, 320, 385],
    [320, 385, 465, 555],
    [445, 520, 605, 715],
    [530, 635, 755, null],
    [645, 770, null, null],
  ]),
  roof_rail: NARROW_PANEL_TABLE,
  fender: SIDE_PANEL_TABLE,
  door: SIDE_PANEL_TABLE,
  quarter_panel: SIDE_PANEL_TABLE,
  cab_corner: NARROW_PANEL_TABLE,
  cowl_other: NARROW_PANEL_TABLE,
};

/** The prices that a new organization, and each new list, starts with, by list type. */
export const STARTER_PRICES = {
  matrix: { listType: 'matrix', cells: MATRIX_CELLS, inchRates: INCH_RATES, ...COMMON_RULES },
  hailByPanel: {
    listType: 'hailByPanel',
    hailTables: HAIL_TABLES,
    ...COMMON_RULES,
    markUpOversize: false,
    stacking: 'highest',
    charges: [{ ...CORROSION_PROTECTION, automatic: true }],
  },
  byInch: { listType: 'byInch', inchRates: INCH_RATES, ...COMMON_RULES },
  flat: {
    listType: 'flat',
    flatRate: { per: 'car', cents: 8000 },
    ...COMMON_RULES,
    oversizeCents: 0,
  },
};
