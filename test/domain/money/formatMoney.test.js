import {
  formatCents,
  formatCentsCompact,
  formatCentsPlain,
} from '@dentwright/domain/money/formatMoney.js';

test.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [445850, '$4,458.50'],
  [123456789012, '$1,234,567,890.12'],
  [-500, '−$5.00'],
])('%i cents reads %s', (cents, text) => {
  expect(formatCents(cents)).toBe(text);
});

test('the compact form omits only a zero fraction', () => {
  expect([20000, 96250].map(formatCentsCompact)).toEqual(['$200', '$962.50']);
});

test('the plain form has no symbol or grouping', () => {
  expect([120050, -500].map(formatCentsPlain)).toEqual(['1200.50', '-5.00']);
});
