import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { MODELS } from './sampleVehicles.js';

/**
 * A job is one visit to one customer. `memberIndex` 0 is the owner. Each of its `cars` holds estimate
 * fields, plus `riNames` by panel and `photoPanelKeys`. A payment without `cents` pays the balance.
 */
const { accord, camry, f150, odyssey, telluride } = MODELS;

const LOT_DAMAGE = [
  { lf_door: { quarter: 2 } },
  { hood: { dime: 3, aluminum: true } },
  { r_quarter: { nickel: 1 }, rr_door: { dime: 2 } },
  { trunk: { half: 1 } },
  { l_fender: { quarter: 1 }, lr_door: { nickel: 3 } },
];

function listLotCars(firstStockNumber, carCount) {
  return Array.from({ length: carCount }, (_, index) => {
    const stockNumber = firstStockNumber + index;
    return {
      model: Object.values(MODELS)[stockNumber % LOT_DAMAGE.length],
      panels: LOT_DAMAGE[stockNumber % LOT_DAMAGE.length],
      stockNumber: String(stockNumber).padStart(5, '0'),
    };
  });
}

const ROUTE = { workType: 'route', customerName: 'Lakeside Motors', memberIndex: 1 };
const AUCTION = { workType: 'wholesale', customerName: 'Front Range Auto Auction', memberIndex: 2 };
const RETAIL = { workType: 'retail', memberIndex: 0 };
const HAIL = { workType: 'hail', memberIndex: 0, listType: STARTER_PRICES.hailByPanel.listType };

function buildPaidRouteDay(daysAgo, firstStockNumber, carCount) {
  return {
    ...ROUTE,
    daysAgo,
    cars: listLotCars(firstStockNumber, carCount),
    status: 'invoiced',
    poNumber: `PO-${firstStockNumber + 1400}`,
    payments: [{ daysAgo: daysAgo - 14, method: 'transfer' }],
  };
}

const HAIL_PANELS = {
  hood: { hailCount: 42, hailSize: 'quarter', aluminum: true, oversize: 2 },
  roof: { hailCount: 88, hailSize: 'quarter', oversize: 3 },
  trunk: { hailCount: 24, hailSize: 'nickel' },
  l_rail: { hailCount: 14, hailSize: 'nickel' },
  l_fender: { hailCount: 9, hailSize: 'dime' },
};

