import { decodeStamps, encodeStamps } from '../../../server/sync/stampCodec.js';

const UPDATED_TIME = Date.parse('2027-01-08T12:00:00.000Z');
const RECORD = {
  updatedAt: new Date(UPDATED_TIME).toISOString(),
  color: 'Blue',
  make: 'Honda',
  panels: { roof: { dime: 2 }, hood: { quarter: 3, aluminum: true } },
  workType: 'retail',
};
const STAMPS = {
  workType: UPDATED_TIME - 90_000,
  'panels/hood/quarter': UPDATED_TIME - 90_000,
  'panels/roof/dime': UPDATED_TIME,
};

test('stamps are encoded as an age and the indexes of their fields', () => {
  expect(encodeStamps(RECORD, STAMPS)).toBe('1xg0,3,6;0,4');
});

test('no stamps are encoded as an empty string', () => {
  expect(encodeStamps(RECORD, {})).toBe('');
});

test.each([
  ['is unchanged', RECORD],
  ['has gained a seal', { ...RECORD, seal: 'epoch.hmac' }],
  ['has its keys in another order', Object.fromEntries(Object.entries(RECORD).reverse())],
])('stamps are decoded from a copy that %s', (_description, copy) => {
  expect(decodeStamps(copy, encodeStamps(RECORD, STAMPS))).toEqual(STAMPS);
});

test('an undefined field, which JSON drops, does not shift the indexes', () => {
  const encodedStamps = encodeStamps({ ...RECORD, deletedAt: undefined }, STAMPS);
  expect(decodeStamps(RECORD, encodedStamps)).toEqual(STAMPS);
});
