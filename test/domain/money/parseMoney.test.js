import { formatCents, formatCentsPlain } from '@dentwright/domain/money/formatMoney.js';
import { parseMoney } from '@dentwright/domain/money/parseMoney.js';
import { MAX_PRICE_CENTS } from '@dentwright/domain/validation/limits.js';
import fc from 'fast-check';

test.each([
  ['120', 12000],
  ['$1,200.5', 120050],
  ['120,50', 12050],
  [' $ 85 ', 8500],
  ['1,200', 120000],
  ['1.200,50', 120050],
  ['1 200,50', 120050],
  ['.5', 50],
  ['120.', 12000],
  ['0', 0],
  ['1,000,000.00', MAX_PRICE_CENTS],
])('%p is %i cents', (text, cents) => {
  expect(parseMoney(text)).toEqual({ cents });
});

test.each([
  ['1.234', 'Is that 1234 or 1.23?'],
  ['12.3456', 'two decimals'],
  ['0,500', 'two decimals'],
  ['-5', '0 or more'],
  ['1000000.01', '$1,000,000.00 or less'],
  ['1,2,3', 'Enter an amount'],
  ['1e3', 'Enter an amount'],
  ['.', 'Enter an amount'],
  ['', 'Enter an amount'],
])('%p is refused with %p', (text, message) => {
  expect(parseMoney(text)).toEqual({ error: expect.stringContaining(message) });
});

test.each([formatCents, formatCentsPlain])('reads back the output of %p', (format) => {
  const property = fc.property(fc.nat(MAX_PRICE_CENTS), (cents) => {
    expect(parseMoney(format(cents))).toEqual({ cents });
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});
