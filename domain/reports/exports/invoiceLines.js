import { formatVehicle } from '../../estimates/formatVehicle.js';
import { ALREADY_INVOICED_LINE_KEY } from '../../invoices/invoiceVehicle.js';
import { allocateCents } from '../../money/allocateCents.js';
import { getPanelLabel } from '../../panels/panels.js';
import { formatCount } from '../../text/formatCount.js';
import { joinParts, labelValue } from '../../text/textParts.js';

const isSupplement = ({ lines }) => lines.some(({ key }) => key === ALREADY_INVOICED_LINE_KEY);

function describeVehicle(vehicle) {
  return joinParts(
    [
      formatVehicle(vehicle),
      labelValue('VIN', vehicle.vin),
      labelValue('Stock', vehicle.stockNumber),
      labelValue('RO', vehicle.roNumber),
      labelValue('PO', vehicle.poNumber),
      labelValue('Claim', vehicle.claimNumber),
      labelValue('Supplement', vehicle.supplementNumber),
    ],
    ', ',
  );
}

function summarizeVehicle(vehicle) {
  return {
    description: describeVehicle(vehicle),
    cents: vehicle.cents,
    taxCents: vehicle.taxCents,
  };
}

function itemizeVehicle(vehicle, allowsNegativeLines) {
  const lines = vehicle.lines.filter(
    ({ cents }) => cents > 0 || (allowsNegativeLines && cents < 0),
  );
  // A supplement's lines repeat those of the first invoice, so only its difference is exported.
  if (lines.length === 0 || isSupplement(vehicle)) return [summarizeVehicle(vehicle)];

  const weights = lines.map(({ cents }) => Math.max(0, cents));
  const discountedParts = allocateCents(vehicle.cents, weights);
  const taxParts = allocateCents(vehicle.taxCents, weights);
  const vehicleDescription = describeVehicle(vehicle);
  return lines.map(({ panelKey, label, cents }, index) => {
    const repair = joinParts([panelKey && getPanelLabel(panelKey, vehicle.bodyStyle), label], ', ');
    return {
      description: joinParts([vehicleDescription, repair], ': '),
      cents: allowsNegativeLines ? cents : discountedParts[index],
      taxCents: taxParts[index],
    };
  });
}

/**
 * Lists an invoice's `{description, cents, taxCents}` lines, which add up to its subtotal and tax.
 * An invoice cannot span files, so one with more than `maxLineCount` lines gets a line for each
 * vehicle, or else a single line. Without `allowsNegativeLines`, a discount is spread over the
 * other lines of its vehicle.
 */
export function listInvoiceLines(
  { vehicles, subtotalCents, taxCents },
  { allowsNegativeLines, maxLineCount },
) {
  const lines = vehicles.flatMap((vehicle) => itemizeVehicle(vehicle, allowsNegativeLines));
  if (lines.length <= maxLineCount) return lines;
  if (vehicles.length <= maxLineCount) return vehicles.map(summarizeVehicle);
  return [{ description: formatCount(vehicles.length, 'vehicle'), cents: subtotalCents, taxCents }];
}
