import { getBusinessDate } from '@dentwright/domain/dates/businessDate.js';
import { HOUR_MS } from '@dentwright/domain/dates/durations.js';
import { getPeriod, shiftPeriod } from '@dentwright/domain/dates/periods.js';
import { WORK_TYPES } from '@dentwright/domain/estimates/workTypes.js';
import { EXPORT_FORMAT_LABELS } from '@dentwright/domain/reports/exports/planExport.js';
import fc from 'fast-check';
import {
  COLLEAGUE,
  createMemoryOrganization,
  OWNER,
  TECHNICIAN,
} from '../../support/memoryOrganization.js';
import { exportAndMarkRecords } from '../../support/reportFixtures.js';
import { RANDOM_COMMANDS, runRandomCommand } from './randomCommands.js';

const UTC_MONTH_ENDS_MS = ['2027-02-01', '2027-03-01', '2027-04-01'].map(Date.parse);
const EXPECTED_REFUSAL_CODES = [
  'already_invoiced',
  'exceeds_subtotal',
  'invalid_target',
  'overbilled',
];

const centsArbitrary = fc.integer({ min: 1, max: 200_000 });

function createStepArbitrary(taxRatesPct) {
  const job = fc.record({
    index: fc.nat(9999),
    cents: centsArbitrary,
    workType: fc.constantFrom(...WORK_TYPES),
    taxRatePct: fc.constantFrom(...taxRatesPct),
    adjustmentPct: fc.constantFrom(0, 0, 0, -10, -33.33, 13, -100),
    splitPct: fc.constantFrom(null, 50, 33),
    hostCutPct: fc.constantFrom(0, 0, 12.5),
  });
  return fc.record({
    commandName: fc.constantFrom(...Object.keys(RANDOM_COMMANDS)),
    // Within a day of a month's end, where the time zone decides the month.
    timeMs: fc
      .tuple(fc.constantFrom(...UTC_MONTH_ENDS_MS), fc.integer({ min: -24, max: 24 }))
      .map(([monthEndMs, hourCount]) => monthEndMs + hourCount * HOUR_MS),
    index: fc.nat(9999),
    cents: centsArbitrary,
    jobs: fc.array(job, { minLength: 1, maxLength: 3 }),
  });
}

export function createScenarioArbitrary({ taxRatesPct }) {
  return fc.record({
    timeZone: fc.constantFrom(
      'Pacific/Honolulu',
      'America/Chicago',
      'Asia/Kolkata',
      'Pacific/Auckland',
    ),
    payPct: fc.constantFrom(100, 55.55),
    steps: fc.array(createStepArbitrary(taxRatesPct), { maxLength: 70, size: 'max' }),
  });
}

/** Exports whatever is new in every format, as an owner does after a month has ended. */
async function closeMonth({ organization, months }, period) {
  const filesByFormat = {};
  for (const format of Object.keys(EXPORT_FORMAT_LABELS)) {
    filesByFormat[format] = await exportAndMarkRecords(organization, { format });
  }
  months.push({ period, filesByFormat });
}

/** Runs a scenario's steps in time order, and returns the index rows and each month's exports. */
export async function runScenario({ timeZone, payPct, steps }) {
  const organization = createMemoryOrganization();
  const business = { organization, receipts: [], months: [], appliedCommandNames: [] };
  for (const { userId } of [TECHNICIAN, COLLEAGUE])
    organization.editRecord(OWNER, 'payPlan', userId, { payPct });

  let month = getPeriod('month', '2027-01-01');
  for (const step of steps.toSorted((first, second) => first.timeMs - second.timeMs)) {
    const date = getBusinessDate(step.timeMs, timeZone);
    while (month.endDate < date) {
      await closeMonth(business, month);
      month = shiftPeriod(month, 1);
    }
    try {
      if (await runRandomCommand(business, { ...step, date }))
        business.appliedCommandNames.push(step.commandName);
    } catch (error) {
      if (!EXPECTED_REFUSAL_CODES.includes(error.code)) throw error;
    }
  }
  await closeMonth(business, month);
  return {
    ...business,
    invoiceRows: organization.listIndexRows('invoice'),
    payEntryRows: organization.listIndexRows('payEntry'),
  };
}
