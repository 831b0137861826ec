import { getVersionTitle } from '../../approvals/estimateVersion.js';
import { getBusinessDate } from '../../dates/businessDate.js';
import { formatDate } from '../../dates/formatDate.js';
import { formatVehicle } from '../../estimates/formatVehicle.js';
import { BODY_STYLE_LABELS } from '../../panels/panels.js';
import { formatPhoneNumber } from '../../text/formatPhoneNumber.js';
import { joinParts, labelValue } from '../../text/textParts.js';

const STATE_LABELS = {
  draft: 'Awaiting approval',
  pending: 'Awaiting approval',
  declined: 'Declined',
  approved: 'Approved',
  withdrawn: 'No longer in force',
};

export function describeVehicle(inputs) {
  return {
    heading: 'Vehicle',
    name: formatVehicle(inputs),
    lines: [
      joinParts([
        inputs.color,
        BODY_STYLE_LABELS[inputs.bodyStyle],
        labelValue('Plate', inputs.plate),
      ]),
      labelValue('VIN', inputs.vin),
      joinParts([labelValue('Stock', inputs.stockNumber), labelValue('Odometer', inputs.odometer)]),
    ],
  };
}

function describeCustomer({ customerName, customerPhone, roNumber, poNumber }) {
  return {
    heading: 'Customer',
    name: customerName,
    lines: [
      formatPhoneNumber(customerPhone),
      joinParts([labelValue('RO', roNumber), labelValue('PO', poNumber)]),
    ],
  };
}

export function describeClaim({
  insurerName,
  claimNumber,
  lossDate,
  adjusterName,
  adjusterContact,
}) {
  const lines = [
    labelValue('Claim', claimNumber),
    labelValue('Date of loss', lossDate && formatDate(lossDate)),
    labelValue('Adjuster', joinParts([adjusterName, adjusterContact])),
  ];
  if (!insurerName && !lines.some(Boolean)) return null;
  return { heading: 'Insurance', name: insurerName ?? '', lines };
}

export function buildEstimateIntro(version, settings) {
  const { inputs, issuedAt, state, baseline, supplementNumber } = version;
  const includesSupplement = supplementNumber > 0 && !baseline;
  return {
    business: settings,
    title: getVersionTitle(version),
    facts: [
      { label: 'Number', value: inputs.number },
      { label: 'Date', value: formatDate(getBusinessDate(issuedAt, settings.timeZone)) },
      { label: 'Status', value: STATE_LABELS[state] },
      ...(includesSupplement
        ? [{ label: 'Includes', value: `Supplement ${supplementNumber}` }]
        : []),
    ],
    parties: [describeCustomer(inputs), describeVehicle(inputs), describeClaim(inputs)].filter(
      Boolean,
    ),
  };
}
