import { OWNER_AUDIENCE } from '../sync/audience.js';
import { pickFields } from '../sync/pickFields.js';

const INDEX_FIELDS = [
  'id',
  'number',
  'authorId',
  'createdAt',
  'customerId',
  'poNumber',
  'issueDate',
  'dueDate',
  'status',
  'voidDate',
  'voidCause',
  'reissueOfId',
  'reissuedAsId',
  'subtotalCents',
  'taxCents',
  'totalCents',
  'ledger',
];

const VEHICLE_REFERENCE_FIELDS = [
  'vin',
  'plate',
  'stockNumber',
  'roNumber',
  'poNumber',
  'claimNumber',
];

/** Returns the two fields by which estimates and index rows name their customer. */
export function getInvoiceCustomer({ customerId, customer }) {
  return { customerId, customerName: customer.name };
}

/** An invoice that spans authors would show a technician a colleague's money. */
function getInvoiceAudience({ vehicles }) {
  const { authorId } = vehicles[0];
  return vehicles.every((vehicle) => vehicle.authorId === authorId) ? authorId : OWNER_AUDIENCE;
}

/** Sums an invoice's total, tax included, for each pair of work type and technician. */
function listPortions({ vehicles }) {
  const portionsByKey = new Map();
  for (const { workType, authorId, cents, taxCents } of vehicles) {
    const key = `${workType}/${authorId}`;
    const previousCents = portionsByKey.get(key)?.cents ?? 0;
    portionsByKey.set(key, { workType, authorId, cents: previousCents + cents + taxCents });
  }
  return [...portionsByKey.values()];
}

/** Joins the numbers by which a dealer's office or an insurer asks about a vehicle. */
function joinVehicleReferences({ vehicles }) {
  return vehicles
    .flatMap((vehicle) => Object.values(pickFields(vehicle, VEHICLE_REFERENCE_FIELDS)))
    .join('|');
}

/** The index row holds all that lists, statements and the overview need, so they load no details. */
export const invoiceKind = {
  label: 'invoice',
  getAudience: getInvoiceAudience,
  toIndexRow: (invoice) => ({
    ...pickFields(invoice, INDEX_FIELDS),
    customerName: invoice.customer.name,
    vehicleCount: invoice.vehicles.length,
    vehicleReferences: joinVehicleReferences(invoice),
    portions: listPortions(invoice),
  }),
};