/** Oldest first. */
export const WORKING_SHOP_JOBS = [
  buildPaidRouteDay(75, 4011, 7),
  {
    ...RETAIL,
    daysAgo: 70,
    memberIndex: 2,
    customerName: 'Bram Collision',
    cars: [{ model: accord, panels: { l_quarter: { half: 2, quarter: 3 } } }],
    status: 'invoiced',
  },
  buildPaidRouteDay(68, 4029, 9),
  {
    ...HAIL,
    daysAgo: 61,
    memberIndex: 1,
    customerName: 'Nadia Petrov',
    cars: [{ model: odyssey, panels: HAIL_PANELS, insurerName: 'High Plains Mutual' }],
    status: 'invoiced',
    sharePcts: [0, 50, 50],
    hostCutPct: 20,
    payments: [{ daysAgo: 38, method: 'insurer', reference: 'EFT 768841' }],
  },
  buildPaidRouteDay(54, 4066, 8),
  {
    ...AUCTION,
    daysAgo: 47,
    cars: listLotCars(7310, 4),
    status: 'invoiced',
    payments: [{ daysAgo: 12, method: 'transfer', cents: 30_000 }],
  },
  {
    ...ROUTE,
    daysAgo: 40,
    cars: listLotCars(4102, 6),
    status: 'invoiced',
    poNumber: 'PO-5518',
    payments: [{ daysAgo: 26, method: 'check', reference: '20441' }],
  },
  {
    ...RETAIL,
    daysAgo: 34,
    customerName: 'Priya Raman',
    cars: [{ model: camry, plate: 'KRT-482', panels: { rf_door: { half: 1, quarter: 1 } } }],
    status: 'invoiced',
    payments: [{ daysAgo: 34, method: 'card' }],
  },
  {
    ...HAIL,
    daysAgo: 27,
    memberIndex: 2,
    customerName: 'Marcus Bell',
    cars: [
      {
        model: telluride,
        panels: HAIL_PANELS,
        riNames: { roof: 'Headliner', hood: 'Hood insulator' },
        photoPanelKeys: ['hood', 'roof'],
        insurerName: 'High Plains Mutual',
        claimNumber: 'HP-0092-4471',
        adjusterName: 'Carol Nyberg',
        deductibleCents: 50_000,
        insurerEstimateCents: 148_000,
      },
    ],
    status: 'invoiced',
    sharePcts: [0, 40, 60],
    payments: [
      { daysAgo: 25, method: 'cash', cents: 50_000 },
      { daysAgo: 8, method: 'insurer', reference: 'EFT 771203' },
    ],
  },
  { ...ROUTE, daysAgo: 19, cars: listLotCars(4131, 5), status: 'invoiced', poNumber: 'PO-5570' },
  {
    ...RETAIL,
    daysAgo: 13,
    memberIndex: 1,
    customerName: 'Gene Kowalski',
    cars: [
      {
        model: f150,
        plate: 'OWB-119',
        panels: { r_quarter: { half: 2 } },
        riNames: { r_quarter: 'Tail lamp' },
      },
    ],
    status: 'invoiced',
    payments: [{ daysAgo: 13, method: 'cash' }],
    payCorrection: { daysAgo: 0, memberIndex: 2, shareCents: 2500, reason: 'Pulled the tail lamp' },
  },
  {
    ...RETAIL,
    daysAgo: 11,
    memberIndex: 2,
    customerName: 'Alicia Ford',
    cars: [
      { model: odyssey, declined: true, panels: { rr_door: { half: 3, notRepairable: true } } },
    ],
  },
  { ...AUCTION, daysAgo: 6, memberIndex: 0, cars: listLotCars(7388, 2), status: 'invoiced' },
  {
    ...ROUTE,
    daysAgo: 5,
    cars: listLotCars(4164, 4),
    status: 'invoiced',
    poNumber: 'PO-5634',
    payments: [{ daysAgo: 1, method: 'check', reference: '20587' }],
  },
  { ...AUCTION, daysAgo: 3, cars: listLotCars(7402, 2) },
  {
    ...HAIL,
    daysAgo: 2,
    customerName: 'Hannah Ostrowski',
    cars: [
      {
        model: camry,
        plate: 'DLM-730',
        panels: HAIL_PANELS,
        photoPanelKeys: ['roof'],
        insurerName: 'Cottonwood Casualty',
        claimNumber: '55-81H2-907',
        deductibleCents: 100_000,
      },
    ],
    status: 'approved',
    supplement: { panels: { r_rail: { hailCount: 11, hailSize: 'nickel' } } },
  },
  { ...ROUTE, daysAgo: 1, memberIndex: 0, cars: listLotCars(4181, 2), status: 'approved' },
  {
    ...RETAIL,
    daysAgo: 0,
    memberIndex: 1,
    customerName: 'Wendell Cho',
    cars: [
      { model: telluride, taxRatePct: 4.5, panels: { hood: { half: 2 }, lr_door: { quarter: 1 } } },
    ],
    status: 'invoiced',
    payments: [{ daysAgo: 0, method: 'card' }],
  },
  { ...ROUTE, daysAgo: 0, cars: listLotCars(4190, 3) },
  {
    workType: 'hail',
    daysAgo: 0,
    memberIndex: 0,
    customerName: 'Luis Ortega',
    cars: [
      {
        model: f150,
        panels: {
          roof: { hailCount: 40 },
          hood: { hailCount: 28, aluminum: true },
          l_rail: { hailCount: 12 },
          l_fender: { hailCount: 4 },
          trunk: { hailCount: 14 },
        },
      },
    ],
  },
  {
    ...RETAIL,
    daysAgo: 0,
    customerName: 'Dana Whitfield',
    cars: [
      {
        model: accord,
        plate: 'BXQ-264',
        customerPhone: '(303) 555-0190',
        panels: {
          hood: { quarter: 3, aluminum: true, riCents: 5000 },
          lf_door: { quarter: 1 },
          r_quarter: { dime: 2, quarter: 2 },
        },
        photoPanelKeys: ['hood', 'hood', 'r_quarter'],
      },
    ],
  },
];

export const LAPSED_SHOP_JOBS = [
  {
    ...HAIL,
    daysAgo: 58,
    customerName: 'Ruth Ansel',
    cars: [{ model: odyssey, panels: HAIL_PANELS }],
    status: 'invoiced',
    payments: [{ daysAgo: 44, method: 'check', reference: '1186' }],
  },
  {
    ...RETAIL,
    daysAgo: 41,
    memberIndex: 1,
    customerName: 'Owen Pruitt',
    cars: [{ model: accord, panels: { trunk: { nickel: 2 } } }],
  },
];
