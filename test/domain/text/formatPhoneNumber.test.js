import { formatPhoneNumber } from '@dentwright/domain/text/formatPhoneNumber.js';

test.each(['3035550142', '13035550142', '+13035550142'])('%s is grouped', (text) => {
  expect(formatPhoneNumber(text)).toBe('(303) 555-0142');
});

test.each(['303.555.0142', '3035550142 x12', '5550142', '+442079460958', '0412345678'])(
  '%s stays as it was typed',
  (text) => {
    expect(formatPhoneNumber(text)).toBe(text);
  },
);
