import { ALREADY_INVOICED_LINE_KEY } from '../../invoices/invoiceVehicle.js';
import { sumField } from '../../money/sumField.js';
import { PANEL_KEYS } from '../../panels/panels.js';
import { ADJUSTMENT_LINE_KEY } from '../../pricing/priceAdjustment.js';
import { formatCount } from '../../text/formatCount.js';
import { buildLineTable } from '../estimate/lineTable.js';
import { buildVehicleTable } from './vehicleTable.js';

const isAfterSubtotal = ({ key }) => [ADJUSTMENT_LINE_KEY, ALREADY_INVOICED_LINE_KEY].includes(key);

/** The rate is named when every vehicle has the same. */
function listTaxRows(vehicles) {
  const cents = sumField(vehicles, 'taxCents');
  if (cents === 0) return [];
  const [ratePct, ...otherRates] = new Set(vehicles.map(({ taxRatePct }) => taxRatePct));
  return [{ label: otherRates.length > 0 ? 'Sales tax' : `Sales tax ${ratePct}%`, cents }];
}

function itemizeVehicle(vehicle) {
  const lines = vehicle.lines.filter((line) => !isAfterSubtotal(line));
  const panels = Object.fromEntries(
    PANEL_KEYS.map((panelKey) => {
      const panelLines = lines.filter((line) => line.panelKey === panelKey);
      return [panelKey, { subtotalCents: sumField(panelLines, 'cents') }];
    }),
  );
  const steps = [...vehicle.lines.filter(isAfterSubtotal), ...listTaxRows([vehicle])];
  const subtotal = { label: 'Subtotal', cents: sumField(lines, 'cents') };
  return {
    table: buildLineTable({ inputs: vehicle, priced: { lines, panels } }),
    totalRows: steps.length > 0 ? [subtotal, ...steps] : [],
  };
}

/**
 * Returns an invoice's `table`, which lists the lines of one vehicle or else the vehicles, and the
 * `totalRows` that lead from it to the invoice's total.
 */
export function buildInvoiceCharges(invoice) {
  const { vehicles, subtotalCents } = invoice;
  if (vehicles.length === 1) return itemizeVehicle(vehicles[0]);
  return {
    table: buildVehicleTable(invoice),
    totalRows: [
      { label: formatCount(vehicles.length, 'vehicle'), cents: subtotalCents },
      ...listTaxRows(vehicles),
    ],
  };
}
