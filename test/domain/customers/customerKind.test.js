import { canSeeRecord } from '@dentwright/domain/sync/recordKinds.js';
import {
  COLLEAGUE,
  createMemoryOrganization,
  OWNER,
  TECHNICIAN,
} from '../../support/memoryOrganization.js';

let organization;

beforeEach(() => {
  organization = createMemoryOrganization();
});

function createCustomer(actor) {
  organization.editRecord(actor, 'customer', 'dealer', { name: 'Dealer' }, { create: true });
  return organization.getRecord('customer', 'dealer');
}

test("the owner's customer is shared with the team", () => {
  expect(canSeeRecord(TECHNICIAN, createCustomer(OWNER))).toBe(true);
});

test("a technician's customer is hidden from colleagues", () => {
  expect(canSeeRecord(COLLEAGUE, createCustomer(TECHNICIAN))).toBe(false);
});

test('a technician cannot change a shared customer', () => {
  const { id } = createCustomer(OWNER);
  expect(() => organization.editRecord(TECHNICIAN, 'customer', id, { taxExempt: true })).toThrow(
    'Only the account owner',
  );
});
