import { filterByCustomer, isSameCustomer } from '@dentwright/domain/customers/customerKey.js';

const SAVED = { customerId: 'saved', customerName: 'Metro Ford' };
const NAMESAKE = { customerId: 'namesake', customerName: 'Metro Ford' };
const ONE_OFF = { customerName: ' metro  ford' };

test("a saved customer's rows include those written under their name alone", () => {
  expect(filterByCustomer([SAVED, NAMESAKE, ONE_OFF], SAVED)).toEqual([SAVED, ONE_OFF]);
});

test('a one-off name is the same customer once it has been saved', () => {
  expect(isSameCustomer(ONE_OFF, SAVED)).toBe(true);
});

test('two saved customers of one name stay apart', () => {
  expect(isSameCustomer(SAVED, NAMESAKE)).toBe(false);
});
