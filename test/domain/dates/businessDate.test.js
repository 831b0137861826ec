import {
  addDaysToDate,
  countDaysBetween,
  getBusinessDate,
} from '@dentwright/domain/dates/businessDate.js';

test.each([
  ['2027-02-01T05:59:59Z', 'America/Chicago', '2027-01-31'],
  ['2027-02-01T06:00:00Z', 'America/Chicago', '2027-02-01'],
  ['2027-07-01T05:00:00Z', 'America/Chicago', '2027-07-01'],
  ['2026-12-31T13:00:00Z', 'Australia/Sydney', '2027-01-01'],
])('%s in %s is %s', (time, timeZone, expected) => {
  expect(getBusinessDate(time, timeZone)).toBe(expected);
});

test('adding days crosses a leap day', () => {
  expect(addDaysToDate('2028-02-15', 30)).toBe('2028-03-16');
});

test('a change to daylight time does not shorten a count of days', () => {
  expect(countDaysBetween('2027-03-01', '2027-03-31')).toBe(30);
});
