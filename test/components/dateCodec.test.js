import { dateCodec } from '../../src/components/parsing/dateCodec.js';

test.each(['05/09/2026', '5/9/26', '5-9-2026', '5.9.2026', '05092026', '050926'])(
  '%s parses as May 9, 2026',
  (text) => {
    expect(dateCodec.parse(text)).toEqual({ value: '2026-05-09' });
  },
);

test.each(['02/29/2027', '13/01/2027', '04/31/2027'])(
  '%s is refused as a date that does not exist',
  (text) => {
    expect(dateCodec.parse(text).error).toMatch('no such date');
  },
);

test.each(['1112027', 'yesterday', '5/9'])('%s is refused with the expected format', (text) => {
  expect(dateCodec.parse(text)).toEqual({ error: 'Enter the date as MM/DD/YYYY' });
});

test('an ISO date is formatted month first', () => {
  expect(dateCodec.format('2026-05-09')).toBe('05/09/2026');
});
