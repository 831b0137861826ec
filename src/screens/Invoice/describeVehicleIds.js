import { joinParts, labelValue } from '@dentwright/domain/text/textParts.js';

// Dealers and parts counters identify a car by the last eight characters of its VIN.
const SHORT_VIN_LENGTH = 8;

export function describeVehicleIds({ color, stockNumber, vin, roNumber, poNumber }) {
  const lines = [
    joinParts([color, labelValue('Stock', stockNumber)]),
    labelValue('VIN', vin && `…${vin.slice(-SHORT_VIN_LENGTH)}`),
    joinParts([labelValue('RO', roNumber), labelValue('PO', poNumber)]),
  ];
  return joinParts(lines, '\n');
}
