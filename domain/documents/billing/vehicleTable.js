import { formatVehicle } from '../../estimates/formatVehicle.js';
import { formatCents } from '../../money/formatMoney.js';
import { getPanelLabel } from '../../panels/panels.js';
import { formatCount } from '../../text/formatCount.js';
import { joinParts, labelValue } from '../../text/textParts.js';
import { buildColumnStyles, buildTextTable } from './billingParts.js';

const MAX_NAMED_PANELS = 3;

function describeRepairedPanels({ lines, bodyStyle }) {
  const panelKeys = [...new Set(lines.map((line) => line.panelKey).filter(Boolean))];
  if (panelKeys.length > MAX_NAMED_PANELS) return formatCount(panelKeys.length, 'panel');
  return panelKeys.map((panelKey) => getPanelLabel(panelKey, bodyStyle)).join(', ');
}

function describeJob(vehicle) {
  const { estimateNumber, supplementNumber, color, claimNumber, deductibleCents } = vehicle;
  return joinParts([
    estimateNumber,
    labelValue('Supplement', supplementNumber),
    color,
    describeRepairedPanels(vehicle),
    labelValue('Claim', claimNumber),
    labelValue('Deductible', deductibleCents && formatCents(deductibleCents)),
  ]);
}

const COLUMNS = [
  { label: '#', widthPx: 20, isUnbreakable: true, getText: (vehicle, index) => String(index + 1) },
  { label: 'Vehicle', widthPx: 200, isAboveNote: true, getText: formatVehicle },
  { label: 'VIN', widthPx: 142, isAboveNote: true, shrinksToFit: true, getText: ({ vin }) => vin },
  { label: 'Stock', widthPx: 72, isAboveNote: true, getText: ({ stockNumber }) => stockNumber },
  { label: 'RO', widthPx: 68, getText: ({ roNumber }) => roNumber },
  { label: 'PO', widthPx: 78, getText: ({ poNumber }) => poNumber },
  { label: 'Odometer', widthPx: 64, getText: ({ odometer }) => odometer },
  { label: 'Amount', widthPx: 76, isAmount: true, getText: ({ cents }) => formatCents(cents) },
];

export const VEHICLE_TABLE_STYLES = `${buildColumnStyles('vehicles', COLUMNS)}
.vehicles .noted td:nth-child(2) { font-weight: 600; }`;

/** The invoice's PO covers each vehicle that has none of its own. */
export function buildVehicleTable({ vehicles, poNumber }) {
  return buildTextTable(
    'vehicles',
    COLUMNS,
    vehicles.map((vehicle) => ({ poNumber, ...vehicle })),
    describeJob,
  );
}
