import {
  findCustomerByName,
  searchCustomers,
  selectActiveCustomers,
} from '../../../src/redux/customers/customerSelectors.js';
import { createCustomer, updateCustomer } from '../../../src/redux/customers/customerThunks.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

const HARBOR = {
  id: 'harbor',
  name: 'Harbor Auto',
  contactName: 'Pat Lee',
  phone: '(555) 555-0142',
};
const LAKESIDE = { id: 'lakeside', name: 'Lakeside Motors' };

describe('the active customers', () => {
  let phone;
  const listActiveNames = () => selectActiveCustomers(phone.getState()).map(({ name }) => name);

  beforeEach(async () => {
    phone = await startOfflineTestPhone();
  });

  test('are sorted by name, in any case', async () => {
    for (const name of ['Lakeside Motors', 'harbor Auto', 'Metro Ford'])
      await phone.dispatch(createCustomer({ name }));
    expect(listActiveNames()).toEqual(['harbor Auto', 'Lakeside Motors', 'Metro Ford']);
  });

  test('leave out an archived one', async () => {
    await phone.dispatch(createCustomer({ name: 'Lakeside Motors' }));
    const customerId = await phone.dispatch(createCustomer({ name: 'Closed Lot' }));
    await phone.dispatch(updateCustomer({ customerId, fields: { archived: true } }));
    expect(listActiveNames()).toEqual(['Lakeside Motors']);
  });
});

test.each(['BOR au', 'pat', '5550142'])('searching for "%s" finds one customer', (query) => {
  expect(searchCustomers([HARBOR, LAKESIDE], query)).toEqual([HARBOR]);
});

test('a whole name in any case identifies its customer', () => {
  expect(findCustomerByName([HARBOR, LAKESIDE], ' harbor auto')).toBe(HARBOR);
});

test('part of a name identifies no customer', () => {
  expect(findCustomerByName([HARBOR, LAKESIDE], 'Harbor')).toBeUndefined();
});

test('a name that two customers share identifies neither', () => {
  expect(findCustomerByName([HARBOR, { ...HARBOR, id: 'other' }], HARBOR.name)).toBeUndefined();
});
