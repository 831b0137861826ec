import { formatListTime } from '../../../../src/screens/shared/dates/formatListTime.js';

const TODAY = new Date('2027-01-08T00:00');

test.each([
  ['2027-01-08T09:41', '9:41 AM'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-04T12:00', 'Jan 4'],
  ['2026-12-28T12:00', 'Dec 28, 2026'],
])('%s local time reads "%s"', (localTime, expected) => {
  expect(formatListTime(new Date(localTime).toISOString(), TODAY)).toBe(expected);
});
