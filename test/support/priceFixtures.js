import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';

/** The cells that the worked hail claim looks up: panel group, bracket minimum, size, cents. */
const HAIL_CLAIM_CELLS = [
  ['hood', 76, 'quarter', 65000],
  ['roof', 151, 'quarter', 115000],
  ['deck_lid', 51, 'nickel', 45000],
  ['roof_rail', 16, 'nickel', 25000],
  ['fender', 6, 'nickel', 15000],
  ['fender', 6, 'dime', 12500],
  ['door', 16, 'quarter', 25000],
  ['quarter_panel', 6, 'nickel', 15000],
];

function createHailClaimPrices() {
  // A JSON round trip also separates the tables that several starter panel groups share.
  const prices = JSON.parse(JSON.stringify(STARTER_PRICES.hailByPanel));
  for (const [panelGroup, min, size, cents] of HAIL_CLAIM_CELLS) {
    prices.hailTables[panelGroup].find((bracket) => bracket.min === min)[size] = cents;
  }
  return prices;
}

/**
 * The starter hail list with the claim's cells replaced: highest markup only, oversize 50.00 after
 * the markup, and automatic corrosion protection at 10.00 a panel up to 30.00.
 */
export const HAIL_CLAIM_PRICES = createHailClaimPrices();
export const HAIL_CLAIM_TOTAL_CENTS = 445850;

function createRiItem(index, name, hours, panelKey, shared = false) {
  const catalogItemId = `00000000-0000-4000-8000-00000000000${index}`;
  return [
    shared ? catalogItemId : `${catalogItemId}:${panelKey}`,
    { panelKey, catalogItemId, name, hours, rateCents: 6000, flatCents: null, shared },
  ];
}

/** An estimate patch. */
export const HAIL_CLAIM_DAMAGE = {
  panels: {
    hood: { hailCount: 85, hailSize: 'quarter', aluminum: true, oversize: 3 },
    roof: { hailCount: 160, hailSize: 'quarter', oversize: 4 },
    trunk: { hailCount: 55, hailSize: 'nickel' },
    l_rail: { hailCount: 22, hailSize: 'nickel' },
    r_rail: { hailCount: 18, hailSize: 'nickel' },
    l_fender: { hailCount: 12, hailSize: 'nickel' },
    r_fender: { hailCount: 8, hailSize: 'dime' },
    lf_door: { hailCount: 17, hailSize: 'quarter' },
    l_quarter: { hailCount: 14, hailSize: 'nickel' },
  },
  markups: {
    'l_rail:limited_access': { panelKey: 'l_rail', markupKey: 'limited_access' },
    'r_rail:limited_access': { panelKey: 'r_rail', markupKey: 'limited_access' },
  },
  riItems: Object.fromEntries([
    createRiItem(1, 'Headliner', 3, 'roof', true),
    createRiItem(2, 'Hood', 1.2, 'hood'),
    createRiItem(3, 'Hood insulator', 0.3, 'hood'),
    createRiItem(4, 'Deck lid or liftgate', 1, 'trunk'),
    createRiItem(5, 'Tail lamp', 0.3, 'l_quarter'),
    createRiItem(5, 'Tail lamp', 0.3, 'r_quarter'),
  ]),
};

/** An estimate patch, for the starter matrix or the starter by-the-inch list. */
export const RETAIL_DOOR_DAMAGE = {
  panels: { lf_door: { aluminum: true, riCents: 5000 } },
  dents: {
    '00000000-0000-4000-8000-0000000000a1': { panelKey: 'lf_door', lengthInches: 4, crease: true },
    '00000000-0000-4000-8000-0000000000a2': { panelKey: 'lf_door', lengthInches: 1, crease: false },
    '00000000-0000-4000-8000-0000000000a3': { panelKey: 'lf_door', lengthInches: 1, crease: false },
  },
};
