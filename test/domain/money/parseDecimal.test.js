import { parseDecimal } from '@dentwright/domain/money/parseDecimal.js';

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 25 % ', 25],
  ['.25', 0.25],
  ['7.500', 7.5],
])('%p is %p', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

test.each([
  ['100.01', 'from 0 to 100'],
  ['-1', 'from 0 to 100'],
  ['%', 'from 0 to 100'],
  ['1.125', 'at most 2 decimals'],
])('%p is refused with %p', (text, message) => {
  expect(parseDecimal(text).error).toContain(message);
});
