import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { MODELS } from '../sampleData/sampleVehicles.js';

export const EMPTY_SHOP = {
  businessName: 'First Day Dents',
  timeZone: 'America/Denver',
  subscriptionStatus: 'past_due',
  owner: { name: 'Eli Park', email: 'owner@firstday.test' },
  technicians: [],
};

export const LONG_NAMES_SHOP = {
  businessName: 'Rocky Mountain Precision Paintless Dent and Hail Repair Specialists, LLC',
  timeZone: 'America/Denver',
  subscriptionStatus: 'active',
  owner: {
    name: 'Maximiliana Featherstonehaugh-Villanueva',
    email: 'maximiliana.featherstonehaugh@rockymountainprecision.test',
  },
  technicians: [
    {
      name: 'Bartholomew Oyelaran-Wojciechowski III',
      email: 'bartholomew.oyelaran@rockymountainprecision.test',
      payPct: 62.5,
    },
  ],
};

export const LONG_NAMES_CUSTOMER = {
  name: 'Schomp-Vandenberg Chrysler Dodge Jeep Ram of Highlands Ranch Pre-Owned Center',
  contactName: 'Anastasia Papadimitriou-Castellanos',
  phone: '(303) 555-0111 ext. 20417',
  email: 'accounts.payable.preowned@schompvandenberg.test',
  termsDays: 30,
};

const LONG_NAMES_CAR = {
  model: { ...MODELS.f150, model: 'F-150 King Ranch SuperCrew Long Bed' },
  color: 'Antimatter Blue Metallic',
  stockNumber: 'HR-2027-000418-B',
  poNumber: 'PO-2027-00418-RECON',
  taxRatePct: 8.815,
  insurerName: 'Intermountain Farmers and Ranchers Mutual Casualty Company',
  claimNumber: '0048-7731-2209-5518-A',
  deductibleCents: 250_000,
  insurerEstimateCents: 9_876_543,
};

const COSTLY_PANELS = {
  roof: { hailCount: 999, hailSize: 'half', overrideCents: 10_234_567, overrideReason: 'Quoted' },
  hood: { hailCount: 64, hailSize: 'half', aluminum: true, oversize: 28 },
  r_cab_corner: { hailCount: 28, hailSize: 'half', aluminum: true, oversize: 30 },
  rf_door: { hailCount: 9, hailSize: 'half', notRepairable: true },
};

const UNPRICED_PANELS = {
  l_fender: { hailCount: 420, hailSize: 'half' },
  front_bumper: { hailCount: 3, hailSize: 'dime' },
};

const LONG_NAMES_JOB = {
  workType: 'hail',
  listType: STARTER_PRICES.hailByPanel.listType,
  customerName: LONG_NAMES_CUSTOMER.name,
  memberIndex: 0,
  daysAgo: 0,
};

/** Oldest first, in the format of sampleJobs.js. */
export const LONG_NAMES_JOBS = [
  {
    ...LONG_NAMES_JOB,
    cars: [{ ...LONG_NAMES_CAR, panels: COSTLY_PANELS }],
    status: 'invoiced',
    sharePcts: [0, 100],
    payments: [{ daysAgo: 0, method: 'insurer', reference: 'EFT 0048773122', cents: 12_500_000 }],
  },
  {
    ...LONG_NAMES_JOB,
    cars: [{ ...LONG_NAMES_CAR, panels: COSTLY_PANELS }],
    status: 'invoiced',
    isInvoicedTwice: true,
  },
  {
    ...LONG_NAMES_JOB,
    cars: [{ ...LONG_NAMES_CAR, panels: { ...COSTLY_PANELS, ...UNPRICED_PANELS } }],
  },
];
