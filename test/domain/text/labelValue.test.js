import { labelValue } from '@dentwright/domain/text/textParts.js';

test.each([
  ['5634', 'PO 5634'],
  ['PO-5634', 'PO-5634'],
  ['PORT-7', 'PO PORT-7'],
  ['', null],
])('labelValue gives the PO number "%s" as %s', (value, expected) => {
  expect(labelValue('PO', value)).toBe(expected);
});
