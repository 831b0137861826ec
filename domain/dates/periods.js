import { z } from 'zod';
import { dateSchema } from '../validation/fieldSchemas.js';
import { addDaysToDate, countDaysBetween } from './businessDate.js';

/**
 * A range of business dates, both included. A period without `unit` is any other range.
 *
 * @typedef {{startDate: string, endDate: string, unit?: 'week'|'month'|'quarter'|'year'|'all'}} Period
 */

export const DAYS_PER_WEEK = 7;
export const RECENT_WEEK_COUNT = 12;
export const ALL_TIME = { unit: 'all', startDate: '0001-01-01', endDate: '9999-12-31' };

const MONTH_COUNTS_BY_UNIT = { month: 1, quarter: 3, year: 12 };

export const MIN_PERIOD_DATE = '2000-01-01';
const MAX_PERIOD_DATE = '2099-12-31';

const periodDateSchema = dateSchema.refine(
  (date) => date >= MIN_PERIOD_DATE && date <= MAX_PERIOD_DATE,
  'Enter a date in the years 2000 to 2099',
);

export const periodSchema = z
  .object({ startDate: periodDateSchema, endDate: periodDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'Enter a date on or after the first one',
  });

/** Weeks run from Monday to Sunday. */
function getWeekStartDate(date) {
  const daysSinceMonday = (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDaysToDate(date, -daysSinceMonday);
}

function getMonthStartDate(year, monthIndex) {
  return new Date(Date.UTC(year, monthIndex)).toISOString().slice(0, 10);
}

/** Returns the calendar week, month, quarter or year that contains `date`. */
export function getPeriod(unit, date) {
  if (unit === 'week') {
    const startDate = getWeekStartDate(date);
    return { unit, startDate, endDate: addDaysToDate(startDate, DAYS_PER_WEEK - 1) };
  }
  const monthCount = MONTH_COUNTS_BY_UNIT[unit];
  const year = new Date(date).getUTCFullYear();
  const monthIndex = Math.floor(new Date(date).getUTCMonth() / monthCount) * monthCount;
  return {
    unit,
    startDate: getMonthStartDate(year, monthIndex),
    endDate: addDaysToDate(getMonthStartDate(year, monthIndex + monthCount), -1),
  };
}

/** Returns the `weekCount` whole weeks that end with the week of `date`. */
export function getRecentWeeks(weekCount, date) {
  const { endDate } = getPeriod('week', date);
  return { startDate: addDaysToDate(endDate, 1 - weekCount * DAYS_PER_WEEK), endDate };
}

/** Returns the adjacent period of the same unit or length. `direction` is -1 or 1. */
export function shiftPeriod({ unit, startDate, endDate }, direction) {
  if (unit) return getPeriod(unit, addDaysToDate(direction < 0 ? startDate : endDate, direction));
  const dayCount = direction * (countDaysBetween(startDate, endDate) + 1);
  return {
    startDate: addDaysToDate(startDate, dayCount),
    endDate: addDaysToDate(endDate, dayCount),
  };
}

export function isDateInPeriod(date, { startDate, endDate }) {
  return date >= startDate && date <= endDate;
}

export function isSamePeriod(first, second) {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}
